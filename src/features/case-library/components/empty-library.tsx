import FlaskConical from "lucide-react-native/icons/flask-conical";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { useAppNavigation } from "../../../navigation/routes";
import { useAddSampleCase } from "../../sample-case/hooks/use-add-sample-case";

export function EmptyLibrary({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation(["cases", "sample"]);
  const navigation = useAppNavigation();
  const { addSampleCase, isAdding } = useAddSampleCase();
  return (
    <MessageState icon={FolderOpen} title={t("library.empty.title")} message={t("library.empty.message")}>
      <Button icon={Plus} label={t("library.newCase")} onPress={onCreate} />
      <Button
        variant="secondary"
        icon={FlaskConical}
        label={t("sample:add")}
        isBusy={isAdding}
        onPress={addSampleCase}
      />
      <Button
        variant="link"
        label={t("library.empty.restore")}
        onPress={() => navigation.navigate("Backup")}
      />
    </MessageState>
  );
}
