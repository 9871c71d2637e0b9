import { subHours } from "date-fns/subHours";
import { CASE_STATUSES, type Case } from "../../src/features/cases/domain/case";
import { buildCase, SEED_INSTANT } from "./record-builders";

const CONDITIONS: Pick<Case, "region" | "side" | "diagnosis">[] = [
  { region: "knee", side: "R", diagnosis: "Medial compartment osteoarthritis with tibial varus" },
  { region: "hip", side: "L", diagnosis: "Acetabular dysplasia" },
  { region: "spine", side: "NA", diagnosis: "Adolescent idiopathic scoliosis" },
  { region: "footAnkle", side: "bilateral", diagnosis: "Hallux valgus" },
  { region: "upperLimb", side: "L", diagnosis: "Malunion of the distal radius" },
];

/** Returns "Case 1" to "Case <caseCount>", in the order in which the library lists them. */
export function buildLibraryCases(caseCount: number): Case[] {
  return Array.from({ length: caseCount }, (_, index) => {
    const instant = subHours(SEED_INSTANT, 6 * index).toISOString();
    return buildCase({
      ...CONDITIONS[index % CONDITIONS.length],
      label: `Case ${index + 1}`,
      status: CASE_STATUSES[index % CASE_STATUSES.length],
      createdAt: instant,
      updatedAt: instant,
    });
  });
}
