import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { RowGroup } from "../../../components/row-group";
import { spacing } from "../../../theme/tokens";
import { formatDifference, type ValueComparison } from "../../comparison/domain/score-attempt";
import { formatValue, type FormattedValue } from "../../measurement/domain/format-value";
import { useStoredValueContext } from "../hooks/use-workspace";

const COLUMNS = ["own", "reference", "difference"] as const;
/** A larger header would break inside its only word. */
const HEADER_MAX_FONT_SCALE = 1.3;

function ValueCell({ value }: { value: FormattedValue }): ReactElement {
  return (
    <View style={styles.cell}>
      <AppText>{value.quantity}</AppText>
      {value.direction !== null && (
        <AppText variant="small" color="textSecondary" style={styles.direction}>
          {value.direction}
        </AppText>
      )}
    </View>
  );
}

function ComparisonRow({ comparison }: { comparison: ValueComparison }): ReactElement {
  const { t } = useTranslation("workspace");
  const context = useStoredValueContext();
  const own = formatValue(comparison.key, comparison.value, context);
  const reference = formatValue(comparison.key, comparison.referenceValue, context);
  const difference = formatDifference(comparison, context);
  const label = t("comparison.row", { name: own.name, own: own.text, reference: reference.text, difference });
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {own.name}
      </AppText>
      <ValueCell value={own} />
      <ValueCell value={reference} />
      <View style={styles.cell}>
        <AppText variant="bodyStrong" color="primary">
          {difference}
        </AppText>
      </View>
    </View>
  );
}

/** The user's values beside the supervisor's, with the difference for each. */
export function ComparisonTable({ comparisons }: { comparisons: readonly ValueComparison[] }): ReactElement {
  const { t } = useTranslation("workspace");
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {COLUMNS.map((column) => (
          <View key={column} style={styles.cell}>
            <AppText
              variant="smallStrong"
              color="textSecondary"
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {t(`comparison.${column}`)}
            </AppText>
          </View>
        ))}
      </View>
      {comparisons.map((comparison) => (
        <ComparisonRow key={comparison.key} comparison={comparison} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.xxs },
  name: { flex: 0.8 },
  cell: { flex: 1, alignItems: "flex-end" },
  direction: { textAlign: "right" },
});
