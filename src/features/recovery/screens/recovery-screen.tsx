import AppWindow from "lucide-react-native/icons/app-window";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "../../../components/button";
import type { IconComponent } from "../../../components/icon";
import { MessageState } from "../../../components/message-state";
import { DialogOutlet } from "../../../components/modals/dialog-outlet";
import { Screen } from "../../../components/screen";
import type { Tone } from "../../../components/tone";
import { DamagedLibraryActions } from "../components/damaged-library-actions";
import { classifyStartupError, type StartupFailure } from "../domain/startup-failure";
import { useRestartApp } from "../hooks/restart-context";

const FAILURE_STYLES: Record<StartupFailure, { icon: IconComponent; tone: Tone }> = {
  damaged: { icon: DatabaseZap, tone: "danger" },
  newer: { icon: CircleArrowUp, tone: "primary" },
  locked: { icon: AppWindow, tone: "primary" },
  unavailable: { icon: HardDrive, tone: "warning" },
  storageFull: { icon: HardDrive, tone: "warning" },
  unknown: { icon: DatabaseZap, tone: "danger" },
};

/** Shown in place of the app when its storage cannot be opened. */
export function RecoveryScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation(["recovery", "common"]);
  const restartApp = useRestartApp();
  const failure = classifyStartupError(error);
  return (
    <Screen header={<SafeAreaView edges={["top"]} />}>
      <MessageState
        {...FAILURE_STYLES[failure]}
        title={t(`failures.${failure}.title`)}
        message={t(`failures.${failure}.message`)}
      >
        <Button label={t("common:actions.retry")} onPress={restartApp} />
        {failure === "damaged" && <DamagedLibraryActions />}
      </MessageState>
      <DialogOutlet />
    </Screen>
  );
}
