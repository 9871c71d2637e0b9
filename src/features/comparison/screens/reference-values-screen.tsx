import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryStateScreen } from "../../../components/query-state";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { ReferenceValuesForm } from "../components/reference-values-form";
import { loadReferenceEditor } from "../data/load-reference-editor";

export default function ReferenceValuesScreen({ route }: ScreenProps<"ReferenceValues">): ReactElement {
  const { measurementId } = route.params;
  const { t } = useTranslation("comparison");
  const query = useDatabaseQuery(["referenceValues", measurementId], (database) =>
    loadReferenceEditor(database, measurementId),
  );
  if (query.data === undefined) return <QueryStateScreen query={query} title={t("reference.title")} />;
  return <ReferenceValuesForm source={query.data} />;
}
