import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { OUTCOME_COLUMNS, type PlanOutcome } from "../domain/plan-outcomes";
import { ValueTable } from "./value-table";

export function OutcomeCard({ outcome }: { outcome: PlanOutcome }): ReactElement {
  const { t } = useTranslation("comparison");
  const columns = OUTCOME_COLUMNS.map((column) => t(`outcome.columns.${column}`));
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={3} variant="bodyStrong">
          {outcome.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {outcome.target}
        </AppText>
      </View>
      <ValueTable hasFullNames columns={columns} rows={outcome.rows} />
      <AppText variant="small" color="textMuted">
        {outcome.note}
      </AppText>
    </Card>
  );
}
