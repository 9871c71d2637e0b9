import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { removeCut, setTarget, swapCutPoints, swapCutProcedure } from "../domain/draft-edits";
import { describeWarnings } from "../domain/plan-description";
import type { PlanDraft } from "../domain/plan-draft";
import { NEUTRAL_TARGET_PCT } from "../domain/target-rules";
import { useDraft, usePlanner, usePlannerState, usePlanSolution } from "../hooks/planner-context";
import { CalibrateButton } from "./calibrate-button";

interface FixButtonProps {
  label: string;
  applyFix: (draft: PlanDraft) => PlanDraft;
}

function FixButton({ label, applyFix }: FixButtonProps): ReactElement {
  const { store } = usePlanner();
  return <Button variant="link" label={label} onPress={() => store.editDraft(applyFix)} />;
}

/** Shown until the first edit of a restored draft. */
export function RestoredDraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = usePlanner();
  const isRestored = usePlannerState(({ history, restoredDraft }) => history.committed === restoredDraft);
  if (!isRestored) return null;
  return (
    <Banner tone="primary" message={t("form.draftRestored")}>
      <Button variant="link" label={t("form.discardDraft")} onPress={store.undoEdit} />
    </Banner>
  );
}

export function RejectionBanner(): ReactElement | null {
  const { t } = useTranslation("osteotomy");
  const { solveDraft } = usePlanner();
  const wedgeTypes = useDraft((draft) => draft.wedgeTypes);
  const rejection = useDraft((draft) => {
    const result = solveDraft(draft);
    return result?.ok === false ? result : null;
  });
  if (rejection === null) return null;

  const { reason, bone } = rejection;
  switch (reason) {
    case "hingeNearCutEnd":
    case "hingeOutsideBone":
    case "cutOutsideBone":
      return (
        <Banner tone="danger" message={t(`rejections.${reason}.${bone}`)}>
          <FixButton label={t("fixes.placeAgain")} applyFix={(draft) => removeCut(draft, bone)} />
        </Banner>
      );
    case "wedgeTypeMismatch":
      return (
        <Banner
          tone="danger"
          message={t(`rejections.${reason}.${wedgeTypes[bone]}`, { level: t(`levels.${bone}`) })}
        >
          <FixButton label={t("fixes.swapPoints")} applyFix={(draft) => swapCutPoints(draft, bone)} />
          <FixButton
            label={t(`fixes.changeTo.${wedgeTypes[bone] === "opening" ? "closing" : "opening"}`)}
            applyFix={(draft) => swapCutProcedure(draft, bone)}
          />
        </Banner>
      );
    default:
      return (
        <Banner tone="danger" message={t(`rejections.${reason}`)}>
          {reason === "calibrationRequired" && <CalibrateButton label={t("fixes.calibrate")} />}
        </Banner>
      );
  }
}

export function WarningBanner(): ReactElement | null {
  const { t } = useTranslation("osteotomy");
  const { descriptionContext } = usePlanner();
  const solution = usePlanSolution();
  const messages = solution ? describeWarnings(solution, descriptionContext) : [];
  if (solution === null || messages.length === 0) return null;

  const { warnings } = solution;
  const isScaleDoubtful =
    descriptionContext.scaleWarning !== null || warnings.includes("implausiblePlateauWidth");
  return (
    <Banner tone="warning" message={messages.join("\n")}>
      {isScaleDoubtful && <CalibrateButton label={t("fixes.calibrate")} />}
      {warnings.includes("residualValgus") && (
        <FixButton
          label={t("fixes.useNeutralTarget")}
          applyFix={(draft) => setTarget(draft, "pct", NEUTRAL_TARGET_PCT)}
        />
      )}
    </Banner>
  );
}
