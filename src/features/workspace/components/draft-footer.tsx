import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { useAppNavigation } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { findHeadDraft } from "../domain/draft-edits";
import { useDraftEditor } from "../hooks/use-draft-editor";
import { useSaveDrafts } from "../hooks/use-save-drafts";
import { useDrafts, useImageRecords } from "../hooks/use-workspace";
import { ActionRow } from "./action-row";
import { HeadModeButton } from "./head-mode-button";

/** With a third action, Cancel becomes an icon so that the row fits a phone. */
export function DraftFooter(): ReactElement {
  const { t } = useTranslation(["common", "workspace"]);
  const navigation = useAppNavigation();
  const { caseId } = useImageRecords().image;
  const drafts = useDrafts();
  const { cancelDrafts } = useDraftEditor();
  const { canSave, isSaving, saveDrafts } = useSaveDrafts();
  const openPlanner = (measurementId: string): void =>
    navigation.navigate("Planner", { caseId, measurementId });

  const canPlan = canSave && drafts[0]?.tool === "coronalLimb";
  const headDraft = findHeadDraft(drafts);
  const cancelAction = { label: t("actions.cancel"), onPress: cancelDrafts };
  const saveButton = (
    <Button
      variant={canPlan ? "secondary" : "primary"}
      label={t("actions.save")}
      isDisabled={!canSave || isSaving}
      onPress={saveDrafts}
      style={styles.compactButton}
    />
  );

  if (!canPlan && !headDraft) {
    return (
      <ButtonRow>
        <Button variant="secondary" {...cancelAction} />
        {saveButton}
      </ButtonRow>
    );
  }
  return (
    <ActionRow iconAction={{ icon: X, ...cancelAction }}>
      {headDraft && <HeadModeButton draft={headDraft} />}
      {saveButton}
      {canPlan && (
        <Button
          label={t("workspace:osteotomy.plan")}
          isDisabled={isSaving}
          onPress={() => saveDrafts(openPlanner)}
          style={styles.compactButton}
        />
      )}
    </ActionRow>
  );
}

const styles = StyleSheet.create({ compactButton: { paddingHorizontal: spacing.md } });
