import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import * as fileSystem from "@dr.pogodin/react-native-fs";
import { deleteLibraryCopies } from "../delete-library-copies";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);

const { CachesDirectoryPath, TemporaryDirectoryPath } = fileSystem;
const UUID = "0F8FAD5B-D9CB-469F-A165-70867728950E";

function createFile(path) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, "content");
}

test.each([
  ["the iOS image picker", `${TemporaryDirectoryPath}/${UUID}.jpg`],
  ["the Android image picker", `${CachesDirectoryPath}/rn_image_picker_lib_temp_${UUID}.jpg`],
  ["the iOS document picker", `${TemporaryDirectoryPath}/app.osteaxis-Inbox/study.dcm`],
  ["keepLocalCopy", `${CachesDirectoryPath}/${UUID}/picked-file`],
  ["the cropper", `${TemporaryDirectoryPath}/react-native-image-crop-picker/${UUID}.jpg`],
  ["the resizer", `${CachesDirectoryPath}/${UUID.toLowerCase()}.JPEG`],
  ["the iOS view capture", `${TemporaryDirectoryPath}/ReactNative/${UUID}.png`],
  ["the Android view capture", `${CachesDirectoryPath}/ReactNative-snapshot-image42.png`],
  ["the PDF renderer", `${TemporaryDirectoryPath}/osteaxis-pdf-1.pdf`],
])("deletes a file of %s", async (_library, path) => {
  createFile(path);

  await deleteLibraryCopies();

  expect(existsSync(path)).toBe(false);
});

test("keeps the caches of the system", async () => {
  const path = `${CachesDirectoryPath}/WebView/Default/index`;
  createFile(path);

  await deleteLibraryCopies();

  expect(existsSync(path)).toBe(true);
});

test("resolves when a directory is unreadable", async () => {
  jest.spyOn(fileSystem, "readDir").mockRejectedValueOnce(new Error("EACCES"));

  await expect(deleteLibraryCopies()).resolves.toBeUndefined();
});
