import { CachesDirectoryPath, exists, TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { keepLocalCopy, pick, saveDocuments } from "@react-native-documents/picker";
import { Platform } from "react-native";
import { nativeFileStore } from "../../core/native-file-store";
import { getFileUri } from "../../core/sandbox-paths";
import { nativeDocumentPicker, pickDocuments } from "../native-document-picker";
import { clearSandbox, writeLibraryFile } from "./sandbox-files";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error) => "code" in error,
  types: { allFiles: "*/*", zip: "application/zip" },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: "OPERATION_CANCELED" };
const documentPath = `${TemporaryDirectoryPath}/Inbox/Knie Übersicht.zip`;
const copyDirectory = `${CachesDirectoryPath}/copy-directory`;
const storePath = "temporary/case.zip";

beforeEach(() => {
  clearSandbox();
  pick.mockResolvedValue([{ uri: writeLibraryFile(documentPath), name: "Knie Übersicht.zip", size: 7 }]);
  keepLocalCopy.mockImplementation(async ({ files }) => [
    { status: "success", localUri: writeLibraryFile(`${copyDirectory}/${files[0].fileName}`) },
  ]);
});

test("puts the picked ZIP at the store path", async () => {
  expect(await nativeDocumentPicker.pickZipFile(storePath)).toBe("picked");
  expect(await nativeFileStore.getFileSize(storePath)).toBe(7);
});

test("deletes the directory of the local copy", async () => {
  await nativeDocumentPicker.pickZipFile(storePath);
  expect(await exists(copyDirectory)).toBe(false);
});

test("releasing deletes the copy that iOS made, and never an Android user's document", async () => {
  const [file] = await pickDocuments();
  await file.releaseFile();
  expect(await exists(documentPath)).toBe(Platform.OS === "android");
});

test("a failed copy rejects without the file's name", async () => {
  keepLocalCopy.mockResolvedValue([{ status: "error", copyError: "Knie Übersicht.zip could not be moved" }]);
  await expect(nativeDocumentPicker.pickZipFile(storePath)).rejects.toThrow(
    /^keepLocalCopy returned status=error$/,
  );
});

test("offers several files of any type as images", async () => {
  await pickDocuments();
  expect(pick.mock.lastCall).toMatchObject([{ type: "*/*", allowMultiSelection: true }]);
});

test("reports a cancelled pick", async () => {
  pick.mockRejectedValue(CANCELLATION);
  expect(await nativeDocumentPicker.pickZipFile(storePath)).toBe("cancelled");
});

test("saves a copy under the file's own name", async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);
  expect(await nativeDocumentPicker.saveZipFile(storePath)).toBe("saved");
  expect(saveDocuments.mock.lastCall).toMatchObject([
    { sourceUris: [getFileUri(storePath)], fileName: "case.zip", copy: true },
  ]);
});

test("reports a cancelled save", async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);
  expect(await nativeDocumentPicker.saveZipFile(storePath)).toBe("cancelled");
});

test("rejects when a save resolves with an error", async () => {
  saveDocuments.mockResolvedValue([{ error: "No data was copied" }]);
  await expect(nativeDocumentPicker.saveZipFile(storePath)).rejects.toThrow("No data was copied");
});
