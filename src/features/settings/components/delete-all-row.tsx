import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ListRow } from "../../../components/list-row";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { TextField } from "../../../components/text-field";
import { showToast } from "../../../components/toast";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useAppNavigation } from "../../../navigation/routes";
import { normalizeSearchText } from "../../cases/domain/search-text";
import { deleteAllData } from "../data/delete-all-data";

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation("settings");
  const storage = useStorage();
  const navigation = useAppNavigation();
  const [phase, setPhase] = useState<"idle" | "confirming" | "deleted">("idle");
  const [typedText, setTypedText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const word = t("deleteAll.word");
  const isConfirmed = normalizeSearchText(typedText) === normalizeSearchText(word);

  const deleteCommand = useCommand(async () => {
    await deleteAllData(storage);
    setPhase("deleted");
  }, setErrorMessage);

  function openSheet(): void {
    setTypedText("");
    setErrorMessage(null);
    setPhase("confirming");
  }

  function closeSheet(): void {
    if (!deleteCommand.isRunning) setPhase("idle");
  }

  function handleSheetClosed(): void {
    if (phase !== "deleted") return;
    navigation.popTo("CaseLibrary");
    showToast({ tone: "success", message: t("deleteAll.done") });
  }

  return (
    <>
      <ListRow icon={Trash} title={t("deleteAll.title")} isDestructive onPress={openSheet} />
      <BottomSheet
        title={t("deleteAll.title")}
        isOpen={phase === "confirming"}
        onClose={closeSheet}
        onClosed={handleSheetClosed}
        footer={
          <Button
            variant="danger"
            label={t("deleteAll.confirm")}
            isDisabled={!isConfirmed}
            isBusy={deleteCommand.isRunning}
            onPress={deleteCommand.runCommand}
          />
        }
      >
        <AppText color="textSecondary">{t("deleteAll.message")}</AppText>
        <TextField
          label={t("deleteAll.prompt", { word })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          returnKeyType="done"
        />
        {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      </BottomSheet>
    </>
  );
}
