import { memo, useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/app-text";
import { useThrottledValue } from "../../../hooks/use-throttled-value";
import { Touchable } from "../../../components/touchable";
import type { Size } from "../../../core/geometry/rect";
import { overlayColors, palettes, radii, spacing } from "../../../theme/tokens";
import { floatingStyles } from "../../canvas/components/floating-styles";
import { ImageScene } from "../../canvas/components/image-scene";
import type { Viewport } from "../../canvas/store/viewport";
import type { PlanSolution } from "../domain/plan-osteotomy";
import { buildLimbShapes, buildPlanShapes, getLimbRegion, type PlanView } from "../domain/plan-shapes";
import { buildSegmentLayers } from "../domain/segment-layers";
import { useDraft, usePlanner, usePlannerState, usePlanSolution } from "../hooks/planner-context";

/** Each size leaves room for the view toggle above it. A lower canvas has no minimap. */
const MINIMAP_SIZES = [
  { minCanvasHeight: 280, size: { width: 60, height: 148 } },
  { minCanvasHeight: 190, size: { width: 44, height: 108 } },
];
const MINIMAP_OVERLAY_SCALE = 0.6;
/** One move of a drag shifts the minimap by a fraction of a point, so it needs no render per move. */
const MINIMAP_INTERVAL_MS = 150;

interface LimbSceneProps extends Size {
  view: PlanView;
  solution: PlanSolution | null;
  overlayScale?: number;
}

const LimbScene = memo(function LimbScene({ view, solution, ...sceneProps }: LimbSceneProps): ReactElement {
  const { image, sourceLimb } = usePlanner();
  const widthRatio = useDraft((draft) => draft.segmentWidthRatio);
  return (
    <ImageScene
      {...sceneProps}
      image={image}
      region={getLimbRegion(sourceLimb.limb, solution?.after.limb)}
      layers={solution && view === "after" ? buildSegmentLayers(solution, widthRatio) : undefined}
      shapes={solution ? buildPlanShapes(solution, view) : buildLimbShapes(sourceLimb.limb)}
    />
  );
});

function MinimapScene(size: Size): ReactElement {
  const view = usePlannerState((state) => state.view);
  const solution = useThrottledValue(usePlanSolution(), MINIMAP_INTERVAL_MS);
  return <LimbScene {...size} view={view} solution={solution} overlayScale={MINIMAP_OVERLAY_SCALE} />;
}

/** The whole limb in a corner of the canvas. Pressing it zooms to the cuts. */
export function Minimap({
  viewport,
  onPress,
}: {
  viewport: Viewport;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation("osteotomy");
  const canvasHeight = useStore(
    viewport.settledView,
    (settledView) => settledView?.bounds.viewport.height ?? 0,
  );
  const size = MINIMAP_SIZES.find(({ minCanvasHeight }) => canvasHeight >= minCanvasHeight)?.size;
  if (size === undefined) return null;
  return (
    <Touchable
      aria-label={t("showKnee")}
      onPress={() => onPress()}
      style={[floatingStyles.card, styles.minimap]}
    >
      <MinimapScene {...size} />
    </Touchable>
  );
}

/** The whole limb before or after the correction, as a column beside the canvas. */
export function LimbPane({ view }: { view: PlanView }): ReactElement {
  const { t } = useTranslation("osteotomy");
  const [size, setSize] = useState<Size | null>(null);
  // Deferred, so that an overview never delays the frame of a drag.
  const solution = useDeferredValue(usePlanSolution());
  const isPending = view === "after" && solution === null;
  return (
    <View
      testID={`limb-pane-${view}`}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      style={styles.pane}
    >
      {isPending && (
        <AppText variant="caption" color="textSecondary" style={styles.pendingText}>
          {t("simulationPending")}
        </AppText>
      )}
      {size && !isPending && (
        <View style={StyleSheet.absoluteFill}>
          <LimbScene {...size} view={view} solution={solution} />
        </View>
      )}
      <View style={styles.paneLabel}>
        <AppText variant="label">{t(`views.${view}`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  minimap: { overflow: "hidden", borderColor: palettes.dark.outline },
  pane: { flex: 1, justifyContent: "center", overflow: "hidden", backgroundColor: overlayColors.canvas },
  pendingText: { padding: spacing.gutter, textAlign: "center" },
  paneLabel: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: palettes.dark.background,
    borderRadius: radii.pill,
  },
});
