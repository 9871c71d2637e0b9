import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Line, Polyline, Rect } from "react-native-svg";
import type { Size } from "../../../core/geometry/rect";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { fonts, palettes, typography } from "../../../theme/tokens";
import { layOutChart, type ChartLabel, type ChartLayout } from "../domain/chart-layout";
import type { Trend } from "../domain/trends";

interface TrendChartProps extends Size {
  trend: Trend;
  /** Multiplies the size of lines, markers and labels. */
  scale: number;
  onLayout?: () => void;
}

const palette = palettes.light;
const MARKER_RADIUS = 5.5;
const TICK_LENGTH = 4;

function ChartShapes({ layout }: { layout: ChartLayout }): ReactElement {
  const { plot, band, gridLineYs, dateTickXs, procedureX, markers } = layout;
  const right = plot.x + plot.width;
  const bottom = plot.y + plot.height;
  return (
    <>
      {band && <Rect {...band} fill={palette.successTint} />}
      {gridLineYs.map((y) => (
        <Line key={y} x1={plot.x} x2={right} y1={y} y2={y} stroke={palette.track} />
      ))}
      {dateTickXs.map((x) => (
        <Line key={x} x1={x} x2={x} y1={bottom} y2={bottom + TICK_LENGTH} stroke={palette.textMuted} />
      ))}
      {procedureX !== null && (
        <Line
          x1={procedureX}
          x2={procedureX}
          y1={typography.small.lineHeight}
          y2={bottom}
          stroke={palette.followUp}
          strokeDasharray="4 3"
        />
      )}
      <Polyline
        points={markers.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={palette.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {markers.map(({ x, y, warning }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={MARKER_RADIUS}
          fill={warning === null ? palette.primary : palette.warning}
          stroke={palette.card}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

function ChartText({ label, scale }: { label: ChartLabel; scale: number }): ReactElement {
  const scaledStyle = {
    left: label.x * scale,
    top: label.y * scale,
    minWidth: label.width * scale,
    fontSize: typography.small.fontSize * scale,
    lineHeight: label.height * scale,
  };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, styles[label.kind], scaledStyle]}>
      {label.text}
    </Text>
  );
}

/** Draws `trend` for the screen and for capture. Labels are `Text`: a captured `Svg` has no app fonts. */
export function TrendChart({ trend, width, height, scale, onLayout }: TrendChartProps): ReactElement {
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  const size = { width: width / scale, height: height / scale };
  const layout = layOutChart(trend, size, { i18n, formatter });
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.chart, { width, height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <ChartShapes layout={layout} />
      </Svg>
      {layout.labels.map((label, index) => (
        <ChartText key={index} label={label} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A JPEG has no transparency.
  chart: { backgroundColor: palette.card },
  label: { position: "absolute", textAlign: "center", includeFontPadding: false },
  axis: { fontFamily: fonts.body, color: palette.textMuted },
  value: { fontFamily: fonts.bodyStrong, color: palette.text },
  procedure: { fontFamily: fonts.bodyStrong, color: palette.followUp },
});
