import { useWindowLayout } from "../../../hooks/use-window-layout";
import type { PanelContent } from "../../canvas/components/canvas-panel";
import { DraftOptionList } from "../components/draft-option-list";
import { DraftPanel } from "../components/draft-panel";
import { ResultsDetails } from "../components/measurement-results";
import { findNextStep } from "../domain/draft-edits";
import { useDrafts } from "./use-workspace";

/** The panel of a draft. While landmarks remain, the bottom panel has no details, so the image stays large. */
export function useDraftContent(): Omit<PanelContent, "footer"> {
  const { hasSidePanel } = useWindowLayout();
  const drafts = useDrafts();
  const hasDetails = hasSidePanel || findNextStep(drafts) === undefined;
  return {
    panel: <DraftPanel />,
    details: hasDetails && (
      <>
        <ResultsDetails measurements={drafts} />
        <DraftOptionList />
      </>
    ),
  };
}
