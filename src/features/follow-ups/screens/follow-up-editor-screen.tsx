import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormCard } from "../../../components/form/form-card";
import { FormTextField } from "../../../components/form/form-fields";
import { RecordForm } from "../../../components/form/record-form";
import { QueryStateScreen } from "../../../components/query-state";
import { findDraft } from "../../../core/drafts/draft-repository";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import { useToday } from "../../../hooks/use-today";
import type { ScreenProps } from "../../../navigation/routes";
import { getCase } from "../../cases/data/case-repository";
import { findFindings } from "../../cases/data/findings-repository";
import { listCaseImages } from "../../images/data/image-repository";
import { DateAndIntervalFields } from "../components/date-and-interval-fields";
import { ImagesField } from "../components/images-field";
import { ScoreField } from "../components/score-field";
import { deleteFollowUp, getFollowUpDraftScope, saveFollowUp } from "../data/follow-up-commands";
import { getFollowUp } from "../data/follow-up-repository";
import { MAX_PAIN, MAX_ROM_DEG } from "../domain/follow-up";
import {
  buildFollowUpFormValues,
  followUpFormSchema,
  parseFollowUpForm,
  validateFollowUpForm,
} from "../domain/follow-up-form";
import { suggestIntervalLabel } from "../domain/follow-up-interval";

export default function FollowUpEditorScreen({ route }: ScreenProps<"FollowUpEditor">): ReactElement {
  const { caseId, followUpId } = route.params;
  const { t } = useTranslation(["common", "followUps"]);
  const storage = useStorage();
  const today = useToday();
  const draftScope = getFollowUpDraftScope(route.params);
  const query = useDatabaseQuery(["followUpEditor", caseId, followUpId], async (database) => ({
    caseRecord: await getCase(database, caseId),
    followUp: followUpId === undefined ? undefined : await getFollowUp(database, caseId, followUpId),
    procedureDate: (await findFindings(database, caseId))?.procedureDate ?? null,
    images: await listCaseImages(database, caseId),
    draftValues: await findDraft(database, draftScope.id, followUpFormSchema),
  }));
  const title = t(followUpId === undefined ? "followUps:editor.newTitle" : "followUps:editor.editTitle");

  if (query.data === undefined) return <QueryStateScreen query={query} title={title} />;
  const { caseRecord, followUp, procedureDate, images, draftValues } = query.data;
  const defaultValues = { date: today, intervalLabel: suggestIntervalLabel(procedureDate, today, t) };
  const deletion = followUp && {
    title: t("followUps:deletion.title"),
    message: t("followUps:deletion.message"),
    confirmLabel: t("followUps:deletion.confirm"),
    deleteRecord: () => deleteFollowUp(storage, followUp),
  };

  return (
    <RecordForm
      title={title}
      subtitle={caseRecord.label}
      saveLabel={t("followUps:editor.save")}
      savedValues={buildFollowUpFormValues(followUp ?? defaultValues)}
      draftValues={draftValues}
      draftScope={draftScope}
      validateValues={(values) => validateFollowUpForm(values, t)}
      saveValues={(values) => saveFollowUp(storage, route.params, parseFollowUpForm(values))}
      deletion={deletion}
    >
      <FormCard>
        <DateAndIntervalFields procedureDate={procedureDate} />
      </FormCard>
      <FormCard>
        <ScoreField
          name="romDeg"
          label={t("followUps:fields.rom")}
          max={MAX_ROM_DEG}
          sliderStep={5}
          startValue={MAX_ROM_DEG / 2}
          formatValue={(value) => t("followUps:romValue", { value })}
        />
        <ScoreField
          name="pain"
          label={t("followUps:fields.pain")}
          max={MAX_PAIN}
          sliderStep={1}
          startValue={0}
          formatValue={(value) => t("followUps:painValue", { value, max: MAX_PAIN })}
        />
        <FormTextField
          name="outcome"
          label={t("followUps:fields.outcome")}
          placeholder={t("followUps:editor.outcomePlaceholder")}
          multiline
        />
      </FormCard>
      <FormCard title={t("followUps:fields.images")}>
        <ImagesField caseId={caseId} images={images} />
      </FormCard>
    </RecordForm>
  );
}
