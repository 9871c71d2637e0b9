import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/surface";
import { radii, spacing } from "../theme/tokens";
import { AppText } from "./app-text";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  // A fractional accessibility value crashes Fabric.
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { gap: spacing.sm },
  track: { height: spacing.sm, overflow: "hidden", backgroundColor: palette.track, borderRadius: radii.pill },
  fill: { height: "100%", backgroundColor: palette.primary },
}));
