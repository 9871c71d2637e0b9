import { ANKLE, PLATEAU } from "./landmarks";
import type { Bone } from "./model";

export const TIBIA: Bone = {
  outlines: [
    [
      ...PLATEAU.parseContour(
        `9,185 1.5,140 -5,105 -12,76 -19.5,53 -27,38 -34.5,27 -37.5,17 -39.6,8 -39.8,3 -38,0 -33,-0.5
         -24,0.2 -15,-0.4 -10,-3.2 -6.2,-6.3 -3.4,-4.4 -0.4,-3.2 2.2,-5 4.6,-7.6 7,-4.4 11,-1 18,0.2 28,0.3 36,-0.2
         39.8,0.4 40.6,3.4 38.8,9 37.5,17 34,26 28.5,37 25,52 23.7,72 24.8,100 28.3,140 34,185`,
      ),
      ...ANKLE.parseContour(
        `5,-115 9,-75 14,-45 21,-23 27,-9 29.5,2 28,11 23.5,15.5 19.5,12 16.5,4 13.5,0 7,-0.4 0,0
         -8,-0.4 -15,0.2 -19,-2 -21,-9 -18.8,-22 -16.6,-45 -16.6,-75 -18.4,-115`,
      ),
    ],
  ],
  depthRatio: 0.88,
  endRoundness: 0.06,
  cortexProfile: [
    [20, 0.15],
    [45, 1.1],
    [75, 2.8],
    [120, 5.2],
    [190, 6.6],
    [250, 5.4],
    [300, 2.6],
    [335, 1],
    [352, 0.3],
  ],
  trajectories: [
    PLATEAU.parseContour("-28,0 -22,30 -6,76 8,150"),
    PLATEAU.parseContour("28,0 23,30 17,76 22,150"),
    ANKLE.parseContour("-8,-150 -8,-50 -11,0"),
    ANKLE.parseContour("0,-150 7,-50 18,0"),
  ],
  bands: [
    // Subchondral plates. The overloaded medial compartment is sclerotic.
    PLATEAU.createBand("4,-7 8,-1.5 14,1.6 23,2.4 32,1.7 40,0.5", 0.7, 0.3),
    PLATEAU.createBand("6,3 18,4.6 30,4.6 42,3", 2.8, 0.27),
    PLATEAU.createBand("-39,1.5 -31,2.8 -22,3 -14,1.4 -6,-5", 1, 0.17),
    PLATEAU.createBand("-14,4 -5,1.5 3,0.5 9,3", 0.8, 0.05),
    // Tibial spines.
    PLATEAU.createBand("-11,1 -6.2,-5.6 -1,-1", 1.1, 0.09),
    PLATEAU.createBand("0,-1 4.5,-6.6 8,1", 1.1, 0.1),
    // Physeal scar, metaphyseal marrow, tuberosity and anterior crest.
    PLATEAU.createBand("-37,17 -24,13.5 -12,12.5 0,15 16,15 36,14", 0.6, 0.045),
    PLATEAU.createBand("-5,-16 -2,24 5,80", 15, -0.13),
    PLATEAU.createBand("-9,26 -5,44 2,68", 5, 0.05),
    PLATEAU.createBand("-3,50 5,95 15,150 27,230 38,290", 1.8, 0.07),
    // Fatty marrow of the medullary canal.
    PLATEAU.createBand("5,60 15,140 26,220 40,320", 4.5, -0.11),
    // Plafond, physeal scar and fibular notch.
    ANKLE.createBand("-20,-1 -8,-1.2 0,-0.9 8,-1.2 14,-0.7 17.5,4 22,14", 0.8, 0.26),
    ANKLE.createBand("-30,-7 0,-7 22,-5 26,22", 7, 0.12),
    ANKLE.createBand("-19,-10 -6,-12 8,-13.5 25,-10", 0.6, 0.06),
    ANKLE.createBand("-15,-40 -14.5,-18 -13,0", 0.7, 0.08),
  ],
};

const FIBULA: Bone = {
  outlines: [
    [
      ...PLATEAU.parseContour(
        "-2.8,175 -15.5,110 -22,75 -23.5,58 -22,45 -24,33 -31,26 -38.5,20 -43.5,26 -48,36 -46.5,44 -39.5,56 -34,73 -27.5,110 -15.5,175",
      ),
      ...ANKLE.parseContour(
        "-39,-115 -34.3,-70 -32,-35 -33,-12 -36,5 -34.5,18 -28,27 -22.5,22 -18.8,11 -17,1 -14.8,-9 -17,-24 -20.5,-45 -23.4,-75 -27,-115",
      ),
    ],
  ],
  depthRatio: 0.95,
  endRoundness: 0.7,
  cortexProfile: [
    [42, 0.15],
    [70, 1.5],
    [120, 3.1],
    [260, 3.3],
    [320, 1.9],
    [355, 0.35],
  ],
  trajectories: [PLATEAU.parseContour("-36,24 -28,74 -11,175"), ANKLE.parseContour("-29,-115 -26,24")],
  bands: [
    ANKLE.createBand("-20,2 -23,12 -27,23", 0.8, 0.1),
    ANKLE.createBand("-25,-30 -26,4 -28,34", 6, 0.08),
  ],
};

const TALUS: Bone = {
  ...ANKLE.createCancellousBone(
    "-15,5 -11,2.8 0,3.4 10,2.8 13.5,5.5 16.5,14 20,21 21,32 16,43 3,46 -9,39 -19,33 -20.5,27 -16.5,16",
    1,
    [
      ANKLE.createBand("-16,6 -11,3.7 0,4.3 10,3.7 14,8", 0.8, 0.18),
      ANKLE.createBand("-20,31 -9,27 3,25 18,29", 1, 0.08),
      ANKLE.createBand("0,-14 0,8 1,26", 10, 0.07),
      ANKLE.createBand("-24,36 0,45 26,42", 5, -0.12),
    ],
  ),
  endRoundness: 0.25,
  cortexProfile: [
    [366, 0.4],
    [388, 0.05],
  ],
  edgeFadeMm: 0.2,
};

const CALCANEUS = ANKLE.createCancellousBone(
  "-23,35 -12,27 4,26 18,31 18,43 10,54 5,74 -8,86 -24,80 -29,58",
  0.75,
);
const NAVICULAR = ANKLE.createCancellousBone("-8,44 2,37 16,38 27,47 28,56 17,59 2,58 -7,54", 1);
const CUBOID = ANKLE.createCancellousBone("-31,57 -20,52 -9,58 -8,74 -18,84 -34,78", 0.6);
const MEDIAL_CUNEIFORM = ANKLE.createCancellousBone("7,56 18,52 27,58 29,78 22,90 10,84", 1.5);
const INTERMEDIATE_CUNEIFORM = ANKLE.createCancellousBone("-8,56 1,52 10,56 8.5,78 0,84 -7,76", 0.9);

/** The bones that follow the distal tibial fragment of an osteotomy. */
export const FIBULA_AND_FOOT = [
  FIBULA,
  TALUS,
  CALCANEUS,
  NAVICULAR,
  CUBOID,
  MEDIAL_CUNEIFORM,
  INTERMEDIATE_CUNEIFORM,
];
