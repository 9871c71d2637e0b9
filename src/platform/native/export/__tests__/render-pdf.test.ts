import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { generatePDF, type PDFOptions } from "react-native-html-to-pdf";
import { nativeFileStore } from "../../core/native-file-store";
import { renderPdf } from "../render-pdf";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("react-native-html-to-pdf", () => ({ generatePDF: jest.fn() }));

const PDF_PATH = "exports/report.pdf";
const convertHtml = jest.mocked(generatePDF);

/** Writes where the library does. Android appends digits to the name. */
function writeLibraryOutput({ fileName }: PDFOptions, content = "%PDF") {
  const filePath = `${TemporaryDirectoryPath}/${fileName}${Platform.OS === "android" ? "4711" : ""}.pdf`;
  writeFileSync(filePath, content);
  return { filePath };
}

async function getConversionOptions(html = "<p>Report</p>") {
  await renderPdf(html, PDF_PATH);
  return convertHtml.mock.calls[0][0];
}

beforeEach(async () => {
  jest.useRealTimers();
  convertHtml.mockReset().mockImplementation(async (options) => writeLibraryOutput(options));
  await nativeFileStore.deletePath("exports");
});

test("moves the file that the library names to the destination", async () => {
  await renderPdf("<p>Report</p>", PDF_PATH);
  expect(Buffer.from(await nativeFileStore.readFile(PDF_PATH)).toString()).toBe("%PDF");
});

test("requests A4 instead of US Letter", async () => {
  expect(await getConversionOptions()).toMatchObject({ width: 595, height: 842 });
});

test("requests white pages with margins and backgrounds", async () => {
  expect(await getConversionOptions()).toMatchObject({
    bgColor: "#FFFFFF",
    padding: 40,
    shouldPrintBackgrounds: true,
  });
});

test("omits the directory, which is external storage on Android", async () => {
  expect(await getConversionOptions()).not.toHaveProperty("directory");
});

test("passes a file name of at least three characters without an extension", async () => {
  expect((await getConversionOptions()).fileName).toMatch(/^[\w-]{3,}$/);
});

test("passes a new file name for each conversion", async () => {
  await Promise.all([renderPdf("a", "exports/a.pdf"), renderPdf("b", "exports/b.pdf")]);
  expect(new Set(convertHtml.mock.calls.map(([options]) => options.fileName)).size).toBe(2);
});

test("embeds images as base64", async () => {
  await nativeFileStore.writeFile("exports/figure.jpg", new Uint8Array([1, 2, 3]));
  const { html } = await getConversionOptions('<img data-store-path="exports/figure.jpg" alt="">');
  expect(html).toBe('<img src="data:image/jpeg;base64,AQID" alt="">');
});

test("never overlaps two conversions", async () => {
  const events: string[] = [];
  convertHtml.mockImplementation(async (options) => {
    events.push("start");
    await nativeFileStore.listFiles("exports");
    events.push("end");
    return writeLibraryOutput(options);
  });
  await Promise.all([renderPdf("a", "exports/a.pdf"), renderPdf("b", "exports/b.pdf")]);
  expect(events).toEqual(["start", "end", "start", "end"]);
});

test("rejects when the conversion never settles", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  convertHtml.mockImplementation(() => new Promise(() => process.nextTick(jest.runOnlyPendingTimers)));
  await expect(renderPdf("a", PDF_PATH)).rejects.toThrow("timeoutMs=60000");
});

test("rejects when the library reports a file that it did not write", async () => {
  convertHtml.mockResolvedValue({ filePath: `${TemporaryDirectoryPath}/missing.pdf` });
  await expect(renderPdf("a", PDF_PATH)).rejects.toThrow("ENOENT");
});

test("rejects an empty file and removes it", async () => {
  convertHtml.mockImplementation(async (options) => writeLibraryOutput(options, ""));
  await expect(renderPdf("a", PDF_PATH)).rejects.toThrow("PDF is empty");
  expect(await nativeFileStore.listFiles("exports")).toEqual([]);
});

test("removes the library's partial output after a failure", async () => {
  convertHtml.mockImplementation(async (options) => {
    writeLibraryOutput(options);
    throw new Error("PDF_WRITE_FAILED");
  });
  await expect(renderPdf("a", PDF_PATH)).rejects.toThrow("PDF_WRITE_FAILED");
  expect(readdirSync(TemporaryDirectoryPath).filter((name) => name.endsWith(".pdf"))).toEqual([]);
});

test("the patch removes the statement that logs the report on Android", () => {
  const { version } = JSON.parse(readFileSync("node_modules/react-native-html-to-pdf/package.json", "utf8"));
  const patch = readFileSync(`patches/react-native-html-to-pdf+${version}.patch`, "utf8");
  expect(patch).toMatch(/^-\s+Log\.d\(.*\$options/m);
});
