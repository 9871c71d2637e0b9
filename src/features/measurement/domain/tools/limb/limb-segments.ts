import { DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import type { LandmarkPair, SegmentDefinition } from "../../tool-definition";

export const CONDYLE_PAIR: LandmarkPair = ["condyleMedial", "condyleLateral"];
export const PLATEAU_PAIR: LandmarkPair = ["plateauMedial", "plateauLateral"];

export const FEMORAL_AXIS: SegmentDefinition = { ends: ["hipCenter", "kneeCenter"], color: PROXIMAL_COLOR };
export const TIBIAL_AXIS: SegmentDefinition = { ends: ["kneeCenter", "ankleCenter"], color: DISTAL_COLOR };
export const CONDYLE_LINE: SegmentDefinition = { ends: CONDYLE_PAIR, color: PROXIMAL_COLOR, overhang: 0.35 };
export const PLATEAU_LINE: SegmentDefinition = { ends: PLATEAU_PAIR, color: DISTAL_COLOR, overhang: 0.15 };
