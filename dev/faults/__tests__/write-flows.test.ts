import { upsertDraft } from "../../../src/core/drafts/draft-repository";
import { StorageFullError } from "../../../src/core/errors";
import { updatePreferences } from "../../../src/core/preferences/preferences-repository";
import { saveAnnotations } from "../../../src/features/annotation/data/save-annotations";
import { deleteMeasurement } from "../../../src/features/case-detail/data/delete-measurement";
import {
  closeCase,
  createCase,
  deleteCase,
  getCaseDraftScope,
  updateCase,
} from "../../../src/features/cases/data/case-commands";
import { deleteFindings, saveFindings } from "../../../src/features/cases/data/findings-commands";
import { saveReferenceValues } from "../../../src/features/comparison/data/save-reference-values";
import { listPictureOptions } from "../../../src/features/export/domain/export-request";
import { deleteFollowUp, saveFollowUp } from "../../../src/features/follow-ups/data/follow-up-commands";
import { deleteImage, updateImage } from "../../../src/features/images/data/image-commands";
import { deletePlan, duplicatePlan, savePlan } from "../../../src/features/osteotomy/data/plan-commands";
import { storeSampleCase } from "../../../src/features/sample-case/data/store-sample-case";
import { deleteAllData } from "../../../src/features/settings/data/delete-all-data";
import { writeMeasurementPatch } from "../../../src/features/workspace/data/write-measurement-patch";
import { createPatch, createUpdatePatch } from "../../../src/features/workspace/domain/measurement-patch";
import { buildAnnotation } from "../../seed/annotation-builders";
import { buildCompleteCase } from "../../seed/complete-case";
import { buildMeasurement } from "../../seed/measurement-builders";
import { buildPlan } from "../../seed/plan-builders";
import { buildDicomFile } from "../../testing/build-dicom-file";
import { createTestLibrary, importZipBytes, loadAllCases } from "../../testing/create-test-library";
import { createTestReportContext } from "../../testing/create-test-report-context";
import { createMarkerImage } from "../../testing/test-images";
import { FAULT_KINDS, sweepFaults, type FaultKind } from "../fault-injector";
import { assertInvariants } from "../invariants";
import { readSnapshot } from "../library-snapshot";
import { launchProcess, type TestProcess } from "../test-process";
import { calibrateImage, createBackup, exportCase, importImages, setVertical } from "../user-flows";

type Flow = (app: TestProcess) => Promise<unknown>;

const records = buildCompleteCase();
const [caseRecord] = records.cases;
const [image] = records.images;
const [measurement] = records.measurements;
const [plan] = records.plans;
const [followUp] = records.followUps;
const caseId = caseRecord.id;
const otherMeasurement = buildMeasurement(image);
const otherPlan = buildPlan(otherMeasurement, image);
const movedPoints = measurement.points.map((point) => ({ ...point, y: point.y * 0.99 }));

let context, photograph, caseZip, oneCaseBackup, twoCaseBackup;

const launchSeededApp = async () => launchProcess(await createSeededLibrary());
const writePatch = (app, patch) => writeMeasurementPatch(app, { imageId: image.id, patch });

async function createSeededLibrary() {
  const library = await createTestLibrary(records);
  for (const id of [null, caseId]) await upsertDraft(library.database, getCaseDraftScope(id), {});
  return library;
}

beforeAll(async () => {
  const app = await launchSeededApp();
  context = await createTestReportContext((await loadAllCases(app.database))[0]);
  photograph = await createMarkerImage().jpeg().toBuffer();
  caseZip = await exportCase(app, { format: "zip", context });

  await deleteAllData(app);
  for (const label of ["First", "Second"]) {
    await importImages(app, await createCase(app, { ...caseRecord, label }), [photograph]);
  }
  twoCaseBackup = await createBackup(app);
  const [, lastOutcome] = await importZipBytes(await createTestLibrary(), twoCaseBackup);
  await deleteCase(app, lastOutcome.caseId);
  oneCaseBackup = await createBackup(app);
});

