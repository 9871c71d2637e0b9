import { transformContour, type Contour } from "../../../src/core/geometry/contour";
import { HIP } from "./landmarks";
import type { Bone, DensityBand } from "./model";

const MIDLINE_X = HIP.origin.x + 92;

function mirrorContour(contour: Contour): Contour {
  return transformContour(contour, ({ x, y }) => ({ x: 2 * MIDLINE_X - x, y }));
}

function mirrorBand(band: DensityBand): DensityBand {
  return { ...band, path: mirrorContour(band.path) };
}

const HIP_BONE: Bone = {
  outlines: [
    HIP.parseContour(
      `-19,-23! -22,-31 -26,-41 -25.5,-55 -28,-72 -36,-88 -48,-104 -55,-125 -50,-150 -20,-168 15,-168
       40,-150 56,-126 62,-106 56,-90 51,-75 41,-69 33,-62 30,-47 31.5,-28 37,-8 47,10 60,23 74,31 86,33
       89.6,38 89,52 84,60 76,64.5 69,70 57,71.5 42,67 29,57 21.5,43 18,28 10,18 3,5 -8,-9`,
    ),
    HIP.parseContour("45,27 53,31 62,39 67,48 62,54 53,53 46,44 43.5,34"),
  ],
  depthRatio: 0.62,
  endRoundness: 1,
  cortexProfile: [
    [-530, 0.2],
    [-485, 1.1],
    [-452, 0.15],
    [-412, 0.15],
    [-396, 0.8],
    [-360, 0.3],
  ],
  trajectories: [
    HIP.parseContour("-8,-28 -10,-70 -30,-125"),
    HIP.parseContour("8,-28 22,-62 45,-95"),
    HIP.parseContour("28,-20 45,16 85,42"),
    HIP.parseContour("28,20 36,52 60,64 82,50"),
  ],
  bands: [
    // Sourcil, the bone above it, joint space and acetabular fossa.
    HIP.createBand("-22,-22 -12,-26.8 0,-28.8 12,-26.2 23,-18", 1.1, 0.34),
    HIP.createBand("-23,-28 -10,-32 4,-34 24,-25", 4, 0.13),
    HIP.createBand("-20,-18 -11,-23.4 0,-25.8 13,-22.4 23,-12.5 26.5,2 21,18", 1.4, -0.09),
    HIP.createBand("19,-22 28,-14 32,-2 31.5,12 31,19 34,22 37,18 37,6 33,-14", 0.9, 0.15),
    // Iliopectineal and ilioischial lines, and the anterior wall.
    HIP.createBand("48,-74 33,-65 28.5,-47 30,-28 36,-7 46,11 60,24.5 78,33", 1.4, 0.2),
    HIP.createBand("29,-40 33,-14 39,8 42,28 43,44", 0.9, 0.15),
    HIP.createBand("-18,-23 -3,-14 10,-3 20,12 30,22", 0.9, 0.05),
    HIP.createBand("-20,-21 -10,-8 1,6 11,23", 4, -0.09),
    HIP.createBand("12,18 20,22.5 30,23", 0.9, 0.14),
    // Obturator crest, ischial tuberosity and symphysis.
    HIP.createBand("42,20 54,29 65,40 80,50", 1.1, 0.16),
    HIP.createBand("24,30 32,48 44,60 62,65", 4, 0.08),
    HIP.createBand("88,32 88.5,44 86,59", 1, 0.14),
    // Iliac fossa, anterior border, and the posterior ilium over the sacroiliac joint.
    HIP.createBand("2,-45 -12,-105 -24,-175", 22, -0.31),
    HIP.createBand("-23,-50 -26,-78 -31,-100 -35,-122", 1.4, 0.1),
    HIP.createBand("36,-64 33,-88 33,-112 28,-140", 2.6, 0.1),
    HIP.createBand("50,-72 42,-84 40,-102 44,-126", 1.1, -0.07),
  ],
};

const CONTRALATERAL_HIP_BONE: Bone = {
  ...HIP_BONE,
  outlines: HIP_BONE.outlines.map(mirrorContour),
  trajectories: HIP_BONE.trajectories.map(mirrorContour),
  bands: HIP_BONE.bands.map(mirrorBand),
};

/** Each sacral foramen is a hollow under an arcuate line. */
const SACRAL_FORAMINA = [
  HIP.createBand("58,-93 68,-101 78,-101 85,-96", 1.1, 0.08),
  HIP.createBand("66,-94 76,-96 86,-92", 3.4, -0.07),
  HIP.createBand("63,-77 72,-83 80,-83 86,-79", 1, 0.06),
  HIP.createBand("69,-77 78,-78.5 87,-76", 2.8, -0.05),
  HIP.createBand("69,-62 76,-66 82,-66 87,-63", 0.9, 0.035),
];

const SACRUM = HIP.createCancellousBone(
  `92,-124 70,-128 50,-132 42,-116 43,-92 52,-74 61,-64 67,-46 78,-30 86,-20 92,-10 98,-20 106,-30
   117,-46 123,-64 132,-74 141,-92 142,-116 134,-132 114,-128`,
  0.24,
  [
    ...SACRAL_FORAMINA,
    ...SACRAL_FORAMINA.map(mirrorBand),
    HIP.createBand("92,-120 92.5,-90 92,-50", 2.4, 0.05),
  ],
);

export const PELVIC_BONES = [HIP_BONE, CONTRALATERAL_HIP_BONE, SACRUM];
