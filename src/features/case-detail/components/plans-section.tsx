import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import { useAppNavigation } from "../../../navigation/routes";
import { PlanCard } from "../../osteotomy/components/plan-card";
import type { CaseContents } from "../../report/domain/case-contents";
import { listPlanRecords } from "../domain/case-records";
import { EmptySection } from "./empty-section";

const INITIAL_PLAN_COUNT = 4;

export function PlansSection({ contents }: { contents: CaseContents }): ReactElement {
  const { t } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  const openPlanner = (): void => navigation.navigate("Planner", { caseId: contents.caseRecord.id });
  return (
    <Section
      title={t("plans.title")}
      action={<Button variant="link" icon={Plus} label={t("plans.add")} onPress={openPlanner} />}
    >
      {contents.plans.length === 0 && (
        <EmptySection icon={DraftingCompass} message={t("plans.empty")} onPress={openPlanner} />
      )}
      <PagedItems items={listPlanRecords(contents)} initialCount={INITIAL_PLAN_COUNT}>
        {(visibleRecords) => visibleRecords.map((records) => <PlanCard key={records.plan.id} {...records} />)}
      </PagedItems>
    </Section>
  );
}
