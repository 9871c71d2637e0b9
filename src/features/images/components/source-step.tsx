import { usePreventRemove } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { LoadingState } from "../../../components/loading-state";
import type { ImageSource, PickedFile } from "../../../core/services/image-services";
import { useServices } from "../../../core/services/services-context";
import { useCommand } from "../../../hooks/use-command";
import { useDeviceAccess } from "../hooks/use-device-access";
import type { Refusal } from "../store/import-session";
import { AccessProblemState, OpenSettingsButton } from "./access-problem";
import { CameraGuidance, ImportIntroduction } from "./import-states";
import { ImportLayout } from "./import-layout";
import { RefusalState } from "./refusal-messages";
import { SourceButtons } from "./source-buttons";

interface SourceStepProps {
  subtitle: string;
  stageControl: ReactNode;
  refusals: readonly Refusal[];
  onFiles: (files: PickedFile[]) => void;
  /** Replaces leaving the screen while other images are under review. */
  onBack?: () => void;
}

export function SourceStep({
  subtitle,
  stageControl,
  refusals,
  onFiles,
  onBack,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation("images");
  const { imagePicker, permissions } = useServices();
  const { accessProblem, clearAccessProblem, runWithAccess } = useDeviceAccess();
  const [isGuidanceShown, setIsGuidanceShown] = useState(false);
  const { runCommand, isRunning } = useCommand(runWithAccess);

  usePreventRemove(isGuidanceShown || onBack !== undefined, () =>
    isGuidanceShown ? setIsGuidanceShown(false) : onBack?.(),
  );

  async function showGuidance(): Promise<void> {
    await permissions.requestCameraAccess();
    setIsGuidanceShown(true);
  }

  async function pickImages(source: ImageSource): Promise<void> {
    const files = await imagePicker.pickImages(source).finally(() => setIsGuidanceShown(false));
    if (files.length > 0) onFiles(files);
  }

  if (isGuidanceShown) {
    const cameraButton = (
      <Button
        icon={Camera}
        label={t("guidance.openCamera")}
        isBusy={isRunning}
        onPress={() => runCommand(() => pickImages("camera"))}
      />
    );
    return (
      <ImportLayout subtitle={subtitle} controls={cameraButton}>
        <CameraGuidance />
      </ImportLayout>
    );
  }

  function renderContent(): ReactElement {
    if (isRunning) return <LoadingState />;
    if (accessProblem !== null) return <AccessProblemState problem={accessProblem} />;
    return refusals.length > 0 ? <RefusalState refusals={refusals} /> : <ImportIntroduction />;
  }

  // On a small phone a message needs the height of the stage control, which the review shows again.
  const hasMessage = accessProblem !== null || refusals.length > 0;
  const isPermissionDenied = accessProblem !== null && accessProblem !== "noCamera";
  const controls = (
    <>
      {!hasMessage && stageControl}
      {isPermissionDenied && <OpenSettingsButton onOpened={clearAccessProblem} />}
      <SourceButtons
        isDisabled={isRunning}
        onChoose={(source) => runCommand(source === "camera" ? showGuidance : () => pickImages(source))}
      />
    </>
  );
  return (
    <ImportLayout subtitle={subtitle} controls={controls}>
      {renderContent()}
    </ImportLayout>
  );
}
