import { buildCase } from "../../../../../dev/seed/record-builders";
import { createSharpImageEditor } from "../../../../../dev/stand-ins/image/sharp-image-editor";
import { createTestStorage, TEST_INSTANT } from "../../../../../dev/testing/create-test-storage";
import {
  createMarkerImage,
  createPickedFile,
  describeMarkerImage,
} from "../../../../../dev/testing/test-images";
import { StorageFullError } from "../../../../core/errors";
import { createHistory } from "../../../canvas/domain/history";
import { getCase } from "../../../cases/data/case-repository";
import { listCaseImages } from "../image-repository";
import { loadPickedFile } from "../load-picked-file";
import { savePendingImages } from "../save-pending-images";

const caseRecord = buildCase();

async function setUpImport(source = createMarkerImage()) {
  const storage = await createTestStorage({ cases: [caseRecord] });
  const { fileStore, database } = storage;
  const imageEditor = createSharpImageEditor(fileStore);
  const pickedFile = createPickedFile(fileStore, await source.png().toBuffer());
  return {
    storage,
    imageEditor,
    pendingImage: await loadPickedFile(pickedFile, { fileStore, imageEditor, outputDirectory: "temporary" }),
    saveImages: (pendingImages) =>
      savePendingImages(storage, imageEditor, pendingImages, { caseId: caseRecord.id, stage: "postop" }),
    listImages: () => listCaseImages(database, caseRecord.id),
  };
}

test("stores at most 4096 px with a 512 px thumbnail", async () => {
  const { storage, pendingImage, saveImages, listImages } = await setUpImport(createMarkerImage(160, 5120));
  await saveImages([pendingImage]);
  const [image] = await listImages();
  expect(image).toMatchObject({ widthPx: 128, heightPx: 4096 });
  expect(await describeMarkerImage(storage.files.get(image.filePath))).toMatchObject({
    width: 128,
    height: 4096,
  });
  expect(await describeMarkerImage(storage.files.get(image.thumbPath))).toMatchObject({
    width: 16,
    height: 512,
  });
});

test("keeps the order of several images", async () => {
  const { pendingImage, saveImages, listImages } = await setUpImport();
  await saveImages(["AP", "Lateral", "Skyline"].map((caption) => ({ ...pendingImage, caption })));
  expect((await listImages()).map((image) => image.caption)).toEqual(["AP", "Lateral", "Skyline"]);
});

test("updates the case's date", async () => {
  const { storage, pendingImage, saveImages } = await setUpImport();
  await saveImages([pendingImage]);
  expect((await getCase(storage.database, caseRecord.id)).updatedAt).toBe(TEST_INSTANT);
});

test.each([
  ["dicomCalibrated", { pxPerMm: 5, calibration: { source: "dicomCalibrated" }, detectorPxPerMm: null }],
  ["dicomEstimated", { pxPerMm: 5, calibration: { source: "dicomEstimated" }, detectorPxPerMm: null }],
  ["dicomDetector", { pxPerMm: null, calibration: null, detectorPxPerMm: 5 }],
])("stores a %s scale as %j", async (source, expected) => {
  const { pendingImage, saveImages, listImages } = await setUpImport();
  const history = createHistory({ ...pendingImage.history.present, scale: { source, pxPerMm: 5 } });
  await saveImages([{ ...pendingImage, history }]);
  expect(await listImages()).toMatchObject([expected]);
});

test("leaves no row and no file when storage fills up at the second image", async () => {
  const { storage, imageEditor, pendingImage, saveImages, listImages } = await setUpImport();
  const { resizeImage } = imageEditor;
  jest
    .spyOn(imageEditor, "resizeImage")
    .mockImplementationOnce(resizeImage)
    .mockImplementationOnce(resizeImage)
    .mockRejectedValue(new StorageFullError());
  await expect(saveImages([pendingImage, pendingImage])).rejects.toThrow(StorageFullError);
  expect(await listImages()).toEqual([]);
  expect(await storage.fileStore.listFiles("images")).toEqual([]);
});
