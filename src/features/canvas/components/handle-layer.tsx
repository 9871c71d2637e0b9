import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { computeDistance, type Point } from "../../../core/geometry/point";
import { overlayColors, radii } from "../../../theme/tokens";
import { HIT_RADIUS } from "../domain/pointer-machine";
import type { Handle } from "../domain/scene";
import { convertToScreen, type ViewTransform } from "../domain/view-transform";

interface HandleRingProps {
  color: string;
  isSelected: boolean;
  /** Rings of full size would cover each other and the anatomy between them. */
  isCompact: boolean;
}

interface HandleLayerProps {
  handles: readonly Handle[];
  selectedKey?: string | null;
  transform: ViewTransform;
}

const RING_SIZE = 16;
const COMPACT_RING_SIZE = 10;
const SELECTION_SIZE = 34;

const HandleRing = memo(function HandleRing({ color, isSelected, isCompact }: HandleRingProps): ReactElement {
  return (
    <>
      {isSelected && <View style={[styles.selection, styles.selectionFill, { backgroundColor: color }]} />}
      {isSelected && <View style={[styles.selection, styles.selectionOutline, { borderColor: color }]} />}
      <View style={[styles.halo, isCompact && styles.compactHalo]}>
        <View style={[styles.ring, isCompact && styles.compactRing]}>
          <View style={[styles.dot, { backgroundColor: color }]} />
        </View>
      </View>
    </>
  );
});

export const HandleMarker = memo(function HandleMarker({
  x,
  y,
  testID,
  ...ringProps
}: Point & HandleRingProps & { testID?: string }): ReactElement {
  return (
    <View testID={testID} style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <HandleRing {...ringProps} />
    </View>
  );
});

export function HandleLayer({ handles, selectedKey, transform }: HandleLayerProps): ReactElement[] {
  const ringSizePx = RING_SIZE / transform.scale;
  return handles.map(({ key, position, color }) => (
    <HandleMarker
      key={key}
      testID={`handle-${key}`}
      {...convertToScreen(position, transform)}
      color={color}
      isSelected={key === selectedKey}
      isCompact={handles.some(
        (other) => other.key !== key && computeDistance(other.position, position) < ringSizePx,
      )}
    />
  ));
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    left: -HIT_RADIUS,
    top: -HIT_RADIUS,
    width: 2 * HIT_RADIUS,
    height: 2 * HIT_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  selection: {
    position: "absolute",
    width: SELECTION_SIZE,
    height: SELECTION_SIZE,
    borderRadius: radii.pill,
  },
  selectionFill: { opacity: 0.16 },
  selectionOutline: { borderWidth: 1 },
  halo: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 1,
    borderColor: overlayColors.halo,
    borderRadius: radii.pill,
  },
  compactHalo: { width: COMPACT_RING_SIZE, height: COMPACT_RING_SIZE },
  ring: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: overlayColors.reference,
    borderRadius: radii.pill,
  },
  compactRing: { borderWidth: 1 },
  dot: { width: 6, height: 6, borderWidth: 1, borderColor: overlayColors.halo, borderRadius: radii.pill },
});
