import { buildMeasurement, buildPoints } from "../../../../../dev/seed/measurement-builders";
import { buildCut } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import { planOsteotomy } from "../plan-osteotomy";

export const image = buildImage(buildCase(), { pxPerMm: 2.5 });

/** A right limb in 9.2° of varus, with a plateau of 76 mm. */
export const varusLimb = buildMeasurement(image);

/** The same knee in 9.2° of valgus. */
export const valgusLimb = buildMeasurement(image, {
  points: buildPoints({ ...TOOL_COORDINATES.coronalLimb, hipCenter: [360, 200], ankleCenter: [360, 2200] }),
});

/** Plans an opening HTO to 62.5% on `varusLimb`, with the usual cut, unless `overrides` differ. */
export function planLimb({ measurement = varusLimb, procedure = "HTO_open", ...overrides } = {}) {
  return planOsteotomy({
    points: measurement.points,
    pxPerMm: image.pxPerMm,
    targetMode: "pct",
    targetValue: 62.5,
    ...buildCut(measurement, procedure),
    ...overrides,
  });
}

export const femoralLevel = { ...buildCut(varusLimb, "DFO_close"), targetLdfa: 87 };
