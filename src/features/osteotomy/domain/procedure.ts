import type { Procedure } from "./osteotomy-plan";

export const WEDGE_TYPES = ["opening", "closing"] as const;

export type Bone = "femur" | "tibia";
export type WedgeType = (typeof WEDGE_TYPES)[number];
export type Cortex = "medial" | "lateral";

const PROCEDURES_BY_BONE: Record<Bone, Record<WedgeType, Procedure>> = {
  femur: { opening: "DFO_open", closing: "DFO_close" },
  tibia: { opening: "HTO_open", closing: "HTO_close" },
};

export function getProcedure(bone: Bone, wedgeType: WedgeType): Procedure {
  return PROCEDURES_BY_BONE[bone][wedgeType];
}

export function getBone(procedure: Procedure): Bone {
  return procedure.startsWith("HTO") ? "tibia" : "femur";
}

export function getWedgeType(procedure: Procedure): WedgeType {
  return procedure.endsWith("open") ? "opening" : "closing";
}

/** Returns the procedure on the same bone with the other wedge type. */
export function getOppositeProcedure(procedure: Procedure): Procedure {
  return getProcedure(getBone(procedure), getWedgeType(procedure) === "opening" ? "closing" : "opening");
}
