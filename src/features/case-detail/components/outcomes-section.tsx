import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import { OutcomeCard } from "../../comparison/components/outcome-card";
import { listPlanOutcomes } from "../../comparison/domain/plan-outcomes";
import { useComparisonContext } from "../../comparison/hooks/use-comparison-context";
import type { CaseContents } from "../../report/domain/case-contents";

const INITIAL_OUTCOME_COUNT = 2;

export function OutcomesSection({ contents }: { contents: CaseContents }): ReactElement | null {
  const { t } = useTranslation("comparison");
  const outcomes = listPlanOutcomes(contents, useComparisonContext(contents.caseRecord.age)).reverse();
  if (outcomes.length === 0) return null;
  return (
    <Section title={t("outcome.title")}>
      <PagedItems items={outcomes} initialCount={INITIAL_OUTCOME_COUNT}>
        {(visibleOutcomes) =>
          visibleOutcomes.map((outcome) => <OutcomeCard key={outcome.plan.id} outcome={outcome} />)
        }
      </PagedItems>
    </Section>
  );
}
