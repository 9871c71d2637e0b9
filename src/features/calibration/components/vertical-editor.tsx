import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToolDrawing } from "../../measurement/components/drawings/tool-drawing";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { roundToDecimals } from "../../../core/i18n/formatter";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { ImageCanvas } from "../../canvas/components/image-canvas";
import { STEP_DRAWING_SIZE, StepPrompt } from "../../canvas/components/step-prompt";
import type { Placement } from "../../canvas/domain/placement";
import type { GeometryEditorData } from "../data/load-geometry-editor";
import { createLinePlacement, findMarkedLine, LINE_KEYS } from "../domain/marked-line";
import { buildVerticalShapes, computeVerticalOffset, MAX_USUAL_TILT_DEG } from "../domain/vertical-reference";
import { useGeometrySaving } from "../hooks/use-geometry-saving";
import { usePlacementEditor } from "../hooks/use-placement-editor";

export function VerticalEditor({ data }: { data: GeometryEditorData<Placement> }): ReactElement {
  const { t } = useTranslation(["calibration", "common"]);
  const { formatNumber } = useFormatter();
  const { image, hasMeasurements } = data;
  const [restoredDraft] = useState(data.restoredDraft);
  const [storedPlacement] = useState(() => createLinePlacement(image.verticalLine));
  const { placement, committedPlacement, nextKey, historyControls, canvasProps } = usePlacementEditor(
    restoredDraft ?? storedPlacement,
    LINE_KEYS,
  );
  const isChanged = JSON.stringify(committedPlacement.points) !== JSON.stringify(storedPlacement.points);
  const { saveGeometry, isSaving } = useGeometrySaving(data, isChanged ? committedPlacement : null);

  const verticalLine = findMarkedLine(placement);
  const verticalOffsetDeg = verticalLine ? computeVerticalOffset(verticalLine) : 0;

  function getTitle(): string {
    if (nextKey !== null) return t(`vertical.prompts.${nextKey}`);
    if (verticalLine === null) return t("checkPoints");
    if (roundToDecimals(verticalOffsetDeg, 1) === 0) return t("vertical.upright");
    const angle = formatNumber(Math.abs(verticalOffsetDeg), 1);
    return t(verticalOffsetDeg > 0 ? "vertical.clockwise" : "vertical.counterclockwise", { angle });
  }

  function saveVertical(): Promise<void> {
    return saveGeometry(
      { verticalLine, verticalOffsetDeg },
      t(hasMeasurements ? "vertical.savedAndUpdated" : "vertical.saved"),
    );
  }

  async function removeVertical(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("vertical.remove.title"),
      message: t("vertical.remove.message"),
      confirmLabel: t("vertical.remove.action"),
      isDestructive: true,
    });
    if (isConfirmed)
      await saveGeometry({ verticalLine: null, verticalOffsetDeg: 0 }, t("vertical.remove.done"));
  }

  const panel = (
    <>
      <StepPrompt
        stepIndex={nextKey === null ? LINE_KEYS.length : LINE_KEYS.indexOf(nextKey)}
        stepCount={LINE_KEYS.length}
        title={getTitle()}
        description={t(nextKey === null ? "vertical.effect" : "vertical.advice")}
        drawing={<ToolDrawing tool="verticalReference" activeLandmark={nextKey} size={STEP_DRAWING_SIZE} />}
      />
      {nextKey === null && verticalLine === null && <Banner tone="danger" message={t("line.invalid")} />}
      {Math.abs(verticalOffsetDeg) > MAX_USUAL_TILT_DEG && (
        <Banner tone="warning" message={t("vertical.largeTilt")} />
      )}
      {restoredDraft && <Banner tone="primary" message={t("common:form.draftRestored")} />}
    </>
  );

  return (
    <CanvasScreen
      title={t("vertical.title")}
      subtitle={t(image.verticalLine ? "vertical.isSet" : "vertical.isNotSet")}
      history={historyControls}
      headerActions={
        image.verticalLine && (
          <IconButton icon={Trash2} label={t("vertical.remove.action")} onPress={removeVertical} />
        )
      }
      panel={panel}
      footer={
        <Button
          label={t("common:actions.save")}
          isDisabled={verticalLine === null}
          isBusy={isSaving}
          onPress={saveVertical}
        />
      }
    >
      <ImageCanvas
        {...canvasProps}
        image={image}
        activeShapes={verticalLine ? buildVerticalShapes(verticalLine) : []}
      />
    </CanvasScreen>
  );
}
