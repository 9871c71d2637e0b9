import fc from "fast-check";
import { buildAnnotation } from "../../../../../dev/seed/annotation-builders";
import { buildMeasurement, buildPoints } from "../../../../../dev/seed/measurement-builders";
import { buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage, SEED_INSTANT } from "../../../../../dev/seed/record-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { upsertDraft } from "../../../../core/drafts/draft-repository";
import { upsertAnnotation } from "../../../annotation/data/annotation-repository";
import { canRedo, canUndo } from "../../../canvas/domain/history";
import { upsertImage } from "../../../images/data/image-repository";
import { upsertMeasurement } from "../../../measurement/data/measurement-repository";
import { upsertPlan } from "../../../osteotomy/data/plan-repository";
import { loadImageRecords } from "../../data/load-image-records";
import { loadWorkspaceSource } from "../../data/workspace-source";
import { createPatch, createSavePatch, createUpdatePatch } from "../../domain/measurement-patch";
import { NO_DRAFT } from "../../domain/snapshot";
import { createWorkspaceStore } from "../workspace-store";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const limb = buildMeasurement(image);
const plan = buildPlan(limb, image);
const annotation = buildAnnotation(image);
const deleteLimbPatch = createPatch({ deletedIds: [limb.id] });

function createAnklePatch(measurementId, ankleX) {
  const points = buildPoints({ ...TOOL_COORDINATES.coronalLimb, ankleCenter: [ankleX, 2200] });
  return createUpdatePatch(measurementId, { points });
}

async function openStore(records = {}) {
  const storage = await createTestStorage({ cases: [caseRecord], images: [image], ...records });
  const { database } = storage;
  const store = createWorkspaceStore(storage, await loadWorkspaceSource(database, image.id));
  const { actions } = store.getState();
  return {
    ...actions,
    database,
    getState: store.getState,
    loadRecords: () => loadImageRecords(database, image.id),
    undoStep: (confirmEffects = async () => true) => actions.stepHistory("undo", confirmEffects),
    redoStep: () => actions.stepHistory("redo", async () => true),
    setReadOnly: (isReadOnly) => database.executeSql(`PRAGMA query_only = ${isReadOnly}`),
    saveDraft(draft) {
      actions.editSnapshot({ drafts: [draft] });
      return actions.commitPatch(
        createSavePatch([draft], store.getState().records, draft.createdAt),
        NO_DRAFT,
      );
    },
  };
}

describe("saving", () => {
  test("undo removes the record and returns to the draft", async () => {
    const workspace = await openStore();
    await workspace.saveDraft(limb);

    await workspace.undoStep();

    expect((await workspace.loadRecords()).measurements).toEqual([]);
    expect(workspace.getState().history.present.drafts).toEqual([limb]);
  });

  test("deletes the autosaved draft in the same transaction", async () => {
    const workspace = await openStore();
    const scope = { id: workspace.getState().source.draftId, caseId: caseRecord.id, imageId: image.id };
    await upsertDraft(workspace.database, scope, [limb]);

    await workspace.saveDraft(limb);

    expect((await loadWorkspaceSource(workspace.database, image.id)).drafts).toEqual([]);
  });

  test("keeps the draft when the write fails", async () => {
    const workspace = await openStore();
    await workspace.setReadOnly(true);

    await expect(workspace.saveDraft(limb)).rejects.toThrow("readonly");

    expect(workspace.getState()).toMatchObject({
      isWriting: false,
      history: { present: { drafts: [limb] } },
    });
  });

  test("keeps a note that was stored after the edit began", async () => {
    const workspace = await openStore({ measurements: [{ ...limb, note: "Rotated film" }] });

    await workspace.saveDraft(limb);

    expect((await workspace.loadRecords()).measurements[0].note).toBe("Rotated film");
  });
});

