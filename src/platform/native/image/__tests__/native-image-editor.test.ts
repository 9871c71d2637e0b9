import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import ImageResizer from "@bam.tech/react-native-image-resizer";
import { CachesDirectoryPath, TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import ImageCropPicker from "react-native-image-crop-picker";
import sharp from "sharp";
import { createSharpImageEditor } from "../../../../../dev/stand-ins/image/sharp-image-editor";
import {
  createMarkerImage,
  createOrientedJpeg,
  describeMarkerImage,
  EXIF_SENTINEL,
} from "../../../../../dev/testing/test-images";
import { StorageFullError } from "../../../../core/errors";
import { PermissionDeniedError } from "../../../../core/services/image-services";
import { nativeFileStore } from "../../core/native-file-store";
import { getAbsolutePath } from "../../core/sandbox-paths";
import { nativeImageEditor } from "../native-image-editor";
import { clearSandbox, listSandboxFiles, writeLibraryFile } from "./sandbox-files";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("@bam.tech/react-native-image-resizer", () => ({ createResizedImage: jest.fn() }));
jest.mock("react-native-image-crop-picker", () => ({ openCropper: jest.fn() }));

const sourcePath = "temporary/source.jpg";
const destinationPath = "temporary/result.jpg";
const resizeRequest = {
  sourcePath,
  destinationPath,
  size: { width: 4096, height: 4096 },
  mode: "contain",
  quality: 92,
};
const cropRequest = {
  image: { filePath: sourcePath, widthPx: 800, heightPx: 400 },
  destinationPath,
  isRotationAllowed: true,
  labels: {},
};

/** Follows the library's source: it enlarges by default, and writes to the cache. */
async function simulateResizer(
  uri,
  width,
  height,
  _format,
  quality,
  rotationDeg,
  _outputPath,
  keepMeta,
  options,
) {
  const fit = options.mode === "stretch" ? "fill" : "inside";
  const image = sharp(readFileSync(fileURLToPath(uri)))
    .autoOrient()
    .rotate(rotationDeg)
    .resize(width, height, { fit, withoutEnlargement: options.onlyScaleDown });
  const { data, info } = await (keepMeta ? image.keepExif() : image)
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return { ...info, uri: writeLibraryFile(`${CachesDirectoryPath}/${randomUUID()}.jpg`, data) };
}

/** Follows the library's source: iOS fits the crop into `width` × `height`, and Android stretches it. */
function simulateCropper(cropRect) {
  ImageCropPicker.openCropper.mockImplementation(async ({ path, width, height }) => {
    const image = sharp(readFileSync(fileURLToPath(path))).extract({
      ...cropRect,
      left: cropRect.x,
      top: cropRect.y,
    });
    if (Platform.OS === "ios") image.resize(width ?? 200, height ?? 200, { fit: "inside" });
    else if (width && height) image.resize(width, height, { fit: "fill" });
    const outputPath = `${TemporaryDirectoryPath}/react-native-image-crop-picker/crop.jpg`;
    const uri = writeLibraryFile(outputPath, await image.toBuffer());
    return { path: Platform.OS === "ios" ? outputPath : uri, cropRect };
  });
  return nativeImageEditor;
}

async function replaceSource(bytes) {
  clearSandbox();
  await nativeFileStore.writeFile(sourcePath, bytes);
}

const readResult = async () => Buffer.from(await nativeFileStore.readFile(destinationPath));
const describeResult = async () => describeMarkerImage(await readResult());

beforeEach(async () => {
  jest.restoreAllMocks();
  ImageResizer.createResizedImage.mockReset().mockImplementation(simulateResizer);
  ImageCropPicker.openCropper.mockReset().mockRejectedValue({ code: "E_PICKER_CANCELLED" });
  await replaceSource(await createMarkerImage(800, 400).jpeg().toBuffer());
});

describe.each([
  ["the native editor", (cropRect) => (cropRect ? simulateCropper(cropRect) : nativeImageEditor)],
  ["the stand-in", (cropRect) => createSharpImageEditor(nativeFileStore, cropRect)],
])("%s", (_name, createEditor) => {
  test.each([
    ["does not enlarge", {}, 800, 400],
    ["reduces proportionally", { size: { width: 512, height: 512 } }, 512, 256],
    ["stretches to an exact size", { mode: "stretch", size: { width: 800, height: 600 } }, 800, 600],
  ])("%s", async (_behavior, changes, widthPx, heightPx) => {
    expect(await createEditor().resizeImage({ ...resizeRequest, ...changes })).toEqual({
      filePath: destinationPath,
      widthPx,
      heightPx,
    });
  });

  test("turns clockwise", async () => {
    await createEditor().resizeImage({ ...resizeRequest, rotationDeg: 90 });
    expect(await describeResult()).toEqual({ width: 400, height: 800, whiteQuarters: ["topRight"] });
  });

  test("drops metadata", async () => {
    await replaceSource(await createOrientedJpeg(5));
    await createEditor().resizeImage(resizeRequest);
    expect((await readResult()).includes(EXIF_SENTINEL)).toBe(false);
  });

  test.each([
    [100, 300],
    [300, 100],
  ])("a crop of %d × %d keeps that size, and so every angle", async (width, height) => {
    const cropRect = { x: 400 - width / 2, y: 200 - height / 2, width, height };
    expect(await createEditor(cropRect).cropImage(cropRequest)).toEqual({
      cropRect,
      image: { filePath: destinationPath, widthPx: width, heightPx: height },
    });
    expect(await describeResult()).toEqual({ width, height, whiteQuarters: ["topLeft"] });
  });

  test("resolves with null when the crop is cancelled", async () => {
    expect(await createEditor().cropImage(cropRequest)).toBeNull();
  });
});

test("passes no output path, which iOS would put under Documents", async () => {
  await nativeImageEditor.resizeImage(resizeRequest);
  expect(ImageResizer.createResizedImage.mock.calls[0][6]).toBeNull();
});

test("reports full storage without calling the resizer", async () => {
  jest.spyOn(nativeFileStore, "getFreeBytes").mockResolvedValue(1024);
  await expect(nativeImageEditor.resizeImage(resizeRequest)).rejects.toThrow(StorageFullError);
  expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
});

test("deletes the files of the cropper and the resizer", async () => {
  await simulateCropper({ x: 0, y: 0, width: 400, height: 20 }).cropImage(cropRequest);
  expect(listSandboxFiles().sort()).toEqual([destinationPath, sourcePath].map(getAbsolutePath));
});

test("crops freely, without the compression that Android writes to external storage", async () => {
  await nativeImageEditor.cropImage(cropRequest);
  const [options] = ImageCropPicker.openCropper.mock.lastCall;
  expect(options.freeStyleCropEnabled).toBe(true);
  expect(options.compressImageQuality).toBe(Platform.select({ ios: 1 }));
});

test("hides the cropper's rotation controls when rotation is not allowed", async () => {
  await nativeImageEditor.cropImage({ ...cropRequest, isRotationAllowed: false });
  expect(ImageCropPicker.openCropper.mock.lastCall).toMatchObject([
    { cropperRotateButtonsHidden: true, hideBottomControls: true },
  ]);
});

test("reports the cropper's refused storage permission", async () => {
  ImageCropPicker.openCropper.mockRejectedValue({ code: "E_NO_LIBRARY_PERMISSION" });
  await expect(nativeImageEditor.cropImage(cropRequest)).rejects.toThrow(PermissionDeniedError);
});
