import { memo, type ReactElement } from "react";
import { View, type DimensionValue, type TextStyle } from "react-native";
import { createStylesHook } from "../theme/surface";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./app-text";

export interface GaugeScale {
  min: number;
  max: number;
  /** Evenly spaced from `min` to `max`, both included. */
  tickLabels: readonly string[];
}

interface RangeGaugeProps {
  scale: GaugeScale;
  /** The reference range. A missing bound extends the band to that end of the scale. */
  band: { min?: number; max?: number };
  value: number;
  isOutOfRange: boolean;
}

/**
 * Centers a label on its tick. An end label occupies half an interval and overlaps its neighbor with
 * the other half, because a phone wraps a number that is wider than its label.
 */
function getLabelStyle(index: number, intervalCount: number): TextStyle {
  const width: DimensionValue = `${100 / intervalCount}%`;
  const overlap: DimensionValue = `${-50 / intervalCount}%`;
  if (index === 0) return { width, marginRight: overlap, textAlign: "left" };
  if (index === intervalCount) return { width, marginLeft: overlap, textAlign: "right" };
  return { width, textAlign: "center" };
}

interface TickLabelProps {
  text: string;
  index: number;
  intervalCount: number;
}

// Memoized, because the gauge renders on every move of a drag.
const TickLabel = memo(function TickLabel({ text, index, intervalCount }: TickLabelProps): ReactElement {
  return (
    <AppText
      variant="small"
      color="textMuted"
      maxFontSizeMultiplier={1.2}
      style={getLabelStyle(index, intervalCount)}
    >
      {text}
    </AppText>
  );
});

/** A graduated scale with the reference band and a marker. The adjacent text carries the same information. */
export function RangeGauge({ scale, band, value, isOutOfRange }: RangeGaugeProps): ReactElement {
  const styles = useStyles();
  const getPercent = (position: number): number =>
    Math.min(100, Math.max(0, ((position - scale.min) / (scale.max - scale.min)) * 100));
  const bandLeft: DimensionValue = `${getPercent(band.min ?? scale.min)}%`;
  const bandRight: DimensionValue = `${100 - getPercent(band.max ?? scale.max)}%`;
  const lastIndex = scale.tickLabels.length - 1;

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View style={[styles.band, { left: bandLeft, right: bandRight }]} />
        {scale.tickLabels.slice(1, lastIndex).map((label) => (
          <View key={label} style={styles.tick} />
        ))}
        <View
          style={[styles.marker, isOutOfRange && styles.markerOutOfRange, { left: `${getPercent(value)}%` }]}
        />
      </View>
      <View style={styles.labels}>
        {scale.tickLabels.map((label, index) => (
          <TickLabel key={label} text={label} index={index} intervalCount={lastIndex} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  gauge: { gap: spacing.xs, paddingTop: spacing.xs },
  track: {
    height: 10,
    flexDirection: "row",
    justifyContent: "space-evenly",
    backgroundColor: palette.track,
    borderRadius: radii.pill,
  },
  tick: { width: 1, backgroundColor: palette.card },
  band: {
    position: "absolute",
    top: 0,
    bottom: 0,
    backgroundColor: palette.rangeBand,
    borderColor: palette.success,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
  },
  marker: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: palette.text,
  },
  markerOutOfRange: { backgroundColor: palette.warning },
  labels: { flexDirection: "row" },
}));
