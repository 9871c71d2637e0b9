import type { ToolDefinition, ToolGroup, ValueDefinition, ValueKey } from "./tool-definition";
import { TOOL_KEYS, type ToolKey } from "./tool-keys";
import { lineLength } from "./tools/general/line-length";
import { threePointAngle } from "./tools/general/three-point-angle";
import { twoLineAngle } from "./tools/general/two-line-angle";
import { catonDeschamps } from "./tools/limb/caton-deschamps";
import { coronalLimb } from "./tools/limb/coronal-limb";
import { hka } from "./tools/limb/hka";
import { insallSalvati } from "./tools/limb/insall-salvati";
import { jlca } from "./tools/limb/jlca";
import { ldfa } from "./tools/limb/ldfa";
import { ldta } from "./tools/limb/ldta";
import { lpfa } from "./tools/limb/lpfa";
import { mpta } from "./tools/limb/mpta";
import { sagittalKneeAngle } from "./tools/limb/sagittal-knee-angle";
import { tibialSlope } from "./tools/limb/tibial-slope";
import { cobbAngle } from "./tools/spine/cobb-angle";
import { coronalBalance } from "./tools/spine/coronal-balance";
import { lumbarLordosis } from "./tools/spine/lumbar-lordosis";
import { pelvicIncidence } from "./tools/spine/pelvic-incidence";
import { pelvicParameters } from "./tools/spine/pelvic-parameters";
import { pelvicTilt } from "./tools/spine/pelvic-tilt";
import { sacralSlope } from "./tools/spine/sacral-slope";
import { sagittalVerticalAxis } from "./tools/spine/sagittal-vertical-axis";
import { t1PelvicAngle } from "./tools/spine/t1-pelvic-angle";
import { thoracicKyphosis } from "./tools/spine/thoracic-kyphosis";
import { acetabularIndex } from "./tools/trauma/acetabular-index";
import { baumannAngle } from "./tools/trauma/baumann-angle";
import { bohlerAngle } from "./tools/trauma/bohler-angle";
import { criticalShoulderAngle } from "./tools/trauma/critical-shoulder-angle";
import { gissaneAngle } from "./tools/trauma/gissane-angle";
import { halluxValgus } from "./tools/trauma/hallux-valgus";
import { kiteAngle } from "./tools/trauma/kite-angle";
import { lateralCenterEdgeAngle } from "./tools/trauma/lateral-center-edge-angle";
import { mearyAngle } from "./tools/trauma/meary-angle";
import { migrationPercentage } from "./tools/trauma/migration-percentage";
import { neckShaftAngle } from "./tools/trauma/neck-shaft-angle";
import { radialHeight } from "./tools/trauma/radial-height";
import { radialInclination } from "./tools/trauma/radial-inclination";
import { ulnarVariance } from "./tools/trauma/ulnar-variance";
import { volarTilt } from "./tools/trauma/volar-tilt";

const TOOLS: Record<ToolKey, ToolDefinition> = {
  coronalLimb,
  hka,
  mpta,
  ldfa,
  jlca,
  lpfa,
  ldta,
  tibialSlope,
  sagittalKneeAngle,
  insallSalvati,
  catonDeschamps,
  cobbAngle,
  coronalBalance,
  sagittalVerticalAxis,
  pelvicParameters,
  pelvicIncidence,
  pelvicTilt,
  sacralSlope,
  thoracicKyphosis,
  lumbarLordosis,
  t1PelvicAngle,
  radialInclination,
  radialHeight,
  volarTilt,
  ulnarVariance,
  bohlerAngle,
  gissaneAngle,
  mearyAngle,
  kiteAngle,
  halluxValgus,
  baumannAngle,
  neckShaftAngle,
  acetabularIndex,
  lateralCenterEdgeAngle,
  migrationPercentage,
  criticalShoulderAngle,
  threePointAngle,
  twoLineAngle,
  lineLength,
};

/** Tools that give the same value agree on its unit, directions and reference range. */
const VALUES = new Map(
  Object.values(TOOLS).flatMap((tool) => tool.values.map((value) => [value.key, value] as const)),
);

export function getTool(key: ToolKey): ToolDefinition {
  return TOOLS[key];
}

export function listTools(group: ToolGroup): ToolDefinition[] {
  return TOOL_KEYS.map(getTool).filter((tool) => tool.group === group);
}

export function getValueDefinition(key: ValueKey): ValueDefinition {
  const definition = VALUES.get(key);
  if (definition === undefined)
    throw new RangeError(`key must name a value of a registered tool, received ${key}`);
  return definition;
}
