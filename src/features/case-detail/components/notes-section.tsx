import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Section } from "../../../components/section";
import { useAppNavigation } from "../../../navigation/routes";
import type { Case } from "../../cases/domain/case";
import { PREVIEW_LINE_COUNT, RecordCard } from "./record-card";

export function NotesSection({ caseRecord }: { caseRecord: Case }): ReactElement | null {
  const { t } = useTranslation("cases");
  const navigation = useAppNavigation();
  if (caseRecord.notes === null) return null;
  return (
    <Section title={t("fields.notes")}>
      <RecordCard onPress={() => navigation.navigate("CaseEditor", { caseId: caseRecord.id })}>
        <AppText numberOfLines={PREVIEW_LINE_COUNT}>{caseRecord.notes}</AppText>
      </RecordCard>
    </Section>
  );
}
