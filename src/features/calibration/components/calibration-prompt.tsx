import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToolDrawing } from "../../measurement/components/drawings/tool-drawing";
import { Banner } from "../../../components/banner";
import { joinDetails } from "../../../core/i18n/join-details";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { STEP_DRAWING_SIZE, StepPrompt } from "../../canvas/components/step-prompt";
import { POINT_KEYS, RELIABLE_SPAN_PX } from "../domain/calibration-draft";

const DRAWING_KEYS = { line: "calibrationLine", ball: "calibrationBall" } as const;

type MarkedMethod = keyof typeof DRAWING_KEYS;

interface CalibrationPromptProps {
  method: MarkedMethod;
  nextKey: (typeof POINT_KEYS)[MarkedMethod][number] | null;
  spanPx: number | null;
  pxPerMm: number | undefined;
}

export function CalibrationPrompt({
  method,
  nextKey,
  spanPx,
  pxPerMm,
}: CalibrationPromptProps): ReactElement {
  const { t } = useTranslation("calibration");
  const { formatNumber } = useFormatter();
  const keys: readonly string[] = POINT_KEYS[method];
  const summary = joinDetails([
    spanPx === null ? null : t(`${method}.span`, { pixels: formatNumber(spanPx, 0) }),
    pxPerMm === undefined ? null : t("scale", { scale: formatNumber(pxPerMm, 2) }),
  ]);
  const finalTitle = pxPerMm === undefined ? t(`${method}.enterLength`) : t("checkPoints");
  return (
    <>
      <StepPrompt
        stepIndex={nextKey === null ? keys.length : keys.indexOf(nextKey)}
        stepCount={keys.length}
        title={nextKey === null ? finalTitle : t(`prompts.${nextKey}`)}
        description={nextKey === null ? summary : t(`${method}.advice`)}
        drawing={
          <ToolDrawing tool={DRAWING_KEYS[method]} activeLandmark={nextKey} size={STEP_DRAWING_SIZE} />
        }
      />
      {nextKey === null && spanPx === null && <Banner tone="danger" message={t(`${method}.invalid`)} />}
      {spanPx !== null && spanPx < RELIABLE_SPAN_PX && (
        <Banner tone="warning" message={t("shortSpan", { percent: formatNumber(100 / spanPx, 0) })} />
      )}
    </>
  );
}
