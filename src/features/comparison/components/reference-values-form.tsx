import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { RecordForm } from "../../../components/form/record-form";
import { useStorage } from "../../../core/storage/storage-context";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { useValueContext } from "../../measurement/hooks/use-value-context";
import type { ReferenceEditorSource } from "../data/load-reference-editor";
import { saveReferenceValues } from "../data/save-reference-values";
import {
  buildReferenceFormValues,
  listReferenceFields,
  parseReferenceForm,
  validateReferenceForm,
} from "../domain/reference-form";
import { ReferenceValueCard } from "./reference-value-card";

export function ReferenceValuesForm({ source }: { source: ReferenceEditorSource }): ReactElement {
  const { measurement, image, age, draftScope, draftValues } = source;
  const { t, i18n } = useTranslation("comparison");
  const storage = useStorage();
  const context = useValueContext({ image, age, measurements: [measurement] });
  const fields = listReferenceFields(measurement, context);
  const deletion = {
    title: t("reference.clearing.title"),
    message: t("reference.clearing.message"),
    confirmLabel: t("reference.clearing.confirm"),
    deleteRecord: () => saveReferenceValues(storage, measurement.id, null, draftScope.id),
  };
  return (
    <RecordForm
      title={t("reference.title")}
      subtitle={getMeasurementTitle(measurement, i18n)}
      saveLabel={t("reference.save")}
      savedValues={buildReferenceFormValues(fields, measurement.referenceValues, context)}
      draftValues={draftValues}
      draftScope={draftScope}
      validateValues={(values) => validateReferenceForm(fields, values, context)}
      saveValues={(values) =>
        saveReferenceValues(storage, measurement.id, parseReferenceForm(fields, values), draftScope.id)
      }
      deletion={measurement.referenceValues === null ? undefined : deletion}
    >
      <AppText color="textSecondary">{t("reference.introduction")}</AppText>
      {fields.some(({ ownValue }) => ownValue.isUncalibrated) && (
        <Banner tone="warning" message={t("reference.uncalibrated")} />
      )}
      {fields.map((field) => (
        <ReferenceValueCard key={field.magnitudeName} field={field} context={context} />
      ))}
    </RecordForm>
  );
}
