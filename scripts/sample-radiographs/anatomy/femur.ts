import { CONDYLES, HIP } from "./landmarks";
import type { Bone } from "./model";

const FEMUR: Bone = {
  outlines: [
    [
      ...HIP.parseContour(
        `-18.5,190 -22.5,140 -24.5,105 -24,80 -21.5,60 -16,43 -8,31 1,25.5 9,22.6 17,17 24,0 17,-17 0,-24
         -15,-18.7 -22,-9.6 -26.5,-2.5 -34,2 -42,3.5 -47,1.5 -53,-3 -58,-2 -65,5 -71,17 -73,29 -70.5,37
         -64.5,49 -59.5,66 -56.5,88 -52,140 -47,190`,
      ),
      ...CONDYLES.parseContour(
        `-36.5,-180 -33,-140 -30.5,-105 -30,-78 -31.5,-60 -35.5,-48 -40,-38 -42,-29 -41,-22 -39.3,-17
         -39.8,-11 -38.5,-4.5 -33,-0.8 -25,0 -16,-1.2 -8,-4.2 -1,-6.8 4,-6.6 9,-3.8 15,-1 24,0 33,-0.4
         38.5,-1.6 40.6,-5 40,-12 42.5,-21 44.5,-31 42.5,-41 38.5,-47 32,-52.5 23,-65 13,-86 5,-112
         -1.5,-143 -7,-180`,
      ),
    ],
  ],
  depthRatio: 0.92,
  endRoundness: 0.55,
  cortexProfile: [
    [-432, 0.2],
    [-400, 0.6],
    [-378, 2.2],
    [-350, 5.5],
    [-310, 7.6],
    [-240, 7.4],
    [-170, 5.4],
    [-110, 3.1],
    [-65, 1.5],
    [-38, 0.15],
  ],
  trajectories: [
    HIP.parseContour("-30,130 -26,70 -15,35 -4,8 2,-22"),
    HIP.parseContour("-50,130 -56,60 -48,25 -28,7 -12,4"),
    CONDYLES.parseContour("-28,-180 -21,-80 -26,-2"),
    CONDYLES.parseContour("-14,-180 8,-80 24,-35 26,-2"),
  ],
  bands: [
    // Calcar, principal compressive trabeculae, Ward's triangle and the marrow of the trochanter.
    HIP.createBand("-27,85 -23.5,60 -17.5,42 -9,30 3,23", 2, 0.26),
    HIP.createBand("-18,40 -7,17 0,-5 3,-26", 6, 0.16),
    HIP.createBand("-18,10 -28,24 -40,50", 7, -0.13),
    HIP.createBand("-56,-4 -61,18 -54,48", 8, -0.11),
    // Trochanteric fossa, intertrochanteric crest and physeal scar.
    HIP.createBand("-55,-3 -49,5 -47,12 -48,18 -40,25", 0.9, 0.16),
    HIP.createBand("-48,14 -39,28 -31,44 -24,58", 2.2, 0.06),
    HIP.createBand("-21,-8 -8,-7 6,0 16,14", 0.7, 0.05),
    // Fatty marrow of the medullary canal, and the linea aspera.
    HIP.createBand("-41,55 -37,140 -31,220 -22,330", 5, -0.14),
    HIP.createBand("-44,75 -37,150 -31,230 -30,310", 1.6, 0.07),
    // Walls and hollow of the intercondylar notch.
    CONDYLES.createBand("8,-3 10,-11 10,-22 7,-34", 0.9, 0.13),
    CONDYLES.createBand("-6,-4 -9,-12 -11,-21 -9,-30", 1.1, 0.06),
    CONDYLES.createBand("0,0 0,-14 -1,-32", 6, -0.09),
    // Posterior condyles and subchondral bone.
    CONDYLES.createBand("-24,6 -24,-14 -22,-44", 9, 0.1),
    CONDYLES.createBand("25,6 25,-14 25,-44", 9, 0.09),
    CONDYLES.createBand("8,-5 15,-2 24,-1 33,-1.4 40,-3", 1.5, 0.22),
    CONDYLES.createBand("-39,-5 -33,-1.5 -25,-0.7 -16,-2 -4,-6.5", 0.8, 0.1),
    // Popliteal groove, physeal scar and metaphyseal marrow.
    CONDYLES.createBand("-38,-41 -40.5,-29 -38.5,-21 -36,-16 -36,-8", 0.7, 0.14),
    CONDYLES.createBand("-37,-32 -22,-28.5 -6,-29 10,-31 24,-30 38,-35", 0.8, 0.035),
    CONDYLES.createBand("-14,-130 -7,-78 0,-36", 13, -0.1),
  ],
};

const LESSER_TROCHANTER = HIP.createCancellousBone(
  "-21,49 -16,55 -12,61 -12.5,68 -18,76 -23,86 -27,96 -33,70",
  1.25,
);

const TROCHANTERIC_CREST = HIP.createCancellousBone("-55,-1 -48,-4.5 -42,-2 -41,7 -42,19 -49,13", 0.4);

const PATELLA = CONDYLES.createCancellousBone(
  "0,-14 -9,-19 -19,-28 -24.5,-40 -21,-52 -10,-57.5 4,-56.5 16,-51 21.5,-41 18,-29 9,-19",
  0.48,
  [CONDYLES.createBand("-22,-33 -9,-21 0,-16 9,-21 20,-34", 1.6, 0.05)],
);

export const THIGH_BONES = [FEMUR, LESSER_TROCHANTER, TROCHANTERIC_CREST, PATELLA];
