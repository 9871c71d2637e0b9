import { readdirSync } from "node:fs";
import ImageResizer from "@bam.tech/react-native-image-resizer";
import { TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Image, PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import sharp from "sharp";
import { buildCaptureTarget } from "../../../../../dev/testing/build-capture-target";
import { nativeFileStore } from "../../core/native-file-store";
import { createExportServices } from "../create-export-services";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@bam.tech/react-native-image-resizer", () => ({ createResizedImage: jest.fn() }));

const TARGET = buildCaptureTarget({ width: 100, height: 200 });
const { viewCapture } = createExportServices();
const captureTarget = () => viewCapture.captureView({} as View, TARGET);
const openImage = (uri: string) => sharp(uri.replace("file://", ""));

/** Returns a bare path on iOS and a URI on Android, as the library does. */
async function writeLibraryOutput(background: string, size: { width: number; height: number } = TARGET.size) {
  const path = `${TemporaryDirectoryPath}/capture.png`;
  await sharp({ create: { ...size, channels: 4, background } }).toFile(path);
  return Platform.OS === "ios" ? path : `file://${path}`;
}

beforeEach(async () => {
  sharp.cache(false);
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  jest.spyOn(Image, "getSize").mockImplementation((uri) => openImage(uri).metadata());
  jest
    .mocked(captureRef)
    .mockReset()
    .mockImplementation(() => writeLibraryOutput("gray"));
  jest.mocked(ImageResizer.createResizedImage).mockImplementation(async (uri, width, height) => {
    const path = `${TemporaryDirectoryPath}/sample.jpg`;
    await openImage(uri).resize(width, height, { fit: "fill" }).toFile(path);
    return { path, uri: `file://${path}`, name: "sample.jpg", size: 1, width, height };
  });
  await nativeFileStore.deletePath("exports");
});

test("captures at the screen's pixel ratio", () => {
  expect(viewCapture.getPixelRatio()).toBe(3);
});

test("renders in context and omits width and height", async () => {
  await captureTarget();
  expect(jest.mocked(captureRef).mock.calls).toEqual([
    [{}, { format: "png", quality: 1, result: "tmpfile", useRenderInContext: true }],
  ]);
});

test("stores the capture at the target path", async () => {
  await captureTarget();
  expect(await viewCapture.inspectImage(TARGET.path)).toEqual({ ...TARGET.size, isBlank: false });
});

test("leaves no copy of a capture or of its sample", async () => {
  await captureTarget();
  await viewCapture.inspectImage(TARGET.path);
  expect(readdirSync(TemporaryDirectoryPath).filter((name) => name.includes("."))).toEqual([]);
  expect(await nativeFileStore.listFiles("temporary")).toEqual([]);
});

test.each(["transparent", "black", "white"])("reports a %s capture as blank", async (background) => {
  jest.mocked(captureRef).mockImplementation(() => writeLibraryOutput(background));
  await captureTarget();
  expect((await viewCapture.inspectImage(TARGET.path)).isBlank).toBe(true);
});

test("repeats a capture that is one pixel too large on iOS only, because Android would rescale it", async () => {
  jest
    .mocked(captureRef)
    .mockImplementation((_view, { width = 33.34, height = 66.66 } = {}) =>
      writeLibraryOutput("gray", { width: Math.ceil(width * 3), height: Math.ceil(height * 3) }),
    );
  await captureTarget();
  expect((await viewCapture.inspectImage(TARGET.path)).width).toBe(Platform.OS === "ios" ? 100 : 101);
});

test("rejects when drawing times out", async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error("Failed to capture view snapshot"));
  await expect(captureTarget()).rejects.toThrow("Failed to capture");
});
