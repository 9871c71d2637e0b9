import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";
import type { Trend } from "../domain/trends";

export function TrendLegend({ trend: { range, points, procedureDate } }: { trend: Trend }): ReactElement {
  const { t } = useTranslation("comparison");
  const { formatDate } = useFormatter();
  const styles = useStyles();

  function renderEntry(swatch: "band" | "marker" | "line", text: string): ReactElement {
    return (
      <View style={styles.entry}>
        <View style={styles[swatch]} />
        <AppText variant="small" color="textMuted" style={styles.text}>
          {text}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.legend}>
      {range !== null && renderEntry("band", range.text)}
      {points.some(({ warning }) => warning !== null) && renderEntry("marker", t("trends.outOfRange"))}
      {procedureDate !== null &&
        renderEntry("line", t("trends.procedureDate", { date: formatDate(procedureDate) }))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  legend: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
  band: {
    width: spacing.md,
    height: spacing.sm,
    backgroundColor: palette.successTint,
    borderWidth: 1,
    borderColor: palette.rangeBand,
  },
  marker: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.warning,
  },
  line: { width: spacing.xxs, height: spacing.md, backgroundColor: palette.followUp },
}));
