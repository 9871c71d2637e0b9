import FolderOpen from "lucide-react-native/icons/folder-open";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";

export function EmptyLibrary({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation("cases");
  return (
    <MessageState icon={FolderOpen} title={t("library.empty.title")} message={t("library.empty.message")}>
      <Button icon={Plus} label={t("library.newCase")} onPress={onCreate} />
    </MessageState>
  );
}
