import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { QueryStateScreen } from "../../../components/query-state";
import { showToast } from "../../../components/toast";
import type { PickedFile } from "../../../core/services/image-services";
import { useServices } from "../../../core/services/services-context";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useExitGuard } from "../../../hooks/use-exit-guard";
import { useAppNavigation, type ScreenProps } from "../../../navigation/routes";
import { recordEdit } from "../../canvas/domain/history";
import { getCase } from "../../cases/data/case-repository";
import type { Case } from "../../cases/domain/case";
import { LoadingProgress } from "../components/import-states";
import { ImportLayout } from "../components/import-layout";
import { DropTarget } from "../components/drop-target";
import { RedactionStep } from "../components/redaction-step";
import { ReviewStep } from "../components/review-step";
import { SourceStep } from "../components/source-step";
import { StageControl } from "../components/stage-control";
import { savePendingImages } from "../data/save-pending-images";
import { getInitialStage, validateImageDetails } from "../domain/image-details";
import { useImportSession } from "../hooks/use-import-session";

function ImageImport({
  caseRecord,
  requestedStage,
}: {
  caseRecord: Case;
  requestedStage?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storage = useStorage();
  const { imageEditor } = useServices();
  const session = useImportSession();
  const [stage, setStage] = useState(getInitialStage(requestedStage, caseRecord.status));
  // Without an image to review, the source step is shown.
  const [step, setStep] = useState<"source" | "review" | "redaction">("review");
  // The screen still takes taps while it slides out.
  const [isSaved, setIsSaved] = useState(false);

  const { pendingImages, progress } = session;
  const pendingImage = pendingImages.find(({ key }) => key === session.selectedKey) ?? pendingImages[0];
  // In the other steps, going back returns to the review.
  const { allowExit } = useExitGuard(pendingImage !== undefined && step === "review");

  const saveCommand = useCommand(async () => {
    for (const image of pendingImages) {
      const message = Object.values(validateImageDetails(image, t)).find(Boolean);
      if (message === undefined) continue;
      session.selectImage(image.key);
      return showToast({ tone: "danger", message });
    }
    await savePendingImages(storage, imageEditor, pendingImages, { caseId: caseRecord.id, stage });
    setIsSaved(true);
    allowExit();
    if (navigation.isFocused()) navigation.goBack();
  });
  const isSaving = saveCommand.isRunning || isSaved;

  function addFiles(files: PickedFile[]): void {
    setStep("review");
    void session.addFiles(files);
  }

  function renderStep(): ReactElement {
    if (progress !== null) {
      const cancelButton = (
        <Button variant="secondary" label={t("actions.cancel")} onPress={session.cancelLoading} />
      );
      return (
        <ImportLayout subtitle={caseRecord.label} controls={cancelButton}>
          <LoadingProgress {...progress} />
        </ImportLayout>
      );
    }
    const stageControl = <StageControl stage={stage} imageCount={pendingImages.length} onChange={setStage} />;
    if (pendingImage === undefined || step === "source") {
      return (
        <SourceStep
          subtitle={caseRecord.label}
          stageControl={stageControl}
          refusals={pendingImage ? [] : session.refusals}
          onFiles={addFiles}
          onBack={pendingImage && (() => setStep("review"))}
        />
      );
    }
    if (step === "redaction") {
      const { key, history } = pendingImage;
      return (
        <RedactionStep
          image={history.present}
          onDone={(image) => {
            session.updateImage(key, { history: recordEdit(history, image) });
            setStep("review");
          }}
        />
      );
    }
    return (
      <ReviewStep
        session={session}
        pendingImage={pendingImage}
        stageControl={stageControl}
        isSaving={isSaving}
        onAddMore={() => setStep("source")}
        onHideArea={() => setStep("redaction")}
        onSave={saveCommand.runCommand}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {!isSaving && step !== "redaction" && <DropTarget onFiles={addFiles} />}
    </>
  );
}

export default function ImageImportScreen({ route }: ScreenProps<"ImageImport">): ReactElement {
  const { caseId, stage } = route.params;
  const { t } = useTranslation("images");
  const query = useDatabaseQuery(["imageImport", caseId], (database) => getCase(database, caseId));
  if (query.data === undefined) return <QueryStateScreen query={query} title={t("import.title")} />;
  return <ImageImport caseRecord={query.data} requestedStage={stage} />;
}
