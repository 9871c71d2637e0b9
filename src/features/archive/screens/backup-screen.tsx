import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import FolderArchive from "lucide-react-native/icons/folder-archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { QueryStateScreen } from "../../../components/query-state";
import { RowGroup } from "../../../components/row-group";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { ScrollBody } from "../../../components/scroll-body";
import { convertToCalendarDate } from "../../../core/i18n/calendar-date";
import { useFormatter, usePreferences } from "../../../core/preferences/preferences-provider";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { countCases } from "../../cases/data/case-repository";
import { BackupResultBanners } from "../components/backup-result-banners";
import { ExplanationRow } from "../components/explanation-row";
import { ImportResultBanners } from "../components/import-result-banners";
import { useArchiveImport } from "../hooks/use-archive-import";
import { useBackup } from "../hooks/use-backup";

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation(["archive", "settings", "common"]);
  const { lastBackupAt } = usePreferences();
  const { formatDate } = useFormatter();
  const countQuery = useDatabaseQuery(["caseCount"], countCases);
  const backup = useBackup();
  const restore = useArchiveImport();
  if (countQuery.data === undefined) return <QueryStateScreen query={countQuery} title={t("backup.title")} />;

  const isRunning = backup.progress !== null || restore.progress !== null;
  const lastBackupText =
    lastBackupAt === null
      ? t("settings:backup.never")
      : t("settings:backup.last", { date: formatDate(convertToCalendarDate(new Date(lastBackupAt))) });
  const mainAction = isRunning ? (
    <Button
      variant="secondary"
      label={t("common:actions.cancel")}
      onPress={backup.progress === null ? restore.cancelImport : backup.cancelBackup}
    />
  ) : (
    <Button label={t("backup.action")} isDisabled={countQuery.data === 0} onPress={backup.startBackup} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("backup.title")} />}
      secondaryAction={
        !isRunning && <Button variant="secondary" label={t("restore.action")} onPress={restore.startImport} />
      }
      mainAction={mainAction}
    >
      <ScrollBody>
        {backup.progress !== null && <ProgressBar label={t("backup.progress")} fraction={backup.progress} />}
        {restore.progress !== null && (
          <ProgressBar label={t("restore.progress")} fraction={restore.progress} />
        )}
        {!isRunning && restore.result && <ImportResultBanners result={restore.result} />}
        {!isRunning && backup.result && <BackupResultBanners result={backup.result} />}
        <Banner tone="warning" message={t("backup.notAnonymized")} />
        <RowGroup>
          <ExplanationRow icon={CalendarClock} title={lastBackupText} text={t("backup.reason")} />
          <ExplanationRow
            icon={FolderArchive}
            title={t("backup.caseCount", { count: countQuery.data })}
            text={t("backup.content")}
          />
          <ExplanationRow icon={ArchiveRestore} title={t("restore.title")} text={t("restore.text")} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
