import fc from "fast-check";
import { saveAnnotations } from "../../../src/features/annotation/data/save-annotations";
import { updateImageGeometry } from "../../../src/features/calibration/data/update-image-geometry";
import {
  closeCase,
  createCase,
  deleteCase,
  reopenCase,
  updateCase,
} from "../../../src/features/cases/data/case-commands";
import { deleteFindings, saveFindings } from "../../../src/features/cases/data/findings-commands";
import { saveReferenceValues } from "../../../src/features/comparison/data/save-reference-values";
import { deleteFollowUp, saveFollowUp } from "../../../src/features/follow-ups/data/follow-up-commands";
import { deleteImage, updateImage } from "../../../src/features/images/data/image-commands";
import { TOOL_KEYS } from "../../../src/features/measurement/domain/tool-keys";
import { deletePlan, duplicatePlan, savePlan } from "../../../src/features/osteotomy/data/plan-commands";
import { writeMeasurementPatch } from "../../../src/features/workspace/data/write-measurement-patch";
import { createPatch, createUpdatePatch } from "../../../src/features/workspace/domain/measurement-patch";
import { buildAnnotation } from "../../seed/annotation-builders";
import { buildCompleteCase } from "../../seed/complete-case";
import { buildMeasurement } from "../../seed/measurement-builders";
import { buildFollowUp } from "../../seed/record-builders";
import {
  createTestLibrary,
  importZipBytes,
  loadAllCases,
  readNormalizedCases,
} from "../../testing/create-test-library";
import { createTestReportContext } from "../../testing/create-test-report-context";
import { createMarkerImage } from "../../testing/test-images";
import { assertInvariants } from "../invariants";
import { scaleRunCount } from "../mutations";
import { launchProcess } from "../test-process";
import { calibrateImage, createBackup, exportCase, importImages, setVertical } from "../user-flows";

const writePatch = (app, { imageId }, patch) => writeMeasurementPatch(app, { imageId, patch });
const deleteMeasurement = (app, measurement) =>
  writePatch(app, measurement, createPatch({ deletedIds: [measurement.id] }));

function movePoints(app, measurement, amount) {
  const points = measurement.points.map((point) => ({ ...point, y: point.y * (1 - amount / 20_000) }));
  return writePatch(app, measurement, createUpdatePatch(measurement.id, { points }));
}

const createUndoneAction = (performAction) => async (app, measurement, amount) => {
  const { inversePatch } = await performAction(app, measurement, amount);
  // The undo history outlives a visit to Calibration.
  await calibrateImage(app, measurement.imageId, 50 + amount);
  await writePatch(app, measurement, inversePatch);
};

/** By the kind of record that they act on. `amount` is from 0 to 99. */
const ACTIONS = {
  cases: {
    createCase: (app, { caseRecord }, amount) => createCase(app, { ...caseRecord, label: `Case ${amount}` }),
    editCase: (app, { caseRecord }, age) => updateCase(app, caseRecord.id, { ...caseRecord, age }),
    toggleClosed: (app, { caseRecord: { id, status } }) =>
      status === "closed" ? reopenCase(app, id) : closeCase(app, id),
    saveFindings: (app, { caseRecord }, amount) =>
      saveFindings(app, {
        caseId: caseRecord.id,
        procedureDate: amount % 2 ? "2026-11-02" : null,
        text: "Stable",
        implants: null,
      }),
    deleteFindings: (app, { caseRecord }) => deleteFindings(app, caseRecord.id),
    addFollowUp: (app, { caseRecord, images }) =>
      saveFollowUp(
        app,
        { caseId: caseRecord.id },
        buildFollowUp(caseRecord, { imageIds: images.map(({ id }) => id) }),
      ),
    addImage: async (app, { caseRecord }) =>
      importImages(app, caseRecord.id, [await createMarkerImage().jpeg().toBuffer()]),
    async replaceWithExport(app, contents) {
      const context = await createTestReportContext(contents, { isAnonymized: false });
      const outcomes = await importZipBytes(app, await exportCase(app, { format: "zip", context }));
      expect(outcomes).toMatchObject([{ status: "imported" }]);
      await deleteCase(app, contents.caseRecord.id);
    },
  },
  images: {
    calibrateImage: (app, { id }, amount) => calibrateImage(app, id, 50 + amount),
    removeCalibration: (app, { id }) => updateImageGeometry(app, id, { pxPerMm: null, calibration: null }),
    setVertical: (app, { id }, amount) => setVertical(app, id, amount - 50),
    hideArea: (app, { id }, width) =>
      updateImage(app, id, { redactions: [{ x: 0, y: 0, width, height: 9 }] }),
    annotateImage: (app, image) => saveAnnotations(app, image, [buildAnnotation(image)]),
    deleteImage: (app, { id }) => deleteImage(app, id),
    addMeasurement(app, image, amount) {
      const measurement = buildMeasurement(image, { tool: TOOL_KEYS[amount % TOOL_KEYS.length] });
      return writePatch(app, measurement, createPatch({ insertedRecords: [measurement] }));
    },
  },
  measurements: {
    movePoints,
    deleteMeasurement,
    undoMove: createUndoneAction(movePoints),
    undoDeletion: createUndoneAction(deleteMeasurement),
    saveReferenceValues: (app, { id, values }) => saveReferenceValues(app, id, values),
  },
  plans: {
    changeTarget: (app, plan, amount) =>
      savePlan(app, plan.id, { ...plan, targetMode: "pct", targetValue: 55 + amount / 10 }),
    enterAngle: (app, plan, amount) =>
      savePlan(app, plan.id, { ...plan, targetMode: "angle", targetValue: 5 + amount / 10 }),
    duplicatePlan: (app, plan) => duplicatePlan(app, plan),
    deletePlan: (app, plan) => deletePlan(app, plan),
  },
  followUps: { deleteFollowUp: (app, followUp) => deleteFollowUp(app, followUp) },
};

const actionKeys = Object.entries(ACTIONS).flatMap(([kind, actions]) =>
  Object.keys(actions).map((name) => ({ kind, name })),
);
const stepArbitrary = fc.record({
  action: fc.constantFrom(...actionKeys),
  targetIndex: fc.nat(99),
  amount: fc.nat(99),
});

async function performStep(app, { action: { kind, name }, targetIndex, amount }) {
  const cases = await loadAllCases(app.database);
  const targets = kind === "cases" ? cases : cases.flatMap((contents) => contents[kind]);
  if (targets.length > 0) await ACTIONS[kind][name](app, targets[targetIndex % targets.length], amount);
}

function checkSequences(seed, runSequence) {
  const sequenceArbitrary = fc.array(fc.noBias(stepArbitrary), { maxLength: 40, size: "max" });
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) =>
    runSequence(await launchProcess(await createTestLibrary(buildCompleteCase())), steps),
  );
  return fc.assert(property, { seed, numRuns: scaleRunCount(10) });
}

test("every action of a random sequence keeps the invariants", () =>
  checkSequences(1, async (app, steps) => {
    for (const step of steps) {
      await performStep(app, step);
      await assertInvariants(app);
    }
  }));

test("a backup after a random sequence restores the same library", () =>
  checkSequences(2, async (app, steps) => {
    for (const step of steps) await performStep(app, step);
    const restoredApp = await launchProcess(await createTestLibrary());

    await importZipBytes(restoredApp, await createBackup(app));

    expect(await readNormalizedCases(restoredApp)).toEqual(await readNormalizedCases(app));
  }));
