import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Size } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import type { ShapePath } from "../domain/shape-paths";

interface PathProps extends Omit<ShapePath, "styleKey"> {
  overlayScale: number;
  /** Applied per stroke and fill: group opacity allocates a bitmap on Android. */
  opacity: number;
}

const HALO_WIDTH = 2;
const HALO_OPACITY = 0.7;
const DASH_LENGTH = 6;

/** Fills a parent of `size`. It never has the image's size, because the platforms rasterize its bounds. */
export function OverlaySvg({ size, children }: { size: Size; children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

export const ColorPath = memo(function ColorPath(props: PathProps): ReactElement {
  const { data, color, width, isDashed, fillOpacity, overlayScale, opacity } = props;
  const dashLength = DASH_LENGTH * overlayScale;
  return (
    <Path
      d={data}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={isDashed ? `${dashLength} ${dashLength}` : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={fillOpacity > 0 ? color : "none"}
      fillOpacity={fillOpacity * opacity}
    />
  );
});

/** The dark outline that keeps a line visible over white bone. */
export function HaloPath({ width, overlayScale, opacity, ...path }: PathProps): ReactElement | null {
  if (width === 0) return null;
  return (
    <ColorPath
      {...path}
      color={overlayColors.halo}
      width={width + HALO_WIDTH * overlayScale}
      fillOpacity={0}
      overlayScale={overlayScale}
      opacity={opacity * HALO_OPACITY}
    />
  );
}
