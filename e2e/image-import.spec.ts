import { buildCase } from "../dev/seed/record-builders";
import { buildDicomFile, type DicomOptions } from "../dev/testing/build-dicom-file";
import {
  createMarkerImage,
  createOrientedJpeg,
  describeMarkerImage,
  EXIF_ORIENTATIONS,
  EXIF_SENTINEL,
} from "../dev/testing/test-images";
import {
  chooseFiles,
  createUpload,
  cropToBottomRight,
  readStoredFile,
  saveImages,
} from "./support/add-image";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/test";

const UPRIGHT_MARKER = { width: 80, height: 40, whiteQuarters: ["topLeft"] };
const caseRecord = buildCase();

function openImport(app: AppDriver) {
  return app.startApp({ cases: [caseRecord], path: `/cases/${caseRecord.id}/add-image` });
}

async function importContents(app: AppDriver, contents: Promise<Buffer>[], fileName?: string) {
  await openImport(app);
  await chooseFiles(
    app,
    (await Promise.all(contents)).map((content) => createUpload(content, fileName)),
  );
  await saveImages(app);
}

function listImageRows(app: AppDriver) {
  return app.selectRows("SELECT * FROM images ORDER BY rowid");
}

/** Returns every stored image and thumbnail. */
async function readStoredFiles(app: AppDriver) {
  return Promise.all((await app.listFiles("images")).map((path) => readStoredFile(app, path)));
}

async function describeStoredFiles(app: AppDriver) {
  return Promise.all((await readStoredFiles(app)).map(describeMarkerImage));
}

async function createMarkerDicom(columns: number, rows: number, options: DicomOptions = {}) {
  const pixelData = await createMarkerImage(columns, rows).extractChannel(0).raw().toBuffer();
  return buildDicomFile({ columns, rows, bitsAllocated: 8, pixelData, ...options });
}

test("all eight EXIF orientations are stored upright and unmirrored", async ({ app }) => {
  await importContents(app, EXIF_ORIENTATIONS.map(createOrientedJpeg));
  expect(await describeStoredFiles(app)).toEqual(Array(16).fill(UPRIGHT_MARKER));
});

test("every variant of JPEG, PNG, WebP and DICOM is imported without an extension", async ({ app }) => {
  const colorJpeg = await createMarkerImage().jpeg().toBuffer();
  const contents = [
    createMarkerImage().jpeg({ progressive: true }).toBuffer(),
    createMarkerImage().toColourspace("b-w").jpeg().toBuffer(),
    createMarkerImage().toColourspace("cmyk").jpeg().toBuffer(),
    createMarkerImage().toColourspace("grey16").png().toBuffer(),
    createMarkerImage().png({ palette: true, progressive: true }).toBuffer(),
    createMarkerImage().webp().toBuffer(),
    createMarkerDicom(80, 40, { syntax: "deflated" }),
    createMarkerDicom(80, 20, { pixelSpacing: "0.2\\0.1" }),
    createMarkerDicom(80, 40, {
      syntax: "jpegBaseline",
      samplesPerPixel: 3,
      photometricInterpretation: "YBR_FULL_422",
      pixelData: [colorJpeg],
    }),
  ];
  await importContents(app, contents);
  expect(await describeStoredFiles(app)).toEqual(Array(2 * contents.length).fill(UPRIGHT_MARKER));
});

test("no file name, EXIF text or DICOM patient name is stored", async ({ app }) => {
  const contents = [createOrientedJpeg(1), createMarkerDicom(80, 40, { patientName: EXIF_SENTINEL })];
  await importContents(app, contents, EXIF_SENTINEL);
  expect(JSON.stringify(await listImageRows(app))).not.toContain(EXIF_SENTINEL);
  expect((await readStoredFiles(app)).map((bytes) => bytes.includes(EXIF_SENTINEL))).toEqual(
    Array(4).fill(false),
  );
});

test("a DICOM scale and a hidden area follow a rotation and a crop", async ({ app }) => {
  const header = { studyDate: "20261214", imagerPixelSpacing: "0.2\\0.2", magnificationFactor: 1.25 };
  await openImport(app);
  await chooseFiles(app, createUpload(await createMarkerDicom(150, 100, header)));
  for (const name of ["Hide area", "Add area", "Done", "Rotate"]) await app.tapButton(name);
  await expect(app.getText("100 × 150 px")).toBeVisible();

  await cropToBottomRight(app, { widthFraction: 0.5 });
  await saveImages(app);

  const redactions = JSON.stringify([{ x: 42, y: 0, width: 8, height: 150 }]);
  expect(await listImageRows(app)).toMatchObject([{ takenAt: "2026-12-14", pxPerMm: 100 / 16, redactions }]);
  expect(await describeStoredFiles(app)).toEqual(
    Array(2).fill({ width: 50, height: 150, whiteQuarters: ["topLeft", "topRight"] }),
  );
});

test("a file dropped on a case opens the import, where another can be pasted", async ({ app, page }) => {
  await app.startApp({ cases: [caseRecord], path: `/cases/${caseRecord.id}` });
  await expect(app.getButton("Add image")).toBeVisible();
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], "image"));
      return transfer;
    },
    [...(await createMarkerImage().png().toBuffer())],
  );

  await page.dispatchEvent("body", "drop", { dataTransfer });
  await expect(app.getButton("Save image")).toBeVisible();
  await dataTransfer.evaluate((clipboardData) =>
    window.dispatchEvent(new ClipboardEvent("paste", { clipboardData })),
  );
  await expect(app.getButton("Save 2 images")).toBeVisible();
});
