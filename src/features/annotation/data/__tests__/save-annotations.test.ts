import { buildAnnotation } from "../../../../../dev/seed/annotation-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { listImageAnnotations } from "../annotation-repository";
import { saveAnnotations } from "../save-annotations";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const otherImage = buildImage(caseRecord);
const arrow = buildAnnotation(image);
const otherArrow = buildAnnotation(otherImage);
const records = {
  cases: [caseRecord],
  images: [image, otherImage],
  annotations: [arrow, buildAnnotation(image), otherArrow],
};

test("the stored annotations become the given list", async () => {
  const storage = await createTestStorage(records);
  const annotations = [{ ...arrow, width: 6 }, buildAnnotation(image, { kind: "circle" })];
  await saveAnnotations(storage, image, annotations);
  expect(await listImageAnnotations(storage.database, image.id)).toEqual(annotations);
});

test("another image keeps its annotations", async () => {
  const storage = await createTestStorage(records);
  await saveAnnotations(storage, image, []);
  expect(await listImageAnnotations(storage.database, otherImage.id)).toEqual([otherArrow]);
});
