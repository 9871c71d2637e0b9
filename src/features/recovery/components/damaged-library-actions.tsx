import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { showToast } from "../../../components/toast";
import { useServices } from "../../../core/services/services-context";
import { useCommand } from "../../../hooks/use-command";
import { eraseLibrary, saveImageFiles } from "../data/recovery-commands";
import { useRestartApp } from "../hooks/restart-context";

interface DamagedLibraryActionsProps {
  /** Runs once the user has confirmed the erasure. It must close the database, if that is open. */
  prepareErasure?: () => Promise<void>;
}

export function DamagedLibraryActions({ prepareErasure }: DamagedLibraryActionsProps): ReactElement {
  const { t } = useTranslation("recovery");
  const services = useServices();
  const restartApp = useRestartApp();

  const saveCommand = useCommand(async () => {
    const result = await saveImageFiles(services);
    if (result !== "cancelled") showToast({ tone: "success", message: t(`saveImages.${result}`) });
  });

  const eraseCommand = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("erase.title"),
      message: t("erase.message"),
      confirmLabel: t("erase.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await prepareErasure?.();
    await eraseLibrary(services).finally(restartApp);
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t("saveImages.action")}
        isBusy={saveCommand.isRunning}
        onPress={saveCommand.runCommand}
      />
      <Button
        variant="link"
        label={t("erase.action")}
        isDisabled={saveCommand.isRunning}
        onPress={eraseCommand.runCommand}
      />
    </>
  );
}
