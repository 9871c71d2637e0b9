import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { FieldFrame } from "../../../components/field-frame";
import { FieldAnchor } from "../../../components/form/field-anchor";
import { FormTextField } from "../../../components/form/form-fields";
import { useFormField } from "../../../components/form/use-form-field";
import { SegmentedControl } from "../../../components/segmented-control";
import { sizes, spacing } from "../../../theme/tokens";
import { formatValue, type ValueContext } from "../../measurement/domain/format-value";
import { getValueDefinition } from "../../measurement/domain/tool-registry";
import { parseReferenceValue, type ReferenceField, type Sign } from "../domain/reference-form";
import { formatDifference } from "../domain/score-attempt";

interface ReferenceValueCardProps {
  field: ReferenceField;
  context: ValueContext;
}

function SignField({ field }: { field: ReferenceField }): ReactElement | null {
  const { t } = useTranslation("comparison");
  const { ownValue, signName, negativeLabel, positiveLabel } = field;
  const { value, error, onChange } = useFormField<Sign>(signName);
  if (negativeLabel === null) return null;
  const defaultSign = positiveLabel === null ? "positive" : null;
  return (
    <FieldAnchor name={signName} style={styles.signField}>
      <SegmentedControl<Sign>
        label={t("reference.direction", { name: ownValue.name })}
        options={[
          { value: "negative", label: negativeLabel },
          { value: "positive", label: positiveLabel ?? t("reference.positive") },
        ]}
        value={value || defaultSign}
        onChange={onChange}
      />
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </FieldAnchor>
  );
}

/** Repeats the typed value as it is rounded and signed, since the difference is computed from that. */
function DifferenceRow({ field, context }: ReferenceValueCardProps): ReactElement | null {
  const { t } = useTranslation("comparison");
  const text = useFormField<string>(field.magnitudeName).value;
  const sign = useFormField<Sign>(field.signName).value;
  const referenceValue = parseReferenceValue(field, text, sign);
  if (referenceValue === null) return null;
  const { key, unit } = getValueDefinition(field.ownValue.key);
  return (
    <View accessible aria-live="polite" style={styles.differenceRow}>
      <AppText variant="caption" color="textSecondary" style={styles.column}>
        {t("reference.difference", { value: formatValue(key, referenceValue, context).text })}
      </AppText>
      <AppText variant="valueSmall" color="primary">
        {formatDifference({ key, unit, value: field.ownValue.roundedValue, referenceValue }, context)}
      </AppText>
    </View>
  );
}

export function ReferenceValueCard({ field, context }: ReferenceValueCardProps): ReactElement {
  const { t } = useTranslation("comparison");
  const { name, fullName, text, unitSuffix } = field.ownValue;
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="section">
        {fullName}
      </AppText>
      <View style={styles.valueRow}>
        <FieldFrame label={t("reference.own")} style={styles.column}>
          <View style={styles.ownValue}>
            <AppText variant="valueSmall">{text}</AppText>
          </View>
        </FieldFrame>
        <FormTextField
          name={field.magnitudeName}
          label={t("reference.supervisor")}
          aria-label={t("reference.fieldLabel", { name })}
          inputMode="decimal"
          suffix={unitSuffix.trim()}
          style={styles.column}
        />
      </View>
      <SignField field={field} />
      <DifferenceRow field={field} context={context} />
    </Card>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: "row", gap: spacing.sm },
  column: { flex: 1 },
  ownValue: { minHeight: sizes.field, justifyContent: "center" },
  signField: { gap: spacing.xs },
  differenceRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
