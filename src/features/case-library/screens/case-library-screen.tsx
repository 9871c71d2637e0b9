import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MessageState } from "../../../components/message-state";
import { Screen } from "../../../components/screen";

export default function CaseLibraryScreen(): ReactElement {
  const { t } = useTranslation("cases");
  return (
    <Screen header={null}>
      <MessageState icon={FolderOpen} title={t("library.empty.title")} message={t("library.empty.message")} />
    </Screen>
  );
}
