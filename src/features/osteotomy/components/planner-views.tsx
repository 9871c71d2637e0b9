import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { spacing } from "../../../theme/tokens";
import { LimbPane } from "./limb-overview";
import { PlannerCanvas } from "./planner-canvas";

/** A phone in landscape is wide, but too low for a whole limb. */
const MIN_PANE_WINDOW_HEIGHT = 600;

/** The canvas with a minimap or, on a tablet, with the limb before and after side by side. */
export const PlannerViews = memo(function PlannerViews(): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasPanes = useWindowLayout().isWide && height >= MIN_PANE_WINDOW_HEIGHT;
  return (
    <View style={[styles.group, width > height && styles.row]}>
      {hasPanes && (
        <View style={[styles.group, styles.row]}>
          <LimbPane view="before" />
          <LimbPane view="after" />
        </View>
      )}
      <PlannerCanvas hasMinimap={!hasPanes} />
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.xxs },
  row: { flexDirection: "row" },
});
