import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { AppText } from "../../../components/app-text";
import { spacing } from "../../../theme/tokens";
import { floatingStyles } from "../../canvas/components/floating-styles";
import { PRACTICE_STROKES, type PracticeRole } from "../domain/practice-shapes";

const ROLES: readonly PracticeRole[] = ["own", "reference"];
const SAMPLE_SIZE = { width: 22, height: 3 };

export function PracticeLegend(): ReactElement {
  const { t } = useTranslation("workspace");
  const { width, height } = SAMPLE_SIZE;
  return (
    <View aria-hidden style={[floatingStyles.card, styles.legend]}>
      {ROLES.map((role) => {
        const { color, isDashed } = PRACTICE_STROKES[role];
        return (
          <View key={role} style={styles.entry}>
            <Svg width={width} height={height}>
              <Line
                x2={width}
                y1={height / 2}
                y2={height / 2}
                stroke={color}
                strokeWidth={height}
                strokeDasharray={isDashed ? "5 3" : undefined}
              />
            </Svg>
            <AppText variant="captionStrong">{t(`comparison.${role}`)}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { padding: spacing.sm, gap: spacing.xxs, pointerEvents: "none" },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
