import { createBone, createContextBone, createDetail, createTubularBone } from "./anatomy-part";

/** A standing foot facing right, in mm, with the top of the talar dome at the origin. */
export const FOOT_LATERAL = [
  // Fifth metatarsal, cuboid, navicular and medial cuneiform.
  createContextBone("40,65 51,61 56,53 68,57 90,62 106,63 112,68 107,74 96,70 72,67 52,69"),
  createContextBone("27.5,37 36,39 46,43 53,50 48,59 36,62 25,58 25.5,46"),
  createContextBone(
    "38.5,12 45,15 52,20 51,31 45,41 37,39 33.5,34 38,28 39.8,19",
    "56,21 67,23.5 79,28 77,40 71,52 59,49 48.5,44 53.5,32",
  ),
  // Calcaneus, talus and first metatarsal.
  createBone(
    `23,32.5 25,36 22.5,44 22,54 13,57 0,62 -14,67 -21,74 -32,76 -43,70 -50,56 -51,42 -47,33 -39,33.5
     -29,31 -20,26 -12,23.5 -3,28.5 5,36.5 14,35`,
    "-18,14 -12,4.5 0,0 11,3 18,10.5 26,11 34,12.5 37,19 35,27.5 29,31 21,27.5 12,26.5 5.5,31 -1.5,25.5 -11,20.7 -21,20.5",
    "83.5,29 94,34 112,41.5 128,46 138,45.5 145,53 143,64 133,68 124,61 108,55.5 90,53.5 75.5,54 79.5,41",
  ),
  createTubularBone("contextBone", "phalanx", { x: 147, y: 58 }, { x: 175, y: 63 }, 17),
  createTubularBone("contextBone", "phalanx", { x: 177, y: 63 }, { x: 196, y: 64 }, 11),
];

export const DISTAL_TIBIA_LATERAL = createContextBone(
  "-13,-110! -13,-50 -16,-26 -21,-8 -18,3 -10,-0.5 0,-3 9,-1.2 16,0.5 20,-10 17,-28 14,-52 14,-110!",
);

/** A right foot from above, in mm, with the midtarsal joint at the origin. */
export const FOOT_DORSOPLANTAR = [
  // Calcaneus, and the talus with its dome.
  createBone("5,1 13,0.5 22,2 23,16 22,36 23,58 18,73 6,76 -3,68 -4,50 -12,34 -8,22 1,14"),
  createBone("-21,4 -15,-4 -5,-5 2,2 3,13 13,22 15,37 10,48 -1,52 -12,47 -17,33 -17,17"),
  createDetail("-12,42 -13,26 -3,21 8,24 10,40"),
  // Navicular, cuboid and the three cuneiforms.
  createContextBone(
    "-27,-8 -24,-19 -12,-23.5 1,-20 7,-12 4,-4.5 -5,-7.5 -16,-6.5 -23,-1.5",
    "7.5,-3.5 10.5,-14 15,-27 18.5,-33 28,-28 26,-16 23,-2",
    "-23,-25 -24,-37 -20,-48 -10,-51 -4.5,-49 -6,-37 -8,-27 -15,-26",
    "-5,-26 -3.5,-35 -1.5,-42 6,-41 5,-31 2,-23",
    "5,-21 7.5,-31 9.5,-38.5 16,-37 12.5,-27 9,-17",
  ),
  createTubularBone("contextBone", "metapodial", { x: 32, y: -26 }, { x: 44, y: -98 }, 12),
  createTubularBone("contextBone", "metapodial", { x: 23, y: -34 }, { x: 28, y: -112 }, 11),
  createTubularBone("contextBone", "metapodial", { x: 13.5, y: -40 }, { x: 13.5, y: -119 }, 11),
  createTubularBone("bone", "metapodial", { x: 3, y: -44 }, { x: -1.6, y: -124 }, 12),
  createTubularBone("bone", "metapodial", { x: -12, y: -53 }, { x: -26, y: -119 }, 21),
  createTubularBone("contextBone", "phalanx", { x: 44, y: -100 }, { x: 46, y: -120 }, 9),
  createTubularBone("contextBone", "phalanx", { x: 46, y: -122 }, { x: 45, y: -134 }, 7),
  createTubularBone("contextBone", "phalanx", { x: 28, y: -114 }, { x: 32, y: -136 }, 9),
  createTubularBone("contextBone", "phalanx", { x: 32, y: -138 }, { x: 33, y: -153 }, 7),
  createTubularBone("contextBone", "phalanx", { x: 14, y: -121 }, { x: 19, y: -145 }, 9),
  createTubularBone("contextBone", "phalanx", { x: 19, y: -147 }, { x: 21, y: -164 }, 7),
  createTubularBone("contextBone", "phalanx", { x: 0, y: -126 }, { x: 5, y: -152 }, 10),
  createTubularBone("contextBone", "phalanx", { x: 5, y: -154 }, { x: 8, y: -172 }, 8),
  createTubularBone("bone", "phalanx", { x: -24, y: -120 }, { x: -16, y: -150 }, 18),
  createTubularBone("contextBone", "phalanx", { x: -15.5, y: -152 }, { x: -9, y: -172 }, 14),
];
