import { createSharpImageEditor } from "../../../../../dev/stand-ins/image/sharp-image-editor";
import { createMemoryFileStore } from "../../../../../dev/stand-ins/core/memory-file-store";
import { buildDicomFile } from "../../../../../dev/testing/build-dicom-file";
import { createMarkerImage, createPickedFile } from "../../../../../dev/testing/test-images";
import { StorageFullError } from "../../../../core/errors";
import { canUndo, recordEdit } from "../../../canvas/domain/history";
import { createImportSession } from "../import-session";

async function setUpSession() {
  const files = new Map();
  const fileStore = createMemoryFileStore(files);
  const imageEditor = createSharpImageEditor(fileStore);
  const pngFile = createPickedFile(fileStore, await createMarkerImage().png().toBuffer());
  const { getState } = createImportSession({ fileStore, imageEditor });
  return { files, fileStore, imageEditor, pngFile, getState };
}

test("a refused file does not stop the rest of its batch", async () => {
  const { fileStore, pngFile, getState } = await setUpSession();
  await getState().addFiles([createPickedFile(fileStore, Buffer.from("%PDF"), "letter.pdf"), pngFile]);
  expect(getState().refusals).toEqual([{ fileName: "letter.pdf", reason: "pdf", detail: "" }]);
  expect(getState().pendingImages).toHaveLength(1);
});

test("only the working copy of a loaded file remains", async () => {
  const { files, pngFile, getState } = await setUpSession();
  await getState().addFiles([pngFile]);
  expect([...files.keys()]).toEqual([getState().pendingImages[0].history.present.file.filePath]);
});

test.each(["rle", "jpegBaseline", "jpegLossless", "jpegLs", "jpeg2000"])(
  "damaged %s data is refused and leaves no file",
  async (syntax) => {
    const { files, fileStore, getState } = await setUpSession();
    await getState().addFiles([
      createPickedFile(
        fileStore,
        buildDicomFile({ syntax, bitsAllocated: 8, pixelData: [Buffer.alloc(80, 7)] }),
      ),
    ]);
    expect(getState().refusals).toMatchObject([{ reason: "undecodable" }]);
    expect(files.size).toBe(0);
  },
);

test("an oversized file is released without being copied", async () => {
  const { getState } = await setUpSession();
  const file = { name: null, byteCount: 2e8, copyToStore: jest.fn(), releaseFile: jest.fn() };
  await getState().addFiles([file]);
  expect(file.copyToStore).not.toHaveBeenCalled();
  expect(file.releaseFile).toHaveBeenCalled();
});

test("full storage is named as the cause", async () => {
  const { imageEditor, pngFile, getState } = await setUpSession();
  jest.spyOn(imageEditor, "resizeImage").mockRejectedValue(new StorageFullError());
  await getState().addFiles([pngFile]);
  expect(getState().refusals).toMatchObject([{ reason: "storageFull" }]);
});

test("cancelling keeps the images that are already loaded", async () => {
  const { pngFile, getState } = await setUpSession();
  const cancellingFile = {
    ...pngFile,
    copyToStore: (path) => pngFile.copyToStore(path).then(getState().cancelLoading),
  };
  await getState().addFiles([pngFile, cancellingFile, pngFile]);
  expect(getState().pendingImages).toHaveLength(1);
});

test("closing during a load leaves no file", async () => {
  const { files, pngFile, getState } = await setUpSession();
  let closing;
  const closingFile = {
    ...pngFile,
    copyToStore: (path) => pngFile.copyToStore(path).then(() => void (closing = getState().closeSession())),
  };
  await getState().addFiles([pngFile, closingFile]);
  await closing;
  expect(files.size).toBe(0);
});

test("a cancelled crop adds no undo step", async () => {
  const { pngFile, getState } = await setUpSession();
  await getState().addFiles([pngFile]);
  await getState().cropImage(getState().pendingImages[0], {});
  expect(canUndo(getState().pendingImages[0].history)).toBe(false);
});

test("the cropper cannot rotate an image with redactions", async () => {
  const { imageEditor, pngFile, getState } = await setUpSession();
  jest.spyOn(imageEditor, "cropImage");
  await getState().addFiles([pngFile]);
  const [pendingImage] = getState().pendingImages;
  const redactions = [{ x: 0, y: 0, width: 5, height: 5 }];
  await getState().cropImage(
    {
      ...pendingImage,
      history: recordEdit(pendingImage.history, { ...pendingImage.history.present, redactions }),
    },
    {},
  );
  expect(imageEditor.cropImage).toHaveBeenCalledWith(expect.objectContaining({ isRotationAllowed: false }));
});
