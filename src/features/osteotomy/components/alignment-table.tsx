import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { RowGroup } from "../../../components/row-group";
import { sizes, spacing } from "../../../theme/tokens";
import type { FormattedValue } from "../../measurement/domain/format-value";
import {
  describeAlignmentRow,
  describeLengthChange,
  describeRemark,
  ROW_KEYS,
  type AlignmentRow,
} from "../domain/plan-description";
import type { PlanSolution } from "../domain/plan-osteotomy";
import { usePlanner } from "../hooks/planner-context";

function ValueCell({ value }: { value: FormattedValue }): ReactElement {
  const remark = describeRemark(value, usePlanner().descriptionContext);
  return (
    <View style={styles.cell}>
      <AppText variant="valueSmall" color={value.isOutOfRange ? "warning" : "text"} style={styles.number}>
        {value.quantity}
      </AppText>
      {remark !== "" && (
        <AppText
          variant="small"
          color={value.isOutOfRange ? "warning" : "textSecondary"}
          style={styles.number}
        >
          {remark}
        </AppText>
      )}
    </View>
  );
}

interface ComparisonRowProps {
  valueKey: AlignmentRow["key"];
  beforeValue: number;
  afterValue: number;
}

const ComparisonRow = memo(function ComparisonRow({
  valueKey,
  beforeValue,
  afterValue,
}: ComparisonRowProps): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { name, before, after } = describeAlignmentRow(
    valueKey,
    beforeValue,
    afterValue,
    usePlanner().descriptionContext,
  );
  const spokenParts = [
    name,
    t("views.before"),
    before.text,
    before.statusText,
    t("views.after"),
    after.text,
    after.statusText,
  ];
  return (
    <View accessible role="group" aria-label={spokenParts.filter(Boolean).join(", ")} style={styles.row}>
      <AppText style={styles.name}>{name}</AppText>
      <ValueCell value={before} />
      <ValueCell value={after} />
    </View>
  );
});

const TextRow = memo(function TextRow({ name, text }: { name: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText style={styles.name}>{name}</AppText>
      <AppText variant="valueSmall" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
});

export function AlignmentTable({ solution }: { solution: PlanSolution }): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { descriptionContext } = usePlanner();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.name}>
          {t("alignment")}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={[styles.cell, styles.number]}>
          {t("views.before")}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={[styles.cell, styles.number]}>
          {t("views.after")}
        </AppText>
      </View>
      {ROW_KEYS.map((key) => (
        <ComparisonRow
          key={key}
          valueKey={key}
          beforeValue={solution.before.alignment[key]}
          afterValue={solution.after.alignment[key]}
        />
      ))}
      <TextRow {...describeLengthChange(solution, descriptionContext)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.chip, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flex: 4.8 },
  cell: { flex: 3 },
  number: { textAlign: "right" },
  text: { maxWidth: "60%", textAlign: "right" },
});
