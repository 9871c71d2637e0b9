import { strFromU8, unzipSync } from "fflate";
import { buildCaseWithText, convertToRecordSet } from "../../../../../dev/seed/export-builders";
import { createMemoryArchiver } from "../../../../../dev/stand-ins/archive/memory-archiver";
import { createExportStandIns } from "../../../../../dev/stand-ins/export/create-export-stand-ins";
import { createTestReportContext } from "../../../../../dev/testing/create-test-report-context";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { loadCaseContents } from "../../../report/data/load-case-contents";
import { deleteAllData } from "../../../settings/data/delete-all-data";
import { listPictureOptions, type ExportFormat } from "../../domain/export-request";
import { shareExport } from "../share-export";

const NAME_RECT = { x: 0, y: 0, width: 100, height: 40 };
const IMAGE_SIZE = { width: 1000, height: 2400 };

async function prepareExport(format: ExportFormat, { isAnonymized = true, redactions = [NAME_RECT] } = {}) {
  const contents = buildCaseWithText("QZ knee", { redactions });
  const storage = await createTestStorage(convertToRecordSet(contents));
  const { fileStore, files } = storage;
  const context = await createTestReportContext(contents, { isAnonymized });
  const services = createExportStandIns(fileStore);
  const abortController = new AbortController();
  const environment = {
    ...services,
    fileStore,
    archiver: createMemoryArchiver(fileStore, files),
    captureFigure: jest.fn((_figure, target) => services.viewCapture.captureView(null, target)),
    signal: abortController.signal,
  };
  const shareFile = jest.spyOn(services.shareSheet, "shareFile");
  const onProgress = jest.fn();
  const request = { format, context, picture: listPictureOptions(context)[0] };
  return {
    contents,
    storage,
    environment,
    abortController,
    shareFile,
    onProgress,
    runExport: () => shareExport(request, environment, onProgress),
    listNewFiles: () => [...files.keys()].filter((path) => !path.startsWith("images/")),
    readSharedEntry: (name: string) => strFromU8(unzipSync(files.get(shareFile.mock.calls[0][0]))[name]),
  };
}

test.each([
  ["png", "osteaxis-image-2027-01-08.png", "image/png"],
  ["pdf", "osteaxis-report-2027-01-08.pdf", "application/pdf"],
  ["zip", "osteaxis-case-2027-01-08.zip", "application/zip"],
])("shares a %s under a name without patient text", async (format, fileName, mimeType) => {
  const { runExport, shareFile } = await prepareExport(format, { isAnonymized: false });
  await runExport();
  expect(shareFile.mock.calls).toEqual([[expect.stringMatching(`^exports/[\\d-]+/${fileName}$`), mimeType]]);
});

test("keeps the shared file, which its receiver may read later, and nothing else", async () => {
  const { runExport, listNewFiles, shareFile } = await prepareExport("zip");
  await runExport();
  expect(listNewFiles()).toEqual([shareFile.mock.calls[0][0]]);
});

test("“Delete all data” removes a shared file", async () => {
  const { runExport, storage, listNewFiles } = await prepareExport("zip");
  await runExport();
  await deleteAllData(storage);
  expect(listNewFiles()).toEqual([]);
});

test("leaves the stored case unchanged", async () => {
  const { runExport, storage, contents } = await prepareExport("zip");
  await runExport();
  expect(await loadCaseContents(storage.database, contents.caseRecord.id)).toEqual(contents);
});

test("reports each phase in order", async () => {
  const { runExport, onProgress } = await prepareExport("zip");
  await runExport();
  expect([...new Set(onProgress.mock.calls.map(([{ phase }]) => phase))]).toEqual([
    "pictures",
    "report",
    "archive",
  ]);
});

test("starts a capture only after the previous one is written", async () => {
  const { runExport, environment, listNewFiles } = await prepareExport("pdf");
  const fileCounts: number[] = [];
  environment.captureFigure.mockImplementation(async (_figure, target) => {
    fileCounts.push(listNewFiles().length);
    await Promise.resolve();
    await environment.viewCapture.captureView(null, target);
  });
  await runExport();
  expect(fileCounts).toEqual([0, 1, 2, 3, 4]);
});

describe("the ZIP's original", () => {
  test("is a full-size capture when the image has a hidden area", async () => {
    const { runExport, readSharedEntry } = await prepareExport("zip");
    await runExport();
    expect(readSharedEntry("images/01-preop.jpg")).toBe("1000x2400");
  });

  test.each([{ redactions: [] }, { isAnonymized: false }])("is the stored file with %j", async (settings) => {
    const { runExport, readSharedEntry, contents } = await prepareExport("zip", settings);
    await runExport();
    expect(readSharedEntry("images/01-preop.jpg")).toBe(contents.images[0].filePath);
  });
});

describe("a capture", () => {
  async function exportWithInspection(inspectImage, settings = {}) {
    const { runExport, environment } = await prepareExport("png", settings);
    environment.viewCapture.inspectImage = inspectImage;
    return runExport();
  }

  const inspectBlankCapture = async (path) => ({ ...IMAGE_SIZE, isBlank: path.startsWith("exports/") });

  test("fails when its size differs from the stored image", async () => {
    const inspectImage = async () => ({ width: 999, height: 2400, isBlank: false });
    await expect(exportWithInspection(inspectImage)).rejects.toThrow("received 999x2400");
  });

  test("fails when it is blank", async () => {
    await expect(exportWithInspection(inspectBlankCapture)).rejects.toThrow("Capture is blank");
  });

  test("may be blank when the stored image is", async () => {
    await expect(
      exportWithInspection(async () => ({ ...IMAGE_SIZE, isBlank: true })),
    ).resolves.toBeUndefined();
  });

  test("may be blank when the whole image is hidden", async () => {
    const redactions = [{ x: 0, y: 0, ...IMAGE_SIZE }];
    await expect(exportWithInspection(inspectBlankCapture, { redactions })).resolves.toBeUndefined();
  });
});

test.each([
  ["viewCapture", "inspectImage"],
  ["pdfRenderer", "renderPdf"],
  ["fileStore", "copyFile"],
  ["archiver", "createArchive"],
  ["shareSheet", "shareFile"],
])("a failure of %s.%s leaves no file", async (serviceName, methodName) => {
  const { runExport, environment, listNewFiles } = await prepareExport("zip");
  jest.spyOn(environment[serviceName], methodName).mockRejectedValue(new Error("Injected fault"));
  await expect(runExport()).rejects.toThrow("Injected fault");
  expect(listNewFiles()).toEqual([]);
});

test.each(["pictures", "report", "archive"])(
  "an abort in the %s phase shares nothing and leaves no file",
  async (abortedPhase) => {
    const { runExport, onProgress, abortController, shareFile, listNewFiles } = await prepareExport("zip");
    onProgress.mockImplementation(({ phase }) => phase === abortedPhase && abortController.abort());
    await expect(runExport()).rejects.toThrow(/abort/);
    expect(shareFile).not.toHaveBeenCalled();
    expect(listNewFiles()).toEqual([]);
  },
);
