import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/chip";
import { DateInput } from "../../../components/date-input";
import { FieldAnchor } from "../../../components/form/field-anchor";
import { FormTextField } from "../../../components/form/form-fields";
import { useFormField } from "../../../components/form/use-form-field";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { suggestIntervalLabel } from "../domain/follow-up-interval";

/** The interval label follows the date until the user types a label of their own. */
export function DateAndIntervalFields({ procedureDate }: { procedureDate: string | null }): ReactElement {
  const { t } = useTranslation(["common", "followUps"]);
  const { formatDate } = useFormatter();
  const date = useFormField<string | null>("date");
  const interval = useFormField<string>("intervalLabel");
  const suggestion = suggestIntervalLabel(procedureDate, date.value, t);

  function changeDate(nextDate: string | null): void {
    date.onChange(nextDate);
    if (interval.value === suggestion) interval.onChange(suggestIntervalLabel(procedureDate, nextDate, t));
  }

  function getDateHint(): string {
    if (procedureDate === null) return t("followUps:editor.noProcedureDate");
    const isBeforeProcedure = date.value !== null && date.value < procedureDate;
    const key = isBeforeProcedure ? "beforeProcedure" : "procedureDate";
    return t(`followUps:editor.${key}`, { date: formatDate(procedureDate) });
  }

  return (
    <>
      <FieldAnchor name="date">
        <DateInput
          label={t("followUps:fields.date")}
          isRequired
          value={date.value}
          error={date.error}
          hint={getDateHint()}
          onChange={changeDate}
        />
      </FieldAnchor>
      <FormTextField
        name="intervalLabel"
        label={t("followUps:fields.interval")}
        placeholder={t("followUps:editor.intervalPlaceholder")}
        returnKeyType="done"
      />
      {suggestion !== "" && suggestion !== interval.value && (
        <View style={styles.suggestion}>
          <Chip
            label={t("followUps:editor.useSuggestion", { suggestion })}
            isSelected={false}
            onPress={() => interval.onChange(suggestion)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ suggestion: { alignItems: "flex-start" } });