const FLOWS: Record<string, Flow> = {
  "creating a case": (app) => createCase(app, caseRecord),
  "editing a case": (app) => updateCase(app, caseId, { ...caseRecord, label: "Edited" }),
  "closing a case": (app) => closeCase(app, caseId),
  "deleting a case": (app) => deleteCase(app, caseId),
  "saving findings": (app) => saveFindings(app, { ...records.findings[0], procedureDate: null }),
  "deleting findings": (app) => deleteFindings(app, caseId),
  "adding a follow-up": (app) => saveFollowUp(app, { caseId }, followUp),
  "editing a follow-up": (app) =>
    saveFollowUp(app, { caseId, followUpId: followUp.id }, { ...followUp, imageIds: [image.id] }),
  "deleting a follow-up": (app) => deleteFollowUp(app, followUp),
  "importing images": (app) => importImages(app, caseId, [photograph, buildDicomFile({ bitsAllocated: 8 })]),
  "editing an image": (app) => updateImage(app, image.id, { stage: "postop", caption: "Standing" }),
  "changing hidden areas": (app) => updateImage(app, image.id, { redactions: [] }),
  "deleting an image": (app) => deleteImage(app, image.id),
  recalibrating: (app) => calibrateImage(app, image.id, 25),
  "setting the vertical": (app) => setVertical(app, image.id, 50),
  "saving a measurement": (app) => writePatch(app, createPatch({ insertedRecords: [otherMeasurement] })),
  "editing a measurement with plans": (app) =>
    writePatch(app, createUpdatePatch(measurement.id, { points: movedPoints })),
  "deleting a measurement in the workspace": (app) =>
    writePatch(app, createPatch({ deletedIds: [measurement.id] })),
  "undoing the deletion of a measurement": (app) =>
    writePatch(app, createPatch({ insertedRecords: [otherMeasurement], restoredPlans: [otherPlan] })),
  "deleting a measurement in Case Detail": (app) => deleteMeasurement(app, caseId, measurement.id),
  "saving reference values": (app) => saveReferenceValues(app, measurement.id, { hka: -8 }),
  "saving annotations": (app) =>
    saveAnnotations(app, image, [buildAnnotation(image), buildAnnotation(image)]),
  "adding a plan": (app) => savePlan(app, null, { ...plan, targetValue: 55 }),
  "editing a plan": (app) => savePlan(app, plan.id, { ...plan, targetValue: 55 }),
  "duplicating a plan": (app) => duplicatePlan(app, plan),
  "deleting a plan": (app) => deletePlan(app, plan),
  "adding the sample case": (app) =>
    storeSampleCase(app, app.services, context.i18n.getFixedT(null, "sample")),
  "exporting a PNG": (app) =>
    exportCase(app, { format: "png", context, picture: listPictureOptions(context)[0] }),
  "exporting a PDF": (app) => exportCase(app, { format: "pdf", context }),
  "exporting a ZIP": (app) => exportCase(app, { format: "zip", context }),
  "backing up": createBackup,
  "importing a case": (app) => importZipBytes(app, caseZip),
  "changing preferences": (app) => updatePreferences(app.database, { precision: 0 }),
  "deleting all data": deleteAllData,
};

async function readSnapshotAfter(runFlow: Flow) {
  const app = await launchSeededApp();
  await runFlow(app);
  await assertInvariants(app);
  return readSnapshot(app);
}

/** `intermediateSnapshots` are the states, other than the initial one, in which a failure may leave `runFlow`. */
async function expectAtomicFlow(kind: FaultKind, runFlow: Flow, intermediateSnapshots = []) {
  const finalSnapshot = await readSnapshotAfter(runFlow);
  let library = await createSeededLibrary();
  const initialSnapshot = await readSnapshot(library);
  const failureSnapshots = [initialSnapshot, ...intermediateSnapshots];

  await sweepFaults(kind, async (injector) => {
    const app = await launchProcess(library, injector);
    injector.startCounting();
    const [result] = await Promise.allSettled([runFlow(app)]);
    const snapshot = await readSnapshot(kind === "processKill" ? await launchProcess(library) : library);

    if (result.status === "fulfilled") {
      expect(snapshot).toEqual(finalSnapshot);
    } else if (kind === "processKill") {
      expect([...failureSnapshots, finalSnapshot]).toContainEqual(snapshot);
    } else {
      expect(result.reason).toBeInstanceOf(StorageFullError);
      expect(failureSnapshots).toContainEqual(snapshot);
    }
    // An unchanged library is used again, so that each attempt is also a retry of the previous one.
    const hasChanged = JSON.stringify(snapshot) !== JSON.stringify(initialSnapshot);
    if (hasChanged && injector.hasFailed) library = await createSeededLibrary();
  });
}

describe.each(FAULT_KINDS)("with a %s fault at each storage call", (kind) => {
  test.each(Object.entries(FLOWS))("%s is atomic", (_name, runFlow) => expectAtomicFlow(kind, runFlow));

  test("restoring is atomic for each case", async () => {
    const oneCaseSnapshot = await readSnapshotAfter((app) => importZipBytes(app, oneCaseBackup));

    await expectAtomicFlow(kind, (app) => importZipBytes(app, twoCaseBackup), [oneCaseSnapshot]);
  });
});
