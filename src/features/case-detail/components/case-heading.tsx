import FlaskConical from "lucide-react-native/icons/flask-conical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { joinDetails } from "../../../core/i18n/join-details";
import { spacing } from "../../../theme/tokens";
import { StatusBadge } from "../../cases/components/status-badge";
import type { Case } from "../../cases/domain/case";

export function CaseHeading({ caseRecord }: { caseRecord: Case }): ReactElement {
  const { t } = useTranslation(["caseDetail", "cases", "common"]);
  const { label, status, initials, age, sex, side, region, diagnosis, isSample } = caseRecord;
  const details = joinDetails([
    initials,
    age === null ? null : t("age", { count: age }),
    sex === "unknown" ? null : t(`cases:sexes.${sex}`),
    side === "NA" ? null : t(`common:sides.${side}`),
    t(`cases:regions.${region}`),
  ]);
  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <AppText role="heading" variant="title">
          {label}
        </AppText>
        {diagnosis !== null && (
          <AppText variant="bodyStrong" color="textSecondary" numberOfLines={4}>
            {diagnosis}
          </AppText>
        )}
        <View style={styles.statusRow}>
          <AppText color="textSecondary" style={styles.details}>
            {details}
          </AppText>
          <StatusBadge status={status} />
        </View>
      </View>
      {isSample && <Banner tone="primary" icon={FlaskConical} message={t("sampleNotice")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  identity: { gap: spacing.xxs },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  details: { flexShrink: 1 },
});
