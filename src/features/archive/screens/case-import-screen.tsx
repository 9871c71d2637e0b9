import Calculator from "lucide-react-native/icons/calculator";
import FolderArchive from "lucide-react-native/icons/folder-archive";
import FolderOpen from "lucide-react-native/icons/folder-open";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { RowGroup } from "../../../components/row-group";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { ScrollBody } from "../../../components/scroll-body";
import { showToast } from "../../../components/toast";
import type { ScreenProps } from "../../../navigation/routes";
import { ExplanationRow } from "../components/explanation-row";
import { ImportResultBanners } from "../components/import-result-banners";
import { useArchiveImport } from "../hooks/use-archive-import";

export default function CaseImportScreen({ navigation }: ScreenProps<"CaseImport">): ReactElement {
  const { t } = useTranslation(["archive", "common"]);
  const { progress, result, startImport, cancelImport } = useArchiveImport();
  const onlyOutcome =
    result?.failure === null && result.outcomes.length === 1 ? result.outcomes[0] : undefined;

  useEffect(() => {
    if (onlyOutcome?.status !== "imported") return;
    showToast({ tone: "success", message: t("import.added", { count: 1 }) });
    navigation.replace("CaseDetail", { caseId: onlyOutcome.caseId });
  }, [onlyOutcome, navigation, t]);

  const mainAction =
    progress === null ? (
      <Button icon={FolderOpen} label={t("import.chooseFile")} onPress={startImport} />
    ) : (
      <Button variant="secondary" label={t("common:actions.cancel")} onPress={cancelImport} />
    );

  return (
    <Screen header={<ScreenHeader title={t("import.title")} />} mainAction={mainAction}>
      <ScrollBody>
        {progress !== null && <ProgressBar label={t("import.progress")} fraction={progress} />}
        {result && <ImportResultBanners result={result} />}
        <RowGroup>
          <ExplanationRow
            icon={FolderArchive}
            title={t("import.source.title")}
            text={t("import.source.text")}
          />
          <ExplanationRow
            icon={FolderPlus}
            title={t("import.newCase.title")}
            text={t("import.newCase.text")}
          />
          <ExplanationRow
            icon={Calculator}
            title={t("import.checked.title")}
            text={t("import.checked.text")}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
