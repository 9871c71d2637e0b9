import { CachesDirectoryPath, TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { CameraUnavailableError, PermissionDeniedError } from "../../../../core/services/image-services";
import { getAbsolutePath } from "../../core/sandbox-paths";
import { nativeImagePicker } from "../native-image-picker";
import { clearSandbox, listSandboxFiles, writeLibraryFile } from "./sandbox-files";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("react-native-image-picker", () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

function pickLibraryImage() {
  writeLibraryFile(`${CachesDirectoryPath}/rn_image_picker_lib_temp_unreported.jpg`);
  const uri = writeLibraryFile(`${TemporaryDirectoryPath}/rn_image_picker_lib_temp_reported.jpg`);
  launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
  return nativeImagePicker.pickImages("library");
}

beforeEach(clearSandbox);

test("asks for several compatible images, with no option that needs a permission", async () => {
  await pickLibraryImage();
  expect(launchImageLibrary.mock.lastCall).toMatchObject([
    { selectionLimit: 0, assetRepresentationMode: "compatible", includeExtra: false },
  ]);
});

test("keeps photographs out of the photo library", async () => {
  launchCamera.mockResolvedValue({ assets: [] });
  await nativeImagePicker.pickImages("camera");
  expect(launchCamera.mock.lastCall).toMatchObject([{ saveToPhotos: false }]);
});

test("the copy in the store is the only one that remains", async () => {
  const [file] = await pickLibraryImage();
  await file.copyToStore("temporary/picked.source");
  expect(listSandboxFiles()).toEqual([getAbsolutePath("temporary/picked.source")]);
});

test("releasing a file that was not copied leaves nothing", async () => {
  const [file] = await pickLibraryImage();
  await file.releaseFile();
  expect(listSandboxFiles()).toEqual([]);
});

test("copying rejects when the library failed to write its file", async () => {
  const [file] = await pickLibraryImage();
  clearSandbox();
  await expect(file.copyToStore("temporary/picked.source")).rejects.toThrow("ENOENT");
});

test("resolves with no files on cancellation", async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await nativeImagePicker.pickImages("camera")).toEqual([]);
});

test.each([
  ["camera_unavailable", CameraUnavailableError],
  ["permission", PermissionDeniedError],
  ["others", "errorCode=others"],
])("rejects for the error code %s", async (errorCode, expectedError) => {
  launchCamera.mockResolvedValue({ errorCode });
  await expect(nativeImagePicker.pickImages("camera")).rejects.toThrow(expectedError);
});
