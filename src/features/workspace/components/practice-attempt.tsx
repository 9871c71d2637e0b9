import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { useAppNavigation } from "../../../navigation/routes";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { findHeadDraft } from "../domain/draft-edits";
import { useDraftContent } from "../hooks/use-draft-content";
import { useDraftEditor } from "../hooks/use-draft-editor";
import { useHistoryControls } from "../hooks/use-history-controls";
import { useSaveDrafts } from "../hooks/use-save-drafts";
import { useDrafts } from "../hooks/use-workspace";
import { HeadModeButton } from "./head-mode-button";
import { MeasurementCanvas } from "./measurement-canvas";

/** Places one draft on the image alone: no stored point, value, annotation or plan is drawn. */
export function PracticeAttempt({ onSaved }: { onSaved: (attemptId: string) => void }): ReactElement {
  const { t, i18n } = useTranslation(["workspace", "common"]);
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  const draftContent = useDraftContent();
  const history = useHistoryControls();
  const { removeSelectedPoint } = useDraftEditor();
  const { canSave, isSaving, saveDrafts } = useSaveDrafts();
  const headDraft = findHeadDraft(drafts);

  return (
    <CanvasScreen
      {...draftContent}
      title={t("practice.title")}
      subtitle={drafts[0] && getMeasurementTitle(drafts[0], i18n)}
      history={history}
      onDeleteKey={removeSelectedPoint}
      onCancelKey={navigation.goBack}
      footer={
        <ButtonRow>
          {headDraft ? (
            <HeadModeButton draft={headDraft} />
          ) : (
            <Button variant="secondary" label={t("common:actions.cancel")} onPress={navigation.goBack} />
          )}
          <Button
            label={t("practice.save")}
            isDisabled={!canSave}
            isBusy={isSaving}
            onPress={() => saveDrafts(onSaved)}
          />
        </ButtonRow>
      }
    >
      <MeasurementCanvas />
    </CanvasScreen>
  );
}
