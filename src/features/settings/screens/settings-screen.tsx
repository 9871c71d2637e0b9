import DatabaseBackup from "lucide-react-native/icons/database-backup";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import FolderInput from "lucide-react-native/icons/folder-input";
import Info from "lucide-react-native/icons/info";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { ListRow } from "../../../components/list-row";
import { RowGroup } from "../../../components/row-group";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { ScrollBody } from "../../../components/scroll-body";
import { Section } from "../../../components/section";
import { SwitchRow } from "../../../components/switch-row";
import { convertToCalendarDate } from "../../../core/i18n/calendar-date";
import { useFormatter, usePreferences } from "../../../core/preferences/preferences-provider";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { useAddSampleCase } from "../../sample-case/hooks/use-add-sample-case";
import { DeleteAllRow } from "../components/delete-all-row";
import { LanguageRow } from "../components/language-row";
import { PrecisionRow } from "../components/precision-row";
import { useUpdatePreferences } from "../hooks/use-update-preferences";

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation(["settings", "cases", "sample"]);
  const { formatDate } = useFormatter();
  const { stylusOnly, lastBackupAt } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { addSampleCase, isAdding } = useAddSampleCase();
  const backupDescription =
    lastBackupAt === null
      ? t("backup.never")
      : t("backup.last", { date: formatDate(convertToCalendarDate(new Date(lastBackupAt))) });

  return (
    <Screen header={<ScreenHeader title={t("cases:library.settings")} />}>
      <ScrollBody>
        <View style={styles.sections}>
          <Section title={t("sections.measuring")}>
            <RowGroup>
              <PrecisionRow />
              <SwitchRow
                icon={PenLine}
                title={t("stylus.title")}
                description={t("stylus.description")}
                isOn={stylusOnly}
                onChange={(isOn) => updatePreferences({ stylusOnly: isOn })}
              />
            </RowGroup>
          </Section>
          <Section title={t("sections.library")}>
            <RowGroup>
              <ListRow
                icon={DatabaseBackup}
                title={t("backup.title")}
                description={backupDescription}
                onPress={() => navigation.navigate("Backup")}
              />
              <ListRow
                icon={FolderInput}
                title={t("cases:library.importCase")}
                description={t("importDescription")}
                onPress={() => navigation.navigate("CaseImport")}
              />
            </RowGroup>
            <AppText variant="caption" color="textMuted">
              {t("backup.note")}
            </AppText>
          </Section>
          <Section title={t("sections.general")}>
            <RowGroup>
              <LanguageRow />
              <ListRow
                icon={FlaskConical}
                title={t("sample:add")}
                description={t("sampleDescription")}
                isDisabled={isAdding}
                onPress={addSampleCase}
              />
              <ListRow
                icon={Info}
                title={t("about.title")}
                description={t("about.description")}
                onPress={() => navigation.navigate("About")}
              />
            </RowGroup>
          </Section>
        </View>
        <RowGroup>
          <DeleteAllRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

// A section's title row brings its own space above it.
const styles = StyleSheet.create({ sections: { gap: spacing.sm, marginTop: -spacing.sm } });
