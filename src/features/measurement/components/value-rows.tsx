import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { RangeGauge } from "../../../components/range-gauge";
import { spacing } from "../../../theme/tokens";
import type { FormattedValue } from "../domain/format-value";
import { ValueQuantity } from "./value-quantity";

interface ValueRowProps {
  value: FormattedValue;
}

/** These three strings determine everything else that a row shows. */
function areRowsEqual({ value: previous }: ValueRowProps, { value: next }: ValueRowProps): boolean {
  return (
    previous.text === next.text &&
    previous.fullName === next.fullName &&
    previous.rangeText === next.rangeText
  );
}

const ValueRow = memo(function ValueRow({ value }: ValueRowProps): ReactElement {
  const { t } = useTranslation("measurement");
  const { gauge, isOutOfRange, statusText, rangeText } = value;
  const remark = value.isUncalibrated ? t("uncalibrated") : statusText;
  const reference = rangeText && t("range.reference", { range: rangeText });
  return (
    <View
      accessible
      role="group"
      aria-label={[value.fullName, value.text, statusText, reference].filter(Boolean).join(", ")}
    >
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="bodyStrong">{gauge ? value.name : value.fullName}</AppText>
          {remark !== null && (
            <AppText variant="caption" color={isOutOfRange ? "warning" : "textSecondary"}>
              {remark}
            </AppText>
          )}
          {reference !== null && (
            <AppText variant="small" color="textMuted">
              {reference}
            </AppText>
          )}
        </View>
        <View style={styles.quantity}>
          {value.direction !== null && (
            <AppText variant="caption" color="textSecondary">
              {value.direction}
            </AppText>
          )}
          <ValueQuantity
            number={value.number}
            unitSuffix={value.unitSuffix}
            isOutOfRange={isOutOfRange}
            variant={gauge ? "value" : "valueSmall"}
          />
        </View>
      </View>
      {gauge && <RangeGauge {...gauge} value={value.roundedValue} isOutOfRange={isOutOfRange} />}
    </View>
  );
}, areRowsEqual);

/** One row per value, on its graduated scale where a reference range applies. */
export function ValueRows({ values }: { values: readonly FormattedValue[] }): ReactElement {
  return (
    <View style={styles.rows}>
      {values.map((value) => (
        <ValueRow key={value.key} value={value} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  names: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  quantity: { marginLeft: "auto", flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
});
