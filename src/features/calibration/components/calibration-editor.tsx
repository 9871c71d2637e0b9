import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { SegmentedControl } from "../../../components/segmented-control";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { ImageCanvas } from "../../canvas/components/image-canvas";
import {
  describeCalibrationSource,
  describeCalibrationStatus,
} from "../../images/domain/describe-calibration";
import type { GeometryEditorData } from "../data/load-geometry-editor";
import {
  buildCalibrationShapes,
  computeImageScale,
  createCalibrationDraft,
  measureSpan,
  POINT_KEYS,
  type CalibrationDraft,
  type CalibrationMethod,
} from "../domain/calibration-draft";
import { useGeometrySaving } from "../hooks/use-geometry-saving";
import { usePlacementEditor } from "../hooks/use-placement-editor";
import { CalibrationPrompt } from "./calibration-prompt";
import { KnownLengthForm } from "./known-length-form";

function hasSameContent(first: CalibrationDraft, second: CalibrationDraft): boolean {
  const serializeContent = ({ method, placement, lengthTexts }: CalibrationDraft): string =>
    JSON.stringify([method, placement.points, lengthTexts]);
  return serializeContent(first) === serializeContent(second);
}

export function CalibrationEditor({ data }: { data: GeometryEditorData<CalibrationDraft> }): ReactElement {
  const { t } = useTranslation("calibration");
  const { t: translateCommon } = useTranslation();
  const formatter = useFormatter();
  const { image, hasMeasurements } = data;
  const [restoredDraft] = useState(data.restoredDraft);
  const [storedDraft] = useState(() => createCalibrationDraft(image.calibration, formatter));
  const initialDraft = restoredDraft ?? storedDraft;

  const [method, setMethod] = useState(initialDraft.method);
  const [lengthTexts, setLengthTexts] = useState(initialDraft.lengthTexts);
  const { placement, committedPlacement, nextKey, historyControls, canvasProps } = usePlacementEditor(
    initialDraft.placement,
    POINT_KEYS[method],
  );
  const draft = { method, placement, lengthTexts };
  const committedDraft = useMemo(
    () => ({ method, placement: committedPlacement, lengthTexts }),
    [method, committedPlacement, lengthTexts],
  );
  const isChanged = !hasSameContent(committedDraft, storedDraft);
  const { saveGeometry, isSaving } = useGeometrySaving(data, isChanged ? committedDraft : null);

  const spanPx = measureSpan(draft);
  const scale = computeImageScale(draft, image.detectorPxPerMm);
  const methods: CalibrationMethod[] =
    image.detectorPxPerMm === null ? ["line", "ball"] : ["line", "ball", "detector"];

  function saveScale(): void {
    if (scale !== null) void saveGeometry(scale, t(hasMeasurements ? "savedAndUpdated" : "saved"));
  }

  async function removeScale(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("remove.title"),
      message: t("remove.message"),
      confirmLabel: t("remove.action"),
      isDestructive: true,
    });
    if (isConfirmed) await saveGeometry({ pxPerMm: null, calibration: null }, t("remove.done"));
  }

  const source = describeCalibrationSource(image.calibration, translateCommon, formatter);
  const notes = [image.calibration && `${source}.`, hasMeasurements && t("updateNotice")].filter(Boolean);

  const panel = (
    <>
      {method === "detector" ? (
        <Banner tone="warning" message={t("detector.explanation")} />
      ) : (
        <CalibrationPrompt method={method} nextKey={nextKey} spanPx={spanPx} pxPerMm={scale?.pxPerMm} />
      )}
      {restoredDraft && <Banner tone="primary" message={translateCommon("form.draftRestored")} />}
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(" ")}
        </AppText>
      )}
    </>
  );

  const footer =
    method === "detector" ? (
      <Button label={t("detector.accept")} isBusy={isSaving} onPress={saveScale} />
    ) : (
      <KnownLengthForm
        key={method}
        label={t(`${method}.lengthLabel`)}
        text={lengthTexts[method]}
        onChangeText={(text) => setLengthTexts({ ...lengthTexts, [method]: text })}
        hasSpan={spanPx !== null}
        isSaving={isSaving}
        onSubmit={saveScale}
      />
    );

  return (
    <CanvasScreen
      title={t("title")}
      subtitle={describeCalibrationStatus(image.calibration, translateCommon)}
      history={historyControls}
      headerActions={
        image.calibration && <IconButton icon={Trash2} label={t("remove.action")} onPress={removeScale} />
      }
      panel={panel}
      footer={footer}
    >
      <ImageCanvas
        {...canvasProps}
        image={image}
        activeShapes={buildCalibrationShapes(draft)}
        topLeft={
          <SegmentedControl
            isCompact
            label={t("method")}
            options={methods.map((value) => ({ value, label: t(`${value}.name`) }))}
            value={method}
            onChange={setMethod}
          />
        }
      />
    </CanvasScreen>
  );
}
