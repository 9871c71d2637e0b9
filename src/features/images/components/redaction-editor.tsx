import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import {
  useLayoutEffect,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import type { Point } from "../../../core/geometry/point";
import { expandRect, getBoundingRect } from "../../../core/geometry/rect";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { ImageCanvas } from "../../canvas/components/image-canvas";
import {
  getCommittedState,
  recordEdit,
  replacePresent,
  type EditPhase,
  type History,
} from "../../canvas/domain/history";
import { createHistoryControls } from "../../canvas/domain/history-controls";
import { getImageRect, type CanvasImage } from "../../canvas/domain/scene";
import { useViewport } from "../../canvas/hooks/use-viewport";
import {
  addDefaultRedaction,
  addRedaction,
  buildRedactionHandles,
  buildRedactionOutline,
  dragRedaction,
  getHandleKey,
  removeSelectedRedaction,
  type RedactionState,
  type RedactionTarget,
} from "../domain/redaction";

/** Names are printed at the edges of an image, where handles need room. */
const VIEW_MARGIN_FRACTION = 0.05;

interface RedactionEditorProps {
  image: CanvasImage;
  history: History<RedactionState>;
  setHistory: Dispatch<SetStateAction<History<RedactionState>>>;
  notice?: ReactNode;
  mainAction: ReactNode;
}

export function RedactionEditor({
  image,
  history,
  setHistory,
  notice,
  mainAction,
}: RedactionEditorProps): ReactElement {
  const { t } = useTranslation("images");
  const viewport = useViewport();
  const { redactions, selection } = history.present;
  const handles = buildRedactionHandles(history.present);
  const findTarget = (key: string): RedactionTarget | null =>
    handles.find((handle) => handle.key === key)?.target ?? null;

  const { widthPx, heightPx } = image;
  useLayoutEffect(() => {
    const margin = VIEW_MARGIN_FRACTION * Math.max(widthPx, heightPx);
    viewport.focusRegion(expandRect(getImageRect({ widthPx, heightPx }), margin));
  }, [viewport, widthPx, heightPx]);

  function editState(createState: (state: RedactionState) => RedactionState, phase?: EditPhase): void {
    setHistory((current) => recordEdit(current, createState(getCommittedState(current)), phase));
  }

  function selectTarget(target: RedactionTarget | null): void {
    setHistory((current) => replacePresent(current, { ...current.present, selection: target }));
  }

  function dragHandle(key: string, position: Point, phase: EditPhase): void {
    const target = findTarget(key);
    if (target) editState((state) => dragRedaction(state, target, position, image), phase);
  }

  const panel = (
    <>
      {notice}
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {t("redaction.prompt")}
        </AppText>
        <AppText color="textSecondary">{t("redaction.explanation")}</AppText>
      </View>
      <ButtonRow>
        <Button
          variant="link"
          icon={Plus}
          label={t("redaction.add")}
          onPress={() => editState((state) => addDefaultRedaction(state, image))}
        />
        <Button
          variant="link"
          icon={Trash}
          label={t("redaction.remove")}
          isDisabled={selection === null}
          onPress={() => editState(removeSelectedRedaction)}
        />
      </ButtonRow>
    </>
  );

  return (
    <CanvasScreen
      title={t("redaction.title")}
      subtitle={
        redactions.length === 0 ? t("redaction.none") : t("redaction.count", { count: redactions.length })
      }
      history={createHistoryControls(history, setHistory)}
      onDeleteKey={() => editState(removeSelectedRedaction)}
      onCancelKey={() => selectTarget(null)}
      panel={panel}
      footer={mainAction}
    >
      <ImageCanvas
        image={image}
        viewport={viewport}
        masks={redactions}
        activeShapes={redactions.map(buildRedactionOutline)}
        handles={handles}
        selectedHandleKey={selection && getHandleKey(selection)}
        onSelectHandle={(key) => selectTarget(findTarget(key))}
        onDragHandle={dragHandle}
        drawing={{
          kind: "span",
          buildPreview: (points) => [buildRedactionOutline(getBoundingRect(points))],
          onDraw: (points) => editState((state) => addRedaction(state, getBoundingRect(points), image)),
        }}
      />
    </CanvasScreen>
  );
}
