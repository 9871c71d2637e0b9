import type { ToolKey } from "../../src/features/measurement/domain/tool-keys";

/** Maps a point key to its x and y in image pixels. */
export type Coordinates = Record<string, readonly [number, number]>;

const hipCenter = [520, 200] as const;
const kneeCenter = [440, 1280] as const;
const ankleCenter = [520, 2200] as const;
const c7Center = [560, 300] as const;
const s1Posterior = [400, 1600] as const;
const ulnarCorner = [620, 900] as const;
const CONDYLES: Coordinates = { condyleMedial: [500, 1276], condyleLateral: [380, 1268] };
const PLATEAU: Coordinates = { plateauMedial: [535, 1294], plateauLateral: [345, 1286] };
const SACRUM: Coordinates = { s1Posterior, s1Anterior: [500, 1680] };
const PELVIS: Coordinates = { ...SACRUM, femoralHeadCenter: [520, 1940] };
const RADIAL_SHAFT: Coordinates = { shaftProximal: [500, 1700], shaftDistal: [500, 1300] };
const RADIUS: Coordinates = { ...RADIAL_SHAFT, styloidTip: [340, 780], ulnarCorner };
const ACETABULUM: Coordinates = {
  contralateralTriradiate: [700, 1200],
  triradiate: [350, 1200],
  acetabularEdge: [210, 1140],
};

/**
 * Constructed landmarks for every tool, in tap order, on a 1000 × 2400 image. They show a right limb or a patient
 * who faces image right, and raise no question. The limb has 9.2° of varus and is life-size at 2.5 px/mm.
 */
export const TOOL_COORDINATES: Record<ToolKey, Coordinates> = {
  coronalLimb: { hipCenter, kneeCenter, ...CONDYLES, ...PLATEAU, ankleCenter },
  hka: { hipCenter, kneeCenter, ankleCenter },
  mpta: { kneeCenter, ...PLATEAU, ankleCenter },
  ldfa: { hipCenter, kneeCenter, ...CONDYLES },
  jlca: { ...CONDYLES, ...PLATEAU },
  lpfa: { hipCenter, trochanterTip: [390, 192], kneeCenter },
  ldta: { kneeCenter, plafondMedial: [565, 2197], plafondLateral: [475, 2203] },
  tibialSlope: {
    shaftProximal: [500, 1400],
    shaftDistal: [500, 1900],
    plateauAnterior: [660, 1100],
    plateauPosterior: [340, 1150],
  },
  sagittalKneeAngle: { hipCenter, kneeCenter: [590, 1280], ankleCenter },
  insallSalvati: { patellaSuperior: [700, 800], patellaInferior: [760, 1080], tibialTuberosity: [660, 1370] },
  catonDeschamps: {
    articularSuperior: [680, 820],
    articularInferior: [710, 1020],
    plateauAnterior: [630, 1200],
  },
  cobbAngle: {
    upperEndplateStart: [430, 720],
    upperEndplateEnd: [570, 680],
    lowerEndplateStart: [420, 1280],
    lowerEndplateEnd: [580, 1330],
  },
  coronalBalance: { c7Center, s1Center: [500, 1700] },
  sagittalVerticalAxis: { c7Center, s1Posterior },
  pelvicParameters: PELVIS,
  pelvicIncidence: PELVIS,
  pelvicTilt: PELVIS,
  sacralSlope: SACRUM,
  thoracicKyphosis: {
    t4Posterior: [400, 500],
    t4Anterior: [490, 530],
    t12Posterior: [360, 1130],
    t12Anterior: [470, 1095],
  },
  lumbarLordosis: { l1Posterior: [370, 1170], l1Anterior: [480, 1140], ...SACRUM },
  t1PelvicAngle: { t1Center: [500, 360], ...PELVIS },
  radialInclination: RADIUS,
  radialHeight: RADIUS,
  volarTilt: { ...RADIAL_SHAFT, dorsalRim: [390, 850], volarRim: [620, 895] },
  ulnarVariance: { ...RADIAL_SHAFT, ulnarCorner, ulnarHead: [740, 904] },
  bohlerAngle: { anteriorProcess: [780, 1260], posteriorFacet: [480, 1160], tuberosity: [200, 1220] },
  gissaneAngle: { posteriorFacet: [480, 1160], sulcus: [610, 1300], anteriorProcess: [780, 1260] },
  mearyAngle: {
    talusProximal: [200, 1100],
    talusDistal: [380, 1170],
    metatarsalProximal: [580, 1250],
    metatarsalDistal: [820, 1380],
  },
  kiteAngle: {
    talusProximal: [520, 1500],
    talusDistal: [620, 1200],
    calcaneusProximal: [440, 1650],
    calcaneusDistal: [380, 1200],
  },
  halluxValgus: {
    phalanxProximal: [630, 900],
    phalanxDistal: [570, 700],
    metatarsalProximal: [560, 1500],
    metatarsalDistal: [640, 1100],
    secondMetatarsalProximal: [440, 1500],
    secondMetatarsalDistal: [420, 1050],
  },
  baumannAngle: {
    shaftProximal: [500, 600],
    shaftDistal: [500, 1100],
    physisMedial: [490, 1450],
    physisLateral: [310, 1395],
  },
  neckShaftAngle: {
    femoralHeadCenter: [680, 800],
    neckCenter: [550, 905],
    shaftProximal: [400, 1300],
    shaftDistal: [400, 1800],
  },
  acetabularIndex: ACETABULUM,
  lateralCenterEdgeAngle: {
    contralateralHeadCenter: [780, 1200],
    femoralHeadCenter: [260, 1200],
    acetabularEdge: [190, 1080],
  },
  migrationPercentage: { ...ACETABULUM, headMedial: [300, 1270], headLateral: [180, 1270] },
  criticalShoulderAngle: {
    glenoidSuperior: [600, 1000],
    glenoidInferior: [600, 1350],
    acromionLateral: [290, 870],
  },
  threePointAngle: { start: [700, 900], vertex: [300, 1300], end: [800, 1300] },
  twoLineAngle: {
    firstLineStart: [200, 1200],
    firstLineEnd: [800, 1200],
    secondLineStart: [250, 1400],
    secondLineEnd: [750, 1000],
  },
  lineLength: { start: [400, 1200], end: [600, 1200] },
};
