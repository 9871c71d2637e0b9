import { JointFrame } from "./model";

// A right leg in 8° of varus. The deformity is tibial: the LDFA is normal and the MPTA is not.

export const HIP = new JointFrame({ x: 18.8, y: -429.6 }, 0);
export const CONDYLES = new JointFrame({ x: 0, y: 3.4 }, 4.1);
export const PLATEAU = new JointFrame({ x: 0, y: 6.8 }, 1.9);
export const ANKLE = new JointFrame({ x: 35.6, y: 358.3 }, -4);

export const FEMORAL_LANDMARKS = {
  hipCenter: HIP.origin,
  kneeCenter: { x: 0, y: 0 },
  condyleMedial: CONDYLES.getPoint(24, 0),
  condyleLateral: CONDYLES.getPoint(-25, 0),
};

export const PLATEAU_LANDMARKS = {
  plateauMedial: PLATEAU.getPoint(38, 0),
  plateauLateral: PLATEAU.getPoint(-38, 0),
};

/** The cut of a medial opening-wedge high tibial osteotomy. */
export const HINGE = PLATEAU.getPoint(-30, 16);
export const CUT_END = PLATEAU.getPoint(28.3, 37.5);