describe("undo", () => {
  test("restores a deleted measurement with its plan and its practice attempt", async () => {
    const attempt = buildMeasurement(image, { role: "practice", referenceId: limb.id });
    const workspace = await openStore({ measurements: [limb, attempt], plans: [plan] });
    await workspace.commitPatch(deleteLimbPatch);

    await workspace.undoStep();

    expect(await workspace.loadRecords()).toMatchObject({ measurements: [limb, attempt], plans: [plan] });
  });

  test("restores lengths and wedges at the current calibration", async () => {
    const workspace = await openStore({ measurements: [limb], plans: [plan] });
    await workspace.commitPatch(deleteLimbPatch);
    await upsertImage(workspace.database, { ...image, pxPerMm: 5 });

    await workspace.undoStep();

    const { measurements, plans } = await workspace.loadRecords();
    expect(measurements[0].values.limbLength).toBeCloseTo(limb.values.limbLength / 2);
    expect(plans[0].wedgeMm).toBeCloseTo(plan.wedgeMm / 2);
  });

  test("restores a typed reference length in pixels once the calibration is removed", async () => {
    const workspace = await openStore({ measurements: [{ ...limb, referenceValues: { limbLength: 800 } }] });
    await workspace.commitPatch(deleteLimbPatch);
    await upsertImage(workspace.database, { ...image, pxPerMm: null, calibration: null });

    await workspace.undoStep();

    expect((await workspace.loadRecords()).measurements[0].referenceValues).toEqual({ limbLength: 2000 });
  });

  test("keeps a field that another screen has written since", async () => {
    const workspace = await openStore({ measurements: [limb] });
    await workspace.commitPatch(createUpdatePatch(limb.id, { isHidden: true }));
    await upsertMeasurement(workspace.database, { ...limb, isHidden: true, referenceValues: { hka: -8 } });

    await workspace.undoStep();

    expect((await workspace.loadRecords()).measurements).toEqual([{ ...limb, referenceValues: { hka: -8 } }]);
  });

  test("deletes a plan made after the save only with consent", async () => {
    const workspace = await openStore();
    await workspace.saveDraft(limb);
    await upsertPlan(workspace.database, plan);
    await workspace.reloadRecords();
    const confirmEffects = jest.fn(async () => false);

    await workspace.undoStep(confirmEffects);

    expect(confirmEffects).toHaveBeenCalledWith(expect.objectContaining({ deletedPlanCount: 1 }));
    expect((await workspace.loadRecords()).plans).toEqual([plan]);
  });

  test("is reverted by redo together with the plan that it deleted", async () => {
    const workspace = await openStore();
    await workspace.saveDraft(limb);
    await upsertPlan(workspace.database, plan);
    await workspace.undoStep();

    await workspace.redoStep();

    expect((await workspace.loadRecords()).plans).toEqual([plan]);
  });

  test("recomputes the plan of an edited measurement", async () => {
    const workspace = await openStore({ measurements: [limb], plans: [plan] });
    await workspace.commitPatch(createAnklePatch(limb.id, 580));
    expect(workspace.getState().records.plans[0].correctionDeg).toBeGreaterThan(plan.correctionDeg);

    await workspace.undoStep();

    expect((await workspace.loadRecords()).plans).toEqual([plan]);
  });

  test("reports a plan that the earlier points would make invalid", async () => {
    const workspace = await openStore({ measurements: [limb] });
    await workspace.commitPatch(createAnklePatch(limb.id, 100));
    await workspace.commitPatch(createUpdatePatch(limb.id, { points: limb.points }));
    await upsertPlan(workspace.database, plan);
    await workspace.reloadRecords();
    const confirmEffects = jest.fn(async () => false);

    await workspace.undoStep(confirmEffects);

    expect(confirmEffects).toHaveBeenCalledWith(expect.objectContaining({ hasRejectedPlan: true }));
  });

  test("can be repeated after its write has failed", async () => {
    const workspace = await openStore({ measurements: [limb] });
    await workspace.commitPatch(deleteLimbPatch);
    await workspace.setReadOnly(true);
    await expect(workspace.undoStep()).rejects.toThrow("readonly");
    await workspace.setReadOnly(false);

    await workspace.undoStep();

    expect((await workspace.loadRecords()).measurements).toEqual([limb]);
  });
});

describe("annotations", () => {
  test("stay in the snapshot after a failed write, and a retry stores them", async () => {
    const workspace = await openStore();
    await workspace.setReadOnly(true);
    workspace.editSnapshot({ annotations: [annotation] });
    await workspace.reloadRecords();
    expect(workspace.getState().annotationError).not.toBeNull();
    await workspace.setReadOnly(false);

    await workspace.persistAnnotations();

    expect(workspace.getState()).toMatchObject({
      annotationError: null,
      records: { annotations: [annotation] },
    });
  });

  test("stored by another screen enter the snapshot", async () => {
    const workspace = await openStore();
    await upsertAnnotation(workspace.database, annotation);

    await workspace.reloadRecords();

    expect(workspace.getState().history.present.annotations).toEqual([annotation]);
  });
});

describe("after any sequence of actions", () => {
  const getInstant = (index) => new Date(Date.parse(SEED_INSTANT) + index + 1).toISOString();
  const ACTIONS = {
    save: (workspace, index) =>
      workspace.saveDraft(buildMeasurement(image, { createdAt: getInstant(index) })),
    move: (workspace, index, id) => workspace.commitPatch(createAnklePatch(id, 530 + index)),
    hide: (workspace, _index, id) => workspace.commitPatch(createUpdatePatch(id, { isHidden: true })),
    note: (workspace, index, id) => workspace.commitPatch(createUpdatePatch(id, { note: `Note ${index}` })),
    delete: (workspace, _index, id) => workspace.commitPatch(createPatch({ deletedIds: [id] })),
    annotate: (workspace, index) => {
      const { annotations } = workspace.getState().history.present;
      workspace.editSnapshot({
        annotations: [...annotations, buildAnnotation(image, { createdAt: getInstant(index) })],
      });
    },
    erase: (workspace) => workspace.editSnapshot({ annotations: [] }),
  };

  async function readState(workspace) {
    await workspace.reloadRecords();
    const {
      records: { caseRecord, ...storedRecords },
      history,
    } = workspace.getState();
    return { storedRecords, snapshot: history.present };
  }

  test("undo all and redo all reproduce the snapshot and the stored records", async () => {
    const actionSequences = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat()), {
      minLength: 4,
    });
    const property = fc.asyncProperty(actionSequences, async (sequence) => {
      const workspace = await openStore({ measurements: [limb], plans: [plan], annotations: [annotation] });
      const initialState = await readState(workspace);
      for (const [index, [actionName, targetIndex]] of sequence.entries()) {
        const { measurements } = workspace.getState().records;
        await ACTIONS[actionName](
          workspace,
          index,
          (measurements[targetIndex % measurements.length] ?? limb).id,
        );
      }
      const finalState = await readState(workspace);

      while (canUndo(workspace.getState().history)) await workspace.undoStep();
      expect(await readState(workspace)).toEqual(initialState);
      while (canRedo(workspace.getState().history)) await workspace.redoStep();
      expect(await readState(workspace)).toEqual(finalState);
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
