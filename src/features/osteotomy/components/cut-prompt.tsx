import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { STEP_DRAWING_SIZE, StepPrompt } from "../../canvas/components/step-prompt";
import { ToolDrawing } from "../../measurement/components/drawings/tool-drawing";
import { getExpectedCortex } from "../domain/editor-shapes";
import { getValgusSign } from "../domain/limb";
import { listCutSteps, type CutStep } from "../domain/plan-handles";
import { useDraft, usePlanner } from "../hooks/planner-context";

const DRAWINGS = {
  tibia: { medial: "htoMedial", lateral: "htoLateral" },
  femur: { medial: "dfoMedial", lateral: "dfoLateral" },
} as const;

export function CutPrompt({ step: { bone, landmark, pointKey } }: { step: CutStep }): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { sourceLimb } = usePlanner();
  const pointKeys = useDraft((draft) => listCutSteps(draft).map((step) => step.pointKey));
  const cortex = useDraft((draft) => getExpectedCortex(draft, sourceLimb, bone));
  // The drawing follows the landmarks, so it also matches a mirrored image.
  const apparentSide = getValgusSign(sourceLimb.limb) > 0 ? "R" : "L";
  return (
    <StepPrompt
      stepIndex={pointKeys.indexOf(pointKey)}
      stepCount={pointKeys.length}
      title={t(`steps.${landmark}.${bone}`)}
      description={t(`usualPositions.${landmark}.${bone}.${cortex}`)}
      drawing={
        <ToolDrawing
          tool={DRAWINGS[bone][cortex]}
          activeLandmark={landmark}
          side={apparentSide}
          size={STEP_DRAWING_SIZE}
        />
      }
    />
  );
}
