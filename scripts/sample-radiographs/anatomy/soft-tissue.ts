import { parseContour, type Contour } from "../../../src/core/geometry/contour";
import { CONDYLES, HIP } from "./landmarks";

/** A solid whose horizontal cross-sections are circles. */
interface SoftTissueVolume {
  outline: Contour;
  /** In addition to that of the volumes that enclose it. */
  attenuationPerMm: number;
}

function createVolume(attenuationPerMm: number, source: string): SoftTissueVolume {
  return { outline: parseContour(source), attenuationPerMm };
}

const LIMB = createVolume(
  0.0017,
  `-58,-600 -66,-530 -81,-465 -91,-405 -92,-340 -85,-260 -73,-170 -61,-90 -56,-35 -55,5 -58,45 -58,100
   -50,160 -31,230 -12,295 -6,335 -6,368 -4,395 -9,430 -14,470 76,470 74,425 69,390 71,358 65,325
   66,280 75,215 82,150 76,90 62,42 58,5 62,-40 67,-95 79,-170 95,-250 104,-305 110,-335 135,-365 165,-430 190,-510 200,-600`,
);

const DEEP_FASCIA = createVolume(
  0.00055,
  `-36,-600 -46,-530 -62,-465 -71,-405 -77,-340 -73,-260 -62,-170 -49,-90 -44,-35 -44,5 -50,45 -51,100
   -43,160 -25,230 -6,295 2,345 20,400 54,345 58,280 68,215 75,150 68,90 51,42 47,5 51,-40 56,-95
   65,-170 79,-250 90,-315 100,-365 130,-430 170,-500 180,-600`,
);

const GLUTEUS_MEDIUS = createVolume(0.0005, "-30,-580 -46,-510 -52,-455 -42,-425 -18,-462 10,-520 10,-580");
const VASTUS_LATERALIS = createVolume(
  0.0004,
  "-55,-395 -72,-335 -69,-255 -56,-160 -36,-70 -22,-160 -25,-290",
);
const VASTUS_MEDIALIS = createVolume(0.0005, "2,-310 -2,-180 12,-80 36,-42 50,-85 45,-160 24,-250");
const ADDUCTORS = createVolume(0.0004, "70,-385 20,-350 22,-280 42,-190 54,-130 68,-230 84,-320");
const MEDIAL_GASTROCNEMIUS = createVolume(0.0005, "28,0 12,80 24,170 54,215 72,155 65,92 46,40");
const SOLEUS = createVolume(0.0003, "-22,50 -40,115 -28,190 6,280 32,335 52,270 56,190 30,100");

export const LIMB_VOLUMES = [
  LIMB,
  DEEP_FASCIA,
  GLUTEUS_MEDIUS,
  VASTUS_LATERALIS,
  VASTUS_MEDIALIS,
  ADDUCTORS,
  MEDIAL_GASTROCNEMIUS,
  SOLEUS,
];

/** The attenuation of these bands is the amplitude of a mottled texture. */
export const BOWEL_CONTENT_BANDS = [
  HIP.createBand("0,-160 4,-110 14,-62", 13, 0.04),
  HIP.createBand("44,-70 66,-36 92,-14 96,30", 15, 0.04),
  HIP.createBand("70,-90 100,-60 130,-30", 14, 0.035),
];

export const SOFT_TISSUE_BANDS = [
  // Perineum, opposite thigh, gluteal fold and bladder.
  HIP.createBand("96,30 94,75 94,125", 12, 0.1),
  HIP.createBand("126,10 124,90 132,170 150,260", 13, 0.16),
  HIP.createBand("-50,62 0,84 50,88 96,70", 9, 0.035),
  HIP.createBand("45,-8 92,2 139,-8", 14, 0.05),
  // Bowel gas.
  HIP.createBand("2,-135 4,-114 14,-100 12,-84", 6, -0.07),
  HIP.createBand("70,-44 84,-36 98,-42 114,-34", 5.5, -0.1),
  HIP.createBand("82,-26 92,-18 98,-4", 5, -0.08),
  // Fat planes beside the hip capsule and the femoral metaphysis.
  HIP.createBand("-27,-48 -36,-22 -46,-2", 2, -0.025),
  HIP.createBand("18,24 2,44 -8,70", 2, -0.02),
  CONDYLES.createBand("-38,-120 -37,-70 -44,-36", 2.4, -0.02),
];
