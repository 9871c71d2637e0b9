import CameraOff from "lucide-react-native/icons/camera-off";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { useServices } from "../../../core/services/services-context";
import { useCommand } from "../../../hooks/use-command";
import type { AccessProblem } from "../hooks/use-device-access";

export function AccessProblemState({ problem }: { problem: AccessProblem }): ReactElement {
  const { t } = useTranslation("images");
  return (
    <MessageState
      icon={problem === "photoLibrary" ? ImageOff : CameraOff}
      tone="warning"
      title={t(`access.${problem}.title`)}
      message={t(`access.${problem}.message`)}
    />
  );
}

/** Renders nothing on a platform whose settings the app cannot open. */
export function OpenSettingsButton({ onOpened }: { onOpened: () => void }): ReactElement | null {
  const { t } = useTranslation("images");
  const { openSettings } = useServices().permissions;
  const { runCommand } = useCommand(async () => {
    await openSettings?.();
    onOpened();
  });
  return openSettings && <Button label={t("access.openSettings")} onPress={runCommand} />;
}
