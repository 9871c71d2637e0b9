import Copy from "lucide-react-native/icons/copy";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { spacing } from "../../../theme/tokens";
import { GUIDED_PASSES } from "../../measurement/domain/guided-passes";
import type { Measurement } from "../../measurement/domain/measurement";
import { getTool } from "../../measurement/domain/tool-registry";
import { createToolDraft } from "../data/create-tool-draft";
import { copySharedPoints, findGuidedPass, findNextStep, insertRepeatedDraft } from "../domain/draft-edits";
import { findReusablePoints } from "../domain/reusable-points";
import { useDraftEditor } from "../hooks/use-draft-editor";
import { useDrafts, useImageRecords, useWorkspaceActions } from "../hooks/use-workspace";
import { DraftOptionList } from "./draft-option-list";

function isComplete(draft: Measurement): boolean {
  return findNextStep([draft]) === undefined;
}

function canAddSecondHead(draft: Measurement): boolean {
  return getTool(draft.tool).landmarks.includes("secondFemoralHeadCenter") && !draft.options.hasSecondHead;
}

/** Adds a curve after a complete one, or removes the added curve that is being placed. */
function CurveCountButton(): ReactElement | null {
  const { t } = useTranslation("workspace");
  const storage = useStorage();
  const records = useImageRecords();
  const drafts = useDrafts();
  const { editSnapshot } = useWorkspaceActions();
  const { runCommand: addCurve } = useCommand(async ({ tool, groupId }: Measurement) => {
    editSnapshot({
      drafts: insertRepeatedDraft(drafts, await createToolDraft(storage, records, tool, groupId)),
    });
  });
  const passKey = findGuidedPass(drafts);
  const lastCurve =
    passKey && drafts.filter(({ tool }) => tool === GUIDED_PASSES[passKey].repeatableTool).at(-1);

  if (!lastCurve) return null;
  if (isComplete(lastCurve)) {
    return (
      <Button variant="link" icon={Plus} label={t("draft.addCurve")} onPress={() => addCurve(lastCurve)} />
    );
  }
  // A stored curve is deleted from its menu, which asks first.
  if (records.measurements.some(({ id }) => id === lastCurve.id)) return null;
  const removeCurve = (): void => editSnapshot({ drafts: drafts.filter((draft) => draft !== lastCurve) });
  return <Button variant="link" icon={Minus} label={t("draft.removeCurve")} onPress={removeCurve} />;
}

/** The optional steps before the first point, and after a complete curve or pelvis. */
export function DraftShortcuts(): ReactElement | null {
  const { t, i18n } = useTranslation("workspace");
  const { measurements } = useImageRecords();
  const drafts = useDrafts();
  const { editSnapshot } = useWorkspaceActions();
  const { changeDrafts } = useDraftEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const completeDrafts = drafts.filter(isComplete);
  const pelvicDraft = completeDrafts.find(canAddSecondHead);
  const reusablePoints = findReusablePoints(drafts, measurements);

  if (reusablePoints) {
    const { source, pointCount } = reusablePoints;
    return (
      <View style={styles.row}>
        <Button
          variant="link"
          icon={Copy}
          label={t("draft.reusePoints", {
            count: pointCount,
            name: i18n.t(`tools:values.${source.tool}.short`),
          })}
          onPress={() => editSnapshot({ drafts: copySharedPoints(drafts, source) })}
        />
      </View>
    );
  }
  if (pelvicDraft) {
    const addSecondHead = (): void =>
      changeDrafts({ draftId: pelvicDraft.id, options: { hasSecondHead: true } });
    return (
      <View style={styles.row}>
        <Button variant="link" icon={Plus} label={t("draft.addSecondHead")} onPress={addSecondHead} />
      </View>
    );
  }
  if (!completeDrafts.some(({ tool }) => getTool(tool).isSpinalCurve)) return null;
  return (
    <View style={styles.row}>
      <Button
        variant="link"
        icon={ListOrdered}
        label={t("draft.setLevels")}
        onPress={() => setIsSheetOpen(true)}
      />
      <CurveCountButton />
      <BottomSheet
        title={t("draft.setLevels")}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        footer={<Button label={i18n.t("actions.done")} onPress={closeSheet} />}
      >
        <DraftOptionList />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the gaps around the row.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
