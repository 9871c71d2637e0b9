import type { AnnotationEditor } from "../../annotation/hooks/use-annotation-editor";
import type { PanelContent } from "../../canvas/components/canvas-panel";
import type { Measurement } from "../../measurement/domain/measurement";
import { AnnotatePanel } from "../components/annotate-panel";
import { DraftFooter } from "../components/draft-footer";
import { GroupBar } from "../components/group-bar";
import { OsteotomyPanel, PlanList } from "../components/osteotomy-panel";
import { SelectionActions, SelectionDetails, SelectionPanel } from "../components/selection-panel";
import { ToolList, ToolStrip } from "../components/tool-picker";
import { listGroupMembers } from "../domain/image-records";
import type { PickerGroup } from "../domain/picker-groups";
import { useDraftContent } from "./use-draft-content";
import { useDrafts, useImageRecords } from "./use-workspace";

interface PanelState {
  group: PickerGroup;
  selectedMeasurement: Measurement | undefined;
  annotationEditor: AnnotationEditor;
  onSelectGroup: (group: PickerGroup) => void;
  onOpenMenu: (measurementId: string) => void;
}

/** Returns the panel of the draft, or else of the selected measurement, or else of the tool group. */
export function usePanelContent({
  group,
  selectedMeasurement,
  annotationEditor,
  onSelectGroup,
  onOpenMenu,
}: PanelState): PanelContent {
  const { measurements, plans } = useImageRecords();
  const drafts = useDrafts();
  const draftContent = useDraftContent();
  if (drafts.length > 0) return { ...draftContent, footer: <DraftFooter /> };

  const groupBar = <GroupBar selectedGroup={selectedMeasurement ? null : group} onSelect={onSelectGroup} />;
  if (selectedMeasurement) {
    const selection = {
      measurement: selectedMeasurement,
      members: listGroupMembers(measurements, selectedMeasurement),
    };
    return {
      panel: <SelectionPanel {...selection} />,
      details: <SelectionDetails members={selection.members} />,
      footer: (
        <>
          <SelectionActions {...selection} onOpenMenu={() => onOpenMenu(selectedMeasurement.id)} />
          {groupBar}
        </>
      ),
    };
  }
  if (group === "annotate") return { panel: <AnnotatePanel editor={annotationEditor} />, footer: groupBar };
  if (group === "osteotomy") {
    return {
      panel: <OsteotomyPanel />,
      details: plans.length > 0 && <PlanList measurements={measurements} />,
      footer: groupBar,
    };
  }
  return {
    panel: null,
    summary: <ToolStrip group={group} />,
    details: <ToolList group={group} />,
    footer: groupBar,
  };
}
