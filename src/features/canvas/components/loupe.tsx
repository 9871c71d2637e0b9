import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { rotateVector } from "../../../core/geometry/angle";
import { addVectors, type Point } from "../../../core/geometry/point";
import type { Rect } from "../../../core/geometry/rect";
import { overlayColors, radii } from "../../../theme/tokens";
import { getLoupeRect, getLoupeScale } from "../domain/loupe-layout";
import { formatSegments, type Projection } from "../domain/shape-paths";
import { centerRegion, convertToScreen } from "../domain/view-transform";
import { memoizeContainer } from "./memoize-container";
import { ColorPath, HaloPath, OverlaySvg } from "./shape-paths";
import { getPixelLength, getRectStyle, getViewSteps, transformStyles } from "./transform-styles";

interface LoupeProps {
  /** In image pixels. With null the loupe is invisible, and keeps its image decoded. */
  position: Point | null;
  color: string;
  projection: Projection;
  /** The image stack. */
  children: ReactNode;
}

const CROSSHAIR_RADII = [5, 22];

const Crosshair = memo(function Crosshair({
  diameter,
  color,
}: {
  diameter: number;
  color: string;
}): ReactElement {
  const center = { x: diameter / 2, y: diameter / 2 };
  const arms = [0, 90, 180, 270].map((angleDeg) =>
    CROSSHAIR_RADII.map((radius) => addVectors(center, rotateVector({ x: radius, y: 0 }, angleDeg))),
  );
  const path = { data: formatSegments(arms), color, width: 1.5, isDashed: false, fillOpacity: 0 };
  return (
    <View testID="canvas-loupe" style={StyleSheet.absoluteFill}>
      <OverlaySvg size={{ width: diameter, height: diameter }}>
        <HaloPath {...path} overlayScale={1} opacity={1} />
        <ColorPath {...path} overlayScale={1} opacity={1} />
      </OverlaySvg>
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </View>
  );
});

const LoupeFrame = memoizeContainer(function LoupeFrame({
  isVisible,
  children,
  ...rect
}: Rect & { isVisible: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden
      style={[transformStyles.positioned, styles.loupe, !isVisible && styles.hidden, getRectStyle(rect)]}
    >
      {children}
    </View>
  );
});

export function Loupe({ position, color, projection, children }: LoupeProps): ReactElement {
  const { x, y } = position ?? { x: 0, y: 0 };
  const rect = getLoupeRect(convertToScreen({ x, y }, projection.transform), projection.bounds);
  const view = centerRegion({ x, y, width: 0, height: 0 }, getLoupeScale(projection.transform.scale), rect);
  return (
    <LoupeFrame {...rect} isVisible={position !== null}>
      <View style={[transformStyles.frame, { transform: getViewSteps(view, getPixelLength()) }]}>
        {children}
      </View>
      {position && <Crosshair diameter={rect.width} color={color} />}
    </LoupeFrame>
  );
}

const styles = StyleSheet.create({
  loupe: {
    overflow: "hidden",
    pointerEvents: "none",
    backgroundColor: overlayColors.canvas,
    borderRadius: radii.pill,
  },
  hidden: { opacity: 0 },
  rim: { borderWidth: 2, borderColor: overlayColors.reference, borderRadius: radii.pill },
});
