import { strFromU8, strToU8, zipSync } from "fflate";
import { buildCompleteCase } from "../../../../../dev/seed/complete-case";
import { createSeedId } from "../../../../../dev/seed/record-builders";
import {
  createTestLibrary,
  importZipBytes,
  readNormalizedCases,
} from "../../../../../dev/testing/create-test-library";
import { loadCaseContents } from "../../../report/data/load-case-contents";
import { stageCase } from "../stage-case";

const records = buildCompleteCase();
let entries;
let expectedCases;
let library;

beforeAll(async () => {
  const source = await createTestLibrary(records);
  const contents = await loadCaseContents(source.database, records.cases[0].id);
  await stageCase(source.fileStore, contents, "temporary", (image, path) =>
    source.fileStore.copyFile(image.filePath, path),
  );
  const stagedFiles = [...source.files].filter(([path]) => path.startsWith("temporary/"));
  entries = Object.fromEntries(stagedFiles.map(([path, bytes]) => [path.replace("temporary/", ""), bytes]));
  expectedCases = await readNormalizedCases(source);
});

beforeEach(async () => {
  library = await createTestLibrary();
});

function zipEditedCase(editDocument) {
  const caseDocument = JSON.parse(strFromU8(entries["case.json"]));
  editDocument(caseDocument);
  return zipSync({ ...entries, "case.json": strToU8(JSON.stringify(caseDocument)) });
}

function renameEntries(getName) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));
}

test.each([
  ["as exported", () => entries],
  [
    "zipped again on macOS",
    () => ({
      ...renameEntries((name) => `Cas é 2/${name}`),
      "__MACOSX/Cas é 2/._case.json": strToU8("x"),
      "Cas é 2/.DS_Store": strToU8("x"),
    }),
  ],
  ["zipped again on Windows", () => renameEntries((name) => `case\\${name.replace("/", "\\")}`)],
  [
    "saved with a byte order mark",
    () => ({ ...entries, "case.json": strToU8(`\ufeff${strFromU8(entries["case.json"])}`) }),
  ],
])("reproduces a case %s", async (_name, getEntries) => {
  await importZipBytes(library, zipSync(getEntries()));

  expect(await readNormalizedCases(library)).toEqual(expectedCases);
});

test("stores an original byte for byte", async () => {
  const [{ caseId }] = await importZipBytes(library, zipSync(entries));

  const { images } = await loadCaseContents(library.database, caseId);
  expect(library.files.get(images[0].filePath)).toEqual(entries["images/01-preop.jpg"]);
});

test("adds a new case beside the one that was exported", async () => {
  const sourceLibrary = await createTestLibrary(records);

  await importZipBytes(sourceLibrary, zipSync(entries));

  expect(
    await sourceLibrary.database.executeSql("SELECT count(*) AS count FROM images GROUP BY caseId"),
  ).toEqual([{ count: 2 }, { count: 2 }]);
});

test.each([
  ["a measured value", (caseDocument) => (caseDocument.measurements[0].values.hka = 40)],
  ["a wedge", (caseDocument) => (caseDocument.plans[0].wedgeMm = 40)],
  ["a scale", (caseDocument) => (caseDocument.images[0].pxPerMm = 40)],
])("computes %s from its points", async (_name, editDocument) => {
  await importZipBytes(library, zipEditedCase(editDocument));

  expect(await readNormalizedCases(library)).toEqual(expectedCases);
});

test.each([
  ["a newer format", "newerFormat", (caseDocument) => (caseDocument.formatVersion = 2)],
  ["a missing image", "missingImage", (caseDocument) => (caseDocument.images[1].file = "images/absent.jpg")],
  [
    "a path outside the archive",
    "unsafePath",
    (caseDocument) => (caseDocument.images[0].file = "../outside.jpg"),
  ],
  ["an edited image", "changedImage", (caseDocument) => (caseDocument.images[1].byteCount += 1)],
  ["a resized image", "changedImage", (caseDocument) => (caseDocument.images[1].widthPx = 200)],
  ["an invalid field", "invalidCase", (caseDocument) => (caseDocument.case.age = 500)],
  ["a missing landmark", "invalidCase", (caseDocument) => caseDocument.measurements[1].points.pop()],
  [
    "an unknown reference",
    "invalidCase",
    (caseDocument) => (caseDocument.annotations[0].imageId = createSeedId()),
  ],
  ["a duplicate id", "invalidCase", (caseDocument) => caseDocument.plans.push(caseDocument.plans[0])],
])("refuses a case with %s and stores nothing", async (_name, reason, editDocument) => {
  expect(await importZipBytes(library, zipEditedCase(editDocument))).toEqual([{ status: "refused", reason }]);
  expect(await readNormalizedCases(library)).toEqual([]);
  expect(library.files.size).toBe(0);
});

test("refuses a file that is not a ZIP", async () => {
  await expect(importZipBytes(library, strToU8("%PDF-1.7"))).rejects.toMatchObject({
    reason: "notAnArchive",
  });
});
