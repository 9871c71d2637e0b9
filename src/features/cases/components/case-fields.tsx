import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { FormCard } from "../../../components/form/form-card";
import { FormChoiceField, FormTextField } from "../../../components/form/form-fields";
import { spacing } from "../../../theme/tokens";
import { CASE_SIDES, REGIONS, SEXES } from "../domain/case";

export function CaseFields(): ReactElement {
  const { t } = useTranslation(["cases", "common"]);
  const diagnosisRef = useRef<TextInput>(null);
  const ageRef = useRef<TextInput>(null);
  return (
    <>
      <FormCard>
        <FormTextField
          name="label"
          label={t("fields.label")}
          placeholder={t("editor.labelPlaceholder")}
          hint={t("editor.labelHint")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => diagnosisRef.current?.focus()}
        />
        <FormTextField
          name="diagnosis"
          ref={diagnosisRef}
          label={t("fields.diagnosis")}
          returnKeyType="done"
        />
        <FormChoiceField
          name="side"
          label={t("fields.side")}
          options={CASE_SIDES.map((value) => ({ value, label: t(`common:sides.${value}`) }))}
        />
        <FormChoiceField
          name="region"
          label={t("fields.region")}
          options={REGIONS.map((value) => ({ value, label: t(`regions.${value}`) }))}
        />
      </FormCard>
      <FormCard title={t("editor.patient")}>
        <View style={styles.row}>
          <FormTextField
            name="initials"
            label={t("fields.initials")}
            autoCapitalize="characters"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => ageRef.current?.focus()}
            style={styles.column}
          />
          <FormTextField
            name="age"
            ref={ageRef}
            label={t("fields.age")}
            suffix={t("editor.ageUnit")}
            inputMode="numeric"
            returnKeyType="done"
            style={styles.column}
          />
        </View>
        <FormChoiceField
          name="sex"
          label={t("fields.sex")}
          options={SEXES.map((value) => ({ value, label: t(`sexes.${value}`) }))}
        />
      </FormCard>
      <FormCard>
        <FormTextField
          name="notes"
          label={t("fields.notes")}
          placeholder={t("editor.notesPlaceholder")}
          multiline
        />
      </FormCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
});
