import HistoryIcon from "lucide-react-native/icons/history";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { QueryStateScreen } from "../../../components/query-state";
import { findDraft, type DraftScope } from "../../../core/drafts/draft-repository";
import type { Rect } from "../../../core/geometry/rect";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useDraftAutosave } from "../../../hooks/use-draft-autosave";
import { useExitGuard } from "../../../hooks/use-exit-guard";
import { useAppNavigation, type ScreenProps } from "../../../navigation/routes";
import { createHistory, getCommittedState } from "../../canvas/domain/history";
import { RedactionEditor } from "../components/redaction-editor";
import { updateImage } from "../data/image-commands";
import { getImage } from "../data/image-repository";
import { caseImageSchema, type CaseImage } from "../domain/case-image";
import type { RedactionState } from "../domain/redaction";

function getDraftScope(imageId: string): DraftScope {
  return { id: `redaction:${imageId}`, caseId: null, imageId };
}

function StoredImageRedaction({
  image,
  draftRedactions,
}: {
  image: CaseImage;
  draftRedactions: Rect[] | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storage = useStorage();
  const [isDraftRestored] = useState(draftRedactions !== null);
  const [history, setHistory] = useState(() =>
    createHistory<RedactionState>({ redactions: draftRedactions ?? image.redactions, selection: null }),
  );
  // The screen still takes taps while it slides out.
  const [isSaved, setIsSaved] = useState(false);

  const { redactions } = getCommittedState(history);
  const hasUnsavedWork = JSON.stringify(redactions) !== JSON.stringify(image.redactions);
  const draftScope = getDraftScope(image.id);
  const { discardDraft, commitDraft } = useDraftAutosave(draftScope, hasUnsavedWork ? redactions : null);
  const { allowExit } = useExitGuard(hasUnsavedWork, discardDraft);

  const saveCommand = useCommand(async () => {
    if (hasUnsavedWork)
      await commitDraft(() => updateImage(storage, image.id, { redactions }, draftScope.id));
    setIsSaved(true);
    allowExit();
    navigation.goBack();
  });

  return (
    <RedactionEditor
      image={image}
      history={history}
      setHistory={setHistory}
      notice={
        isDraftRestored && <Banner tone="primary" icon={HistoryIcon} message={t("form.draftRestored")} />
      }
      mainAction={
        <Button
          label={t("actions.save")}
          isBusy={saveCommand.isRunning || isSaved}
          onPress={saveCommand.runCommand}
        />
      }
    />
  );
}

export default function RedactionScreen({ route }: ScreenProps<"Redaction">): ReactElement {
  const { imageId } = route.params;
  const { t } = useTranslation("images");
  const query = useDatabaseQuery(["redaction", imageId], async (database) => ({
    image: await getImage(database, imageId),
    draftRedactions: await findDraft(database, getDraftScope(imageId).id, caseImageSchema.shape.redactions),
  }));
  if (query.data === undefined) return <QueryStateScreen query={query} title={t("redaction.title")} />;
  return <StoredImageRedaction {...query.data} />;
}
