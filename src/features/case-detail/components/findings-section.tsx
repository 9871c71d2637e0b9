import ClipboardPen from "lucide-react-native/icons/clipboard-pen";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Section } from "../../../components/section";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import type { CaseContents } from "../../report/domain/case-contents";
import { EmptySection } from "./empty-section";
import { PREVIEW_LINE_COUNT, RecordCard } from "./record-card";

function LabeledText({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <AppText variant="captionStrong" color="textMuted">
        {label}
      </AppText>
      <AppText numberOfLines={PREVIEW_LINE_COUNT}>{text}</AppText>
    </View>
  );
}

export function FindingsSection({ contents }: { contents: CaseContents }): ReactElement {
  const { t } = useTranslation(["caseDetail", "cases"]);
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { caseRecord, findings } = contents;
  const openEditor = (): void => navigation.navigate("FindingsEditor", { caseId: caseRecord.id });
  const action =
    findings === null
      ? { icon: Plus, label: t("findings.add") }
      : { icon: Pencil, label: t("findings.edit") };
  return (
    <Section
      title={t("cases:findings.title")}
      action={<Button variant="link" {...action} onPress={openEditor} />}
    >
      {findings === null ? (
        <EmptySection icon={ClipboardPen} message={t("findings.empty")} onPress={openEditor} />
      ) : (
        <RecordCard onPress={openEditor}>
          <LabeledText
            label={t("cases:findings.procedureDate")}
            text={findings.procedureDate && formatDate(findings.procedureDate)}
          />
          <LabeledText label={t("cases:findings.text")} text={findings.text} />
          <LabeledText label={t("cases:findings.implants")} text={findings.implants} />
        </RecordCard>
      )}
    </Section>
  );
}
