import assert from "node:assert";
import { IMAGE_DIRECTORY } from "../../src/core/services/file-store";
import type { AppStorage } from "../../src/core/storage/app-storage";
import { REOPENED_STATUS } from "../../src/features/cases/domain/case-status";
import { recomputeMeasurement } from "../../src/features/measurement/domain/compute-measurement";
import { recomputePlan } from "../../src/features/osteotomy/domain/recompute-plan";
import type { CaseContents } from "../../src/features/report/domain/case-contents";
import { loadAllCases } from "../testing/create-test-library";

/** An entered angle is stored as the HKA that it yields, and solving for that HKA rounds differently. */
const TOLERANCE = 1e-6;

function assertCloseValues(stored: unknown, expected: unknown, path: string): void {
  if (typeof stored === "number" && typeof expected === "number") {
    assert(Math.abs(stored - expected) < TOLERANCE, `${path} must be ${expected}, received ${stored}`);
  } else if (
    typeof stored === "object" &&
    stored !== null &&
    typeof expected === "object" &&
    expected !== null
  ) {
    for (const key of Object.keys({ ...stored, ...expected })) {
      assertCloseValues(Reflect.get(stored, key), Reflect.get(expected, key), `${path}.${key}`);
    }
  } else {
    assert.strictEqual(stored, expected, `${path} must be ${expected}, received ${stored}`);
  }
}

function assertCurrentValues({ images, measurements, plans }: CaseContents): void {
  for (const image of images) {
    for (const measurement of measurements.filter(({ imageId }) => imageId === image.id)) {
      assertCloseValues(measurement, recomputeMeasurement(measurement, image), "measurement");
      for (const plan of plans.filter(({ sourceMeasurementId }) => sourceMeasurementId === measurement.id)) {
        assertCloseValues(plan, recomputePlan(plan, measurement, image), "plan");
      }
    }
  }
}

function assertConsistentStatus({ caseRecord: { status }, findings, followUps }: CaseContents): void {
  // The user sets these two by closing and reopening a case.
  if (status === "closed" || status === REOPENED_STATUS) return;
  const operatedStatus = followUps.length > 0 ? "followUp" : "operated";
  assert.strictEqual(status, findings?.procedureDate ? operatedStatus : "planning");
}

/** Asserts what holds for every library between two user actions. */
export async function assertInvariants({ database, fileStore }: AppStorage): Promise<void> {
  assert.deepEqual(await database.executeSql("PRAGMA foreign_key_check"), []);
  const cases = await loadAllCases(database);
  cases.forEach(assertCurrentValues);
  cases.forEach(assertConsistentStatus);
  const referencedPaths = cases
    .flatMap(({ images }) => images)
    .flatMap(({ filePath, thumbPath }) => [filePath, thumbPath]);
  assert.deepEqual((await fileStore.listFiles(IMAGE_DIRECTORY)).sort(), referencedPaths.sort());
}
