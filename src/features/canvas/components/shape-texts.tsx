import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Rect } from "../../../core/geometry/rect";
import { fonts, overlayColors, palettes } from "../../../theme/tokens";
import { LABEL_FONT_SIZE } from "../domain/label-layout";
import { createCenteredRect, getRectCenter, intersectsRect } from "../domain/rect-queries";
import type { TextShape } from "../domain/shape";
import type { Projection } from "../domain/shape-paths";
import { getTextRect, LINE_HEIGHT_RATIO } from "../domain/text-metrics";
import { convertRectToScreen } from "../domain/view-transform";
import { getRectStyle, getScaleSteps, transformStyles } from "./transform-styles";

interface ValueLabelProps extends Rect {
  text: string;
  color: string;
  overlayScale: number;
  isDimmed: boolean;
}

/** iOS rasterizes text at its layout size, so larger text is scaled up from this size. */
const MAX_FONT_SIZE = 128;

export const ValueLabel = memo(function ValueLabel(props: ValueLabelProps): ReactElement {
  const { text, color, overlayScale, isDimmed, ...rect } = props;
  return (
    <View
      testID="canvas-label"
      style={[
        transformStyles.positioned,
        styles.label,
        { ...getRectStyle(rect), borderRadius: rect.height / 3, borderWidth: overlayScale },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, isDimmed && styles.dimmed, { color, fontSize: LABEL_FONT_SIZE * overlayScale }]}
      >
        {text}
      </Text>
    </View>
  );
});

export function UserText({
  shape,
  projection,
}: {
  shape: TextShape;
  projection: Projection;
}): ReactElement | null {
  const screenRect = convertRectToScreen(getTextRect(shape), projection.transform);
  if (!intersectsRect(screenRect, projection.bounds)) return null;

  const screenFontSize = shape.fontSizePx * projection.transform.scale;
  const fontSize = Math.min(screenFontSize, MAX_FONT_SIZE);
  const scale = screenFontSize / fontSize;
  // The extra width holds the padding, and prevents a line break where the estimate is short.
  const { x, y, width } = createCenteredRect(getRectCenter(screenRect), {
    width: screenRect.width / scale + 2 * fontSize,
    height: screenRect.height / scale,
  });
  const transform = [{ translateX: x }, { translateY: y }, ...getScaleSteps(scale)];
  return (
    <View style={[transformStyles.positioned, styles.textFrame, { width, transform }]}>
      <View style={[styles.textBackground, { paddingHorizontal: fontSize / 4, borderRadius: fontSize / 4 }]}>
        <Text
          allowFontScaling={false}
          style={[styles.text, { color: shape.color, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
        >
          {shape.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: "center",
    // In an iOS capture, the background of a bordered view that does not clip covers its children.
    overflow: "hidden",
    backgroundColor: overlayColors.labelBackground,
    borderColor: palettes.dark.border,
  },
  dimmed: { opacity: 0.7 },
  text: { fontFamily: fonts.bodyStrong, textAlign: "center", includeFontPadding: false },
  textFrame: { alignItems: "center" },
  textBackground: { backgroundColor: palettes.dark.backdrop },
});
