import type { Drawing } from "./drawing";
import { CORONAL_LIMB_DRAWINGS } from "./tools/coronal-limb-drawings";
import { OSTEOTOMY_DRAWINGS } from "./tools/osteotomy-drawings";

/** Keyed by tool key. The planner's cuts and the calibration methods have keys of their own. */
export const DRAWINGS: Readonly<Record<string, Drawing>> = {
  ...CORONAL_LIMB_DRAWINGS,
  ...OSTEOTOMY_DRAWINGS,
};
