import { upsertDraft } from "../../../src/core/drafts/draft-repository";
import { updateImageGeometry } from "../../../src/features/calibration/data/update-image-geometry";
import { deleteMeasurement } from "../../../src/features/case-detail/data/delete-measurement";
import {
  closeCase,
  createCase,
  deleteCase,
  getCaseDraftScope,
  updateCase,
} from "../../../src/features/cases/data/case-commands";
import { getFindingsDraftScope, saveFindings } from "../../../src/features/cases/data/findings-commands";
import { saveReferenceValues } from "../../../src/features/comparison/data/save-reference-values";
import {
  deleteFollowUp,
  getFollowUpDraftScope,
  saveFollowUp,
} from "../../../src/features/follow-ups/data/follow-up-commands";
import { updateImage } from "../../../src/features/images/data/image-commands";
import { getPlanDraftId, savePlan } from "../../../src/features/osteotomy/data/plan-commands";
import { deleteAllData } from "../../../src/features/settings/data/delete-all-data";
import { loadWorkspaceSource } from "../../../src/features/workspace/data/workspace-source";
import { writeMeasurementPatch } from "../../../src/features/workspace/data/write-measurement-patch";
import { createPatch } from "../../../src/features/workspace/domain/measurement-patch";
import { buildCompleteCase } from "../../seed/complete-case";
import { buildMeasurement } from "../../seed/measurement-builders";
import { createTestLibrary } from "../../testing/create-test-library";
import { sweepFaults } from "../fault-injector";
import { launchProcess } from "../test-process";

const records = buildCompleteCase();
const [caseRecord] = records.cases;
const [image] = records.images;
const [measurement] = records.measurements;
const [plan] = records.plans;
const [followUp] = records.followUps;
const caseId = caseRecord.id;
const imageId = image.id;
const imageScope = { id: `workspace:${imageId}`, caseId: null, imageId };
const halfPlacedMeasurement = buildMeasurement(image, { points: measurement.points.slice(0, 2) });

async function createLibraryWithDraft(scope, content: unknown = {}) {
  const library = await createTestLibrary(records);
  await upsertDraft(library.database, scope, content);
  return library;
}

const countDrafts = async ({ database }) => (await database.executeSql("SELECT id FROM drafts")).length;

test.each([
  ["a new case", getCaseDraftScope(null), (app) => createCase(app, caseRecord)],
  ["an edited case", getCaseDraftScope(caseId), (app) => updateCase(app, caseId, caseRecord)],
  ["findings", getFindingsDraftScope(caseId), (app) => saveFindings(app, records.findings[0])],
  ["a follow-up", getFollowUpDraftScope({ caseId }), (app) => saveFollowUp(app, { caseId }, followUp)],
  ["image details", imageScope, (app) => updateImage(app, imageId, { caption: "Standing" }, imageScope.id)],
  ["a calibration", imageScope, (app) => updateImageGeometry(app, imageId, image, imageScope.id)],
  [
    "reference values",
    imageScope,
    (app) => saveReferenceValues(app, measurement.id, { hka: -8 }, imageScope.id),
  ],
  ["a plan", imageScope, (app) => savePlan(app, null, plan, imageScope.id)],
  [
    "a measurement",
    imageScope,
    (app) => writeMeasurementPatch(app, { imageId, patch: createPatch({}), obsoleteDraftId: imageScope.id }),
  ],
])("a kill while saving %s keeps the draft exactly when the save is lost", (_name, scope, saveWork) =>
  sweepFaults("processKill", async (injector) => {
    const library = await createLibraryWithDraft(scope);
    const app = await launchProcess(library, injector);
    injector.startCounting();

    const [{ status }] = await Promise.allSettled([saveWork(app)]);

    expect(await countDrafts(await launchProcess(library))).toBe(status === "fulfilled" ? 0 : 1);
  }),
);

test.each([
  ["its case", getFindingsDraftScope(caseId), (app) => deleteCase(app, caseId)],
  ["the case of its image", imageScope, (app) => deleteCase(app, caseId)],
  [
    "its follow-up",
    getFollowUpDraftScope({ caseId, followUpId: followUp.id }),
    (app) => deleteFollowUp(app, followUp),
  ],
  [
    "the measurement of its plan",
    { ...imageScope, id: getPlanDraftId(plan.id) },
    (app) => deleteMeasurement(app, caseId, measurement.id),
  ],
  ["all data", getCaseDraftScope(null), deleteAllData],
])("a draft is deleted with %s", async (_name, scope, deleteOwner) => {
  const library = await createLibraryWithDraft(scope);

  await deleteOwner(library);

  expect(await countDrafts(library)).toBe(0);
});

test("closing a case keeps the draft of its details", async () => {
  const library = await createLibraryWithDraft(getCaseDraftScope(caseId));

  await closeCase(library, caseId);

  expect(await countDrafts(library)).toBe(1);
});

test("an unsaved edit does not bring back a deleted measurement", async () => {
  const library = await createLibraryWithDraft(imageScope, [measurement]);

  await deleteMeasurement(library, caseId, measurement.id);

  expect((await loadWorkspaceSource(library.database, imageId)).drafts).toEqual([]);
});

test("a half-placed measurement survives a restart and the deletion of another measurement", async () => {
  const app = await launchProcess(await createLibraryWithDraft(imageScope, [halfPlacedMeasurement]));

  await deleteMeasurement(app, caseId, measurement.id);

  expect((await loadWorkspaceSource(app.database, imageId)).drafts).toEqual([halfPlacedMeasurement]);
});
