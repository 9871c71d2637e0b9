import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RecordForm } from "../../../components/form/record-form";
import { QueryStateScreen } from "../../../components/query-state";
import { findDraft } from "../../../core/drafts/draft-repository";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import type { ScreenProps } from "../../../navigation/routes";
import { CaseFields } from "../components/case-fields";
import { createCase, getCaseDraftScope, updateCase } from "../data/case-commands";
import { getCase } from "../data/case-repository";
import {
  buildCaseFormValues,
  caseFormSchema,
  parseCaseForm,
  validateCaseForm,
  type CaseFormValues,
} from "../domain/case-form";

export default function CaseEditorScreen({ route, navigation }: ScreenProps<"CaseEditor">): ReactElement {
  const caseId = route.params?.caseId ?? null;
  const { t } = useTranslation(["common", "cases"]);
  const storage = useStorage();
  const draftScope = getCaseDraftScope(caseId);
  const query = useDatabaseQuery(["caseEditor", caseId], async (database) => ({
    caseRecord: caseId === null ? null : await getCase(database, caseId),
    draftValues: await findDraft(database, draftScope.id, caseFormSchema),
  }));
  const title = t(caseId === null ? "cases:editor.newTitle" : "cases:editor.editTitle");

  async function saveCase(values: CaseFormValues): Promise<string> {
    if (caseId === null) return createCase(storage, parseCaseForm(values));
    await updateCase(storage, caseId, parseCaseForm(values));
    return caseId;
  }

  if (query.data === undefined) return <QueryStateScreen query={query} title={title} />;
  return (
    <RecordForm
      title={title}
      saveLabel={t("cases:editor.save")}
      savedValues={buildCaseFormValues(query.data.caseRecord)}
      draftValues={query.data.draftValues}
      draftScope={draftScope}
      validateValues={(values) => validateCaseForm(values, t)}
      saveValues={saveCase}
      onSaved={(savedCaseId) => navigation.popTo("CaseDetail", { caseId: savedCaseId })}
    >
      <CaseFields />
    </RecordForm>
  );
}
