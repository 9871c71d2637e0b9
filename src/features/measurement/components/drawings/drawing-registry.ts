import type { Drawing } from "./drawing";
import { CORONAL_LIMB_DRAWINGS } from "./tools/coronal-limb-drawings";
import { FOOT_DRAWINGS } from "./tools/foot-drawings";
import { CALIBRATION_DRAWINGS, GENERAL_DRAWINGS } from "./tools/general-drawings";
import { HIP_DRAWINGS } from "./tools/hip-drawings";
import { OSTEOTOMY_DRAWINGS } from "./tools/osteotomy-drawings";
import { SAGITTAL_LIMB_DRAWINGS } from "./tools/sagittal-limb-drawings";
import { SPINE_DRAWINGS } from "./tools/spine-drawings";
import { UPPER_LIMB_DRAWINGS } from "./tools/upper-limb-drawings";

const drawingsByKey = {
  ...CORONAL_LIMB_DRAWINGS,
  ...SAGITTAL_LIMB_DRAWINGS,
  ...SPINE_DRAWINGS,
  ...UPPER_LIMB_DRAWINGS,
  ...FOOT_DRAWINGS,
  ...HIP_DRAWINGS,
  ...GENERAL_DRAWINGS,
  ...OSTEOTOMY_DRAWINGS,
  ...CALIBRATION_DRAWINGS,
};

/** A tool key, a cut of the planner or a calibration method. */
export type DrawingKey = keyof typeof drawingsByKey;

export const DRAWINGS: Readonly<Record<DrawingKey, Drawing>> = drawingsByKey;
