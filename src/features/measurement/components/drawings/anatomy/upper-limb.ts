import { createBone, createContextBone, createDetail, createTubularBone } from "./anatomy-part";

// Every view shows a right limb, in mm.

export const WRIST_FRONTAL = [
  // Radius and ulna.
  createBone(
    `-11,70! -11,35 -11.5,20 -14,9 -16,-2 -15,-9 -12.5,-11.7 -9,-8.5 -3,-4 4,-1.8 14.5,0! 14,7 10,14
     7.5,26 6.5,45 6.5,70!`,
    "16,4 18,0.8 23,0.5 28,1 29.5,-3 32,-4 35,2 34.5,11 33,24 33,70! 22,70! 21.5,28 19.5,16 16.5,9",
  ),
  // Scaphoid, lunate, triquetrum, hamate, capitate, trapezoid and trapezium.
  createContextBone(
    "4,-4.5 -2,-6.5 -8,-12 -10,-18 -6,-23 -0.5,-24 1.5,-17.5 4.8,-11.5",
    "7,-4.2 13,-2.7 19,-4.5 18,-9 14,-12.5 10,-12 7,-11",
    "17.5,-13.5 22,-7.5 27,-10 30,-17 27,-23 22.5,-20",
    "16,-17 21,-23 25,-29 22,-35 15.5,-35 15.2,-25",
    "3.7,-18 8,-14 13,-15.5 13.3,-24 12,-34 5,-35.5 2,-31 2.5,-25",
    "0,-27 0,-32 -5,-35 -8.5,-31 -6.5,-25.8",
    "-10.5,-22 -9.3,-26 -11.5,-33 -16,-31 -20,-26 -16,-21.5",
  ),
  createTubularBone("contextBone", "metapodial", { x: -18, y: -32 }, { x: -45, y: -66 }, 13),
  createTubularBone("contextBone", "metapodial", { x: -6, y: -37 }, { x: -11, y: -100 }, 13),
  createTubularBone("contextBone", "metapodial", { x: 7, y: -37.5 }, { x: 8, y: -98 }, 11),
  createTubularBone("contextBone", "metapodial", { x: 17.5, y: -37.5 }, { x: 24, y: -90 }, 9),
  createTubularBone("contextBone", "metapodial", { x: 27, y: -34 }, { x: 41, y: -83 }, 10),
];

/** Volar is on the right. */
export const WRIST_LATERAL = [
  createBone(
    "-8.5,70! -8.5,32 -10,16 -12.5,6 -12,0 -10,-2.2! -5,1.8 2,3.6 11,2! 12.5,6 9.5,14 5.5,25 4.5,40 4.5,70!",
  ),
  // Scaphoid and trapezium, behind lunate and capitate.
  createContextBone("5,-8 12,-10 19,-18 18,-24 12,-23 6,-16", "12,-26 19,-26 23,-31 18,-36 11,-33"),
  createContextBone(
    "-7,-4.5 -3,-0.5 3,1 9,-1.5 11,-7 8.5,-11! 5,-7.8 0,-7.3 -5,-10.5!",
    "-4,-14 1,-9.5 6.5,-12.5 7,-21 8,-30 0,-32 -7,-30 -5,-21",
  ),
  createTubularBone("contextBone", "metapodial", { x: 21, y: -36 }, { x: 42, y: -72 }, 12),
  createTubularBone("contextBone", "metapodial", { x: 0, y: -34 }, { x: -1, y: -92 }, 14),
];

/** At about six years, when the capitellar physis is open and the trochlea is not yet ossified. */
export const CHILD_ELBOW = [
  // Ulna, radius, radial head and medial epicondyle.
  createContextBone(
    "-2,21 2,13 10,11 18,14 20,23 15,35 10,52 5,90! -7,90! -3,52 -3,34",
    "-21,28 -14,27.6 -7,28.5 -9.5,36 -8,47 -12,62 -15,90! -26,90! -21,56 -19,38",
    "-20,22.5 -14,21.3 -8,23 -9,25.3 -19,25",
    "29.5,-6 32.5,-3 31.5,3.5 27.5,4.5 29,-1",
  ),
  // Humerus and capitellum.
  createBone(
    `-9,-100! -9.5,-48 -13,-28 -20,-12 -23,-3 -21,1.5 -12,4.5 -3,7.3 5,6 14,7.5 22,4 27,-3 25,-10 16,-24
     10.5,-44 9,-100!`,
    "-20,6 -12,7.5 -4.5,10.8 -6,16 -13,18 -19.5,13",
  ),
  createDetail("3,-3 -5,-5 -7,-11 2,-19 12,-12 11,-5 3,-3"),
];

export const SHOULDER = [
  createContextBone("15,-44 19,-49 38,-47 62,-48 100,-42 100,-32 62,-39 38,-39 24,-40"),
  // Scapular body and humerus, then the acromion with the spine, then the coracoid.
  createBone(
    "22,-19! 25.5,-10 27,2 26,15! 35,17 46,31 60,60 74,82 84,70 88,20 86,-26 74,-31 56,-24 44,-20 32,-22",
    `0,-22.5 14,-17 22,-2 20.5,11 13,16.5 6,27 2,45 0,100! -20,100! -20,45 -22,24 -27,8 -27.5,-6 -23,-12.5
     -18.5,-14.5! -11,-20.3`,
  ),
  createBone(
    "-11.5,-30 -10.5,-35 2,-40 17,-41 28,-35 42,-27 86,-18 86,-13 52,-17 37,-21.5 24,-30.5 12,-32.5 0,-30.5",
  ),
  createDetail("46,-16 39,-16 33,-11 33,-4 39,-4 46,-9", "-17,-12 -14,4 -12,26"),
];
