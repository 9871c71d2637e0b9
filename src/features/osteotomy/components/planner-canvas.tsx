import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../../components/segmented-control";
import { overlayColors } from "../../../theme/tokens";
import { floatingStyles } from "../../canvas/components/floating-styles";
import { ImageCanvas } from "../../canvas/components/image-canvas";
import { useStableCallback } from "../../canvas/hooks/use-stable-callback";
import { useViewport } from "../../canvas/hooks/use-viewport";
import {
  buildGuideShapes,
  buildHandleLabels,
  getEditorRegion,
  getFocusedLevel,
} from "../domain/editor-shapes";
import { buildHandles, findNextStep, getSelectedHandleKey } from "../domain/plan-handles";
import { buildAnnotatedShapes } from "../domain/plan-presentation";
import { PLAN_VIEWS } from "../domain/plan-shapes";
import { buildSegmentLayers } from "../domain/segment-layers";
import { useDraft, usePlanner, usePlannerState, usePlanSolution } from "../hooks/planner-context";
import { useCutGestures } from "../hooks/use-cut-gestures";
import { useSimulation } from "../hooks/use-simulation";
import { Minimap } from "./limb-overview";

function ViewToggle(): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { store } = usePlanner();
  const view = usePlannerState((state) => state.view);
  return (
    <SegmentedControl
      isCompact
      label={t("views.label")}
      options={PLAN_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={store.setView}
      style={floatingStyles.card}
    />
  );
}

const VIEW_TOGGLE = <ViewToggle />;

/** The radiograph on which the cuts are placed and the correction is simulated. */
export function PlannerCanvas({ hasMinimap }: { hasMinimap: boolean }): ReactElement {
  const { store, image, sourceLimb, descriptionContext } = usePlanner();
  const viewport = useViewport();
  const draft = useDraft((present) => present);
  const view = usePlannerState((state) => state.view);
  const solution = usePlanSolution();
  const display = { limb: sourceLimb.limb, solution, view };
  const { placePoint, dragHandle } = useCutGestures(display);
  const { progress, isDisplaced } = useSimulation(solution !== null && view === "after");

  const focusedLevel = getFocusedLevel(draft);
  const focusCuts = useStableCallback(() => viewport.focusRegion(getEditorRegion(draft, sourceLimb)));
  useEffect(focusCuts, [focusCuts, focusedLevel]);
  const minimap = useMemo(
    () => hasMinimap && <Minimap viewport={viewport} onPress={focusCuts} />,
    [hasMinimap, viewport, focusCuts],
  );

  const handles = buildHandles(draft, display);
  const shapes = solution
    ? [
        ...buildAnnotatedShapes(solution, view, descriptionContext),
        ...buildHandleLabels(handles, solution.values.postWeightBearingLine, descriptionContext),
      ]
    : buildGuideShapes(draft, sourceLimb);

  return (
    <ImageCanvas
      image={image}
      viewport={viewport}
      layers={solution && isDisplaced ? buildSegmentLayers(solution, draft.segmentWidthRatio) : undefined}
      layerProgress={progress}
      activeShapes={shapes}
      handles={handles}
      selectedHandleKey={getSelectedHandleKey(draft)}
      placementColor={overlayColors.cut}
      onPlacePoint={findNextStep(draft) ? placePoint : undefined}
      onDragHandle={dragHandle}
      onSelectHandle={store.selectHandle}
      topLeft={solution && VIEW_TOGGLE}
      bottomLeft={solution && minimap}
    />
  );
}
