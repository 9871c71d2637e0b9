import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { joinDetails } from "../../../core/i18n/join-details";
import { useAppNavigation } from "../../../navigation/routes";
import { SIDES, type Measurement } from "../../measurement/domain/measurement";
import { listResults } from "../../measurement/domain/newest-value";
import { PlanCard } from "../../osteotomy/components/plan-card";
import { listPlans } from "../domain/image-records";
import { useStartDrafts } from "../hooks/use-start-drafts";
import { useImageRecords } from "../hooks/use-workspace";
import { DrawingRow } from "./drawing-row";

/** Returns, for each side, the newest limb alignment or else the newest three-point HKA. */
function listPlanningSources(measurements: readonly Measurement[]): Measurement[] {
  return SIDES.flatMap((side) => {
    const results = listResults(measurements).filter((measurement) => measurement.side === side);
    return (
      results.filter(({ tool }) => tool === "coronalLimb").at(-1) ??
      results.filter(({ tool }) => tool === "hka").at(-1) ??
      []
    );
  });
}

/** Opens the planner, or leads to the limb measurement that it needs. */
export function OsteotomyPanel(): ReactElement {
  const { t } = useTranslation(["workspace", "common"]);
  const navigation = useAppNavigation();
  const { image, measurements } = useImageRecords();
  const startDrafts = useStartDrafts();
  const sources = listPlanningSources(measurements);
  const hasLimb = sources.some(({ tool }) => tool === "coronalLimb");
  const missingLimbKey = sources.length > 0 ? "osteotomy.needsJointLines" : "osteotomy.needsLimb";

  function renderSourceButton(source: Measurement): ReactElement {
    const side = sources.length > 1 && source.side ? t(`common:sides.${source.side}`) : null;
    return source.tool === "coronalLimb" ? (
      <Button
        key={source.id}
        label={joinDetails([t("osteotomy.plan"), side])}
        onPress={() => navigation.navigate("Planner", { caseId: image.caseId, measurementId: source.id })}
      />
    ) : (
      <Button
        key={source.id}
        variant={hasLimb ? "secondary" : "primary"}
        label={joinDetails([t("osteotomy.continueFromHka"), side])}
        onPress={() => startDrafts(["coronalLimb"], source)}
      />
    );
  }

  return (
    <>
      <DrawingRow drawingKey="htoMedial" title={t("osteotomy.title")}>
        <AppText variant="caption" color="textSecondary">
          {t(hasLimb ? "osteotomy.ready" : missingLimbKey)}
        </AppText>
      </DrawingRow>
      <ButtonRow>
        {sources.map(renderSourceButton)}
        {sources.length === 0 && (
          <Button label={t("osteotomy.measureLimb")} onPress={() => startDrafts(["coronalLimb"])} />
        )}
      </ButtonRow>
    </>
  );
}

export function PlanList({ measurements }: { measurements: readonly Measurement[] }): ReactElement[] {
  const { image, caseRecord, plans } = useImageRecords();
  return measurements.flatMap((measurement) =>
    listPlans(plans, measurement.id).map((plan) => (
      <PlanCard key={plan.id} plan={plan} measurement={measurement} image={image} age={caseRecord.age} />
    )),
  );
}
