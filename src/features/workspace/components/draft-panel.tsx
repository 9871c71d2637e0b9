import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { STEP_DRAWING_SIZE, StepPrompt } from "../../canvas/components/step-prompt";
import { ToolDrawing } from "../../measurement/components/drawings/tool-drawing";
import { IssueBanner } from "../../measurement/components/issue-banner";
import { findAnteriorDirection } from "../../measurement/domain/anterior-direction";
import { getApparentSide } from "../../measurement/domain/draft";
import { describeStep } from "../../measurement/domain/measurement-text";
import { listPlacedPoints, listSteps, type PlacementStep } from "../../measurement/domain/placement";
import { reviewDrafts } from "../../measurement/domain/review-drafts";
import { findMissingOrientation, findNextStep, type Drafts } from "../domain/draft-edits";
import { useDraftEditor } from "../hooks/use-draft-editor";
import { useDrafts, useImageRecords, useWorkspaceState } from "../hooks/use-workspace";
import { DraftShortcuts } from "./draft-shortcuts";
import { ResultsSummary } from "./measurement-results";
import { OrientationQuestion } from "./orientation-question";

function LandmarkPrompt({ drafts, step }: { drafts: Drafts; step: PlacementStep }): ReactElement {
  const { i18n } = useTranslation();
  const { image, measurements } = useImageRecords();
  const draft = drafts[step.draftIndex];
  const { prompt, definition } = describeStep(step, i18n);
  return (
    <StepPrompt
      stepIndex={listPlacedPoints(drafts).length}
      stepCount={listSteps(drafts).length}
      title={prompt}
      description={definition}
      drawing={
        <ToolDrawing
          tool={step.tool}
          activeLandmark={step.landmark}
          side={draft && getApparentSide(draft)}
          anteriorDirection={findAnteriorDirection([...measurements, ...drafts], image)}
          size={STEP_DRAWING_SIZE}
        />
      }
    />
  );
}

/** The prompt for the next landmark or, once all are placed, the values and what prevents saving. */
export function DraftPanel(): ReactElement {
  const { t } = useTranslation("workspace");
  const { image } = useImageRecords();
  const drafts = useDrafts();
  const isRestored = useWorkspaceState(({ source }) => source.isRestored && source.drafts === drafts);
  const { changeDrafts } = useDraftEditor();
  const { measurements, issue } = reviewDrafts(drafts, image);
  const step = findNextStep(drafts);
  const missingInput = findMissingOrientation(drafts);

  if (step && missingInput) return <OrientationQuestion tool={step.tool} missingInput={missingInput} />;
  return (
    <>
      {isRestored && <Banner tone="primary" message={t("draft.restored")} />}
      {issue && <IssueBanner issue={issue} onChange={changeDrafts} />}
      {step ? <LandmarkPrompt drafts={measurements} step={step} /> : <ResultsSummary measurements={drafts} />}
      <DraftShortcuts />
    </>
  );
}
