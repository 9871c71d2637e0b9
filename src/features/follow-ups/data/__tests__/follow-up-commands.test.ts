import { buildCase, buildFollowUp, buildImage, createSeedId } from "../../../../../dev/seed/record-builders";
import { createTestStorage, TEST_INSTANT } from "../../../../../dev/testing/create-test-storage";
import { getCase } from "../../../cases/data/case-repository";
import { listCaseImages } from "../../../images/data/image-repository";
import { deleteFollowUp, saveFollowUp } from "../follow-up-commands";
import { listCaseFollowUps } from "../follow-up-repository";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const followUp = buildFollowUp(caseRecord, { imageIds: [image.id] });
const records = { cases: [caseRecord], images: [image], followUps: [followUp] };
const key = { caseId: caseRecord.id, followUpId: followUp.id };

test("saveFollowUp omits an image that no longer exists", async () => {
  const storage = await createTestStorage(records);

  await saveFollowUp(storage, key, { ...followUp, imageIds: [createSeedId(), image.id] });

  expect(await listCaseFollowUps(storage.database, caseRecord.id)).toEqual([followUp]);
});

test("saveFollowUp sets the case's updatedAt", async () => {
  const storage = await createTestStorage(records);

  await saveFollowUp(storage, key, followUp);

  expect((await getCase(storage.database, caseRecord.id)).updatedAt).toBe(TEST_INSTANT);
});

test.each([
  { stage: "followup", takenAt: null, isLinked: true, expectedDate: followUp.date },
  { stage: "followup", takenAt: "2026-12-01", isLinked: true, expectedDate: "2026-12-01" },
  { stage: "followup", takenAt: null, isLinked: false, expectedDate: null },
  { stage: "preop", takenAt: null, isLinked: true, expectedDate: null },
])(
  "saveFollowUp dates an image with stage=$stage, takenAt=$takenAt, isLinked=$isLinked as $expectedDate",
  async ({ stage, takenAt, isLinked, expectedDate }) => {
    const storage = await createTestStorage({ ...records, images: [{ ...image, stage, takenAt }] });

    await saveFollowUp(storage, key, { ...followUp, imageIds: isLinked ? [image.id] : [] });

    expect(await listCaseImages(storage.database, caseRecord.id)).toMatchObject([{ takenAt: expectedDate }]);
  },
);

test("deleteFollowUp keeps the images in the case", async () => {
  const storage = await createTestStorage(records);

  await deleteFollowUp(storage, followUp);

  expect(await listCaseImages(storage.database, caseRecord.id)).toEqual([image]);
});
