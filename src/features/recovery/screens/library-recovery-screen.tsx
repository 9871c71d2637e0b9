import FolderArchive from "lucide-react-native/icons/folder-archive";
import Images from "lucide-react-native/icons/images";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { RowGroup } from "../../../components/row-group";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { ScrollBody } from "../../../components/scroll-body";
import { useStorage } from "../../../core/storage/storage-context";
import type { ScreenProps } from "../../../navigation/routes";
import { BackupResultBanners } from "../../archive/components/backup-result-banners";
import { ExplanationRow } from "../../archive/components/explanation-row";
import { useBackup } from "../../archive/hooks/use-backup";
import { DamagedLibraryActions } from "../components/damaged-library-actions";

const STEPS = [
  { key: "backup", icon: FolderArchive },
  { key: "images", icon: Images },
  { key: "restore", icon: RotateCcw },
] as const;

/** Replaces a database that opens, but in which a later query or command has met damage. */
export default function LibraryRecoveryScreen({ navigation }: ScreenProps<"LibraryRecovery">): ReactElement {
  const { t } = useTranslation(["recovery", "archive", "common"]);
  const { database } = useStorage();
  const { progress, result, startBackup, cancelBackup } = useBackup();

  async function prepareErasure(): Promise<void> {
    // The desktop app restarts at its current address.
    navigation.push("CaseLibrary");
    await database.closeConnection();
  }

  const mainAction =
    progress === null ? (
      <Button label={t("options.backUp")} onPress={startBackup} />
    ) : (
      <Button variant="secondary" label={t("common:actions.cancel")} onPress={cancelBackup} />
    );

  return (
    <Screen header={<ScreenHeader title={t("options.title")} />} mainAction={mainAction}>
      <ScrollBody>
        {progress !== null && <ProgressBar label={t("archive:backup.progress")} fraction={progress} />}
        {result && <BackupResultBanners result={result} />}
        <Banner tone="warning" message={t("archive:backup.notAnonymized")} />
        <RowGroup>
          {STEPS.map(({ key, icon }) => (
            <ExplanationRow
              key={key}
              icon={icon}
              title={t(`options.${key}.title`)}
              text={t(`options.${key}.text`)}
            />
          ))}
        </RowGroup>
        {progress === null && <DamagedLibraryActions prepareErasure={prepareErasure} />}
      </ScrollBody>
    </Screen>
  );
}
