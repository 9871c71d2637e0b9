import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryStateScreen } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { PlanEditor } from "../components/plan-editor";
import { SourceChooser } from "../components/source-chooser";
import { loadPlannerSource } from "../data/load-planner-source";

export default function PlannerScreen({ route: { params } }: ScreenProps<"Planner">): ReactElement {
  const { t } = useTranslation("osteotomy");
  const query = useDatabaseQuery(["plannerSource", params], (database) =>
    loadPlannerSource(database, params),
  );
  const { data } = query;
  if (data === undefined) return <QueryStateScreen query={query} title={t("title")} />;
  if (data.kind === "source") return <PlanEditor key={data.draftId} source={data} />;
  return (
    <Screen header={<ScreenHeader title={t("title")} subtitle={data.caseRecord.label} />}>
      <SourceChooser candidates={data} />
    </Screen>
  );
}
