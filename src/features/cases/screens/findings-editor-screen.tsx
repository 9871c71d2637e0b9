import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormCard } from "../../../components/form/form-card";
import { FormDateField, FormTextField } from "../../../components/form/form-fields";
import { RecordForm } from "../../../components/form/record-form";
import { QueryStateScreen } from "../../../components/query-state";
import { findDraft } from "../../../core/drafts/draft-repository";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import type { ScreenProps } from "../../../navigation/routes";
import { getCase } from "../data/case-repository";
import { deleteFindings, getFindingsDraftScope, saveFindings } from "../data/findings-commands";
import { findFindings } from "../data/findings-repository";
import {
  buildFindingsFormValues,
  findingsFormSchema,
  parseFindingsForm,
  validateFindingsForm,
} from "../domain/findings-form";

export default function FindingsEditorScreen({ route }: ScreenProps<"FindingsEditor">): ReactElement {
  const { caseId } = route.params;
  const { t } = useTranslation(["common", "cases"]);
  const storage = useStorage();
  const draftScope = getFindingsDraftScope(caseId);
  const query = useDatabaseQuery(["findingsEditor", caseId], async (database) => ({
    caseRecord: await getCase(database, caseId),
    findings: await findFindings(database, caseId),
    draftValues: await findDraft(database, draftScope.id, findingsFormSchema),
  }));
  const title = t("cases:findings.title");
  const deletion = {
    title: t("cases:findings.deletion.title"),
    message: t("cases:findings.deletion.message"),
    confirmLabel: t("cases:findings.deletion.confirm"),
    deleteRecord: () => deleteFindings(storage, caseId),
  };

  if (query.data === undefined) return <QueryStateScreen query={query} title={title} />;
  const { caseRecord, findings, draftValues } = query.data;
  return (
    <RecordForm
      title={title}
      subtitle={caseRecord.label}
      saveLabel={t("cases:findings.save")}
      savedValues={buildFindingsFormValues(findings)}
      draftValues={draftValues}
      draftScope={draftScope}
      validateValues={(values) => validateFindingsForm(values, t)}
      saveValues={(values) => saveFindings(storage, parseFindingsForm(caseId, values))}
      deletion={findings === null ? undefined : deletion}
    >
      <FormCard>
        <FormDateField
          name="procedureDate"
          label={t("cases:findings.procedureDate")}
          hint={t("cases:findings.procedureDateHint")}
        />
        <FormTextField
          name="text"
          label={t("cases:findings.text")}
          placeholder={t("cases:findings.textPlaceholder")}
          numberOfLines={9}
          multiline
        />
        <FormTextField
          name="implants"
          label={t("cases:findings.implants")}
          placeholder={t("cases:findings.implantsPlaceholder")}
          multiline
        />
      </FormCard>
    </RecordForm>
  );
}
