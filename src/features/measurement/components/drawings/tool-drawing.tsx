import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { createStylesHook, usePalette } from "../../../../theme/surface";
import { radii } from "../../../../theme/tokens";
import type { Measurement } from "../../domain/measurement";
import { selectFrame } from "./drawing";
import { buildDrawingPaths } from "./drawing-paths";
import { DRAWINGS, type DrawingKey } from "./drawing-registry";

interface ToolDrawingProps {
  tool: DrawingKey;
  /** Zooms to this landmark and highlights it. Without it the drawing shows the tool's lines and angle. */
  activeLandmark?: string | null;
  side?: Measurement["side"];
  anteriorDirection?: Measurement["anteriorDirection"];
  /** The edge length of the square tile, in points. */
  size: number;
}

/** A line drawing of a tool on its anatomy. The adjacent text carries the same information. */
export const ToolDrawing = memo(function ToolDrawing({
  tool,
  activeLandmark,
  side,
  anteriorDirection,
  size,
}: ToolDrawingProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const drawing = DRAWINGS[tool];
  const activePoint = activeLandmark ? drawing.landmarks[activeLandmark] : undefined;
  const frame = selectFrame(drawing, activePoint);
  const paths = buildDrawingPaths(drawing, activePoint, palette, size);
  const isMirrored =
    (drawing.mirroredBy === "side" && side === "L") ||
    (drawing.mirroredBy === "anteriorDirection" && anteriorDirection === "left");
  const viewBox = [frame.x - frame.size / 2, frame.y - frame.size / 2, frame.size, frame.size].join(" ");

  return (
    <View aria-hidden testID="tool-drawing" style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <G
          transform={isMirrored ? `translate(${2 * frame.x} 0) scale(-1 1)` : "scale(1 1)"}
          fillRule="evenodd"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {paths.map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  tile: { overflow: "hidden", borderRadius: radii.field, backgroundColor: palette.card },
}));
