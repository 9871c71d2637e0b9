import sharp from "sharp";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildDicomFile } from "../../dev/testing/build-dicom-file";
import { chooseFiles, createUpload } from "../support/add-image";
import { CanvasDriver } from "../support/canvas-driver";
import { expect, test } from "../support/test";
import { captureScreen } from "./capture-screen";

const SAMPLE_PATH = "assets/sample/preop.jpg";
const KNEE_REGION = { left: 0, top: 1500, width: 1080, height: 1200 };

const caseRecord = buildCase();
const importPath = `/cases/${caseRecord.id}/add-image`;
const pdfUpload = createUpload(Buffer.from("%PDF-1.7"), "Report.pdf");

async function createDicomUpload() {
  const jpeg = await sharp(SAMPLE_PATH).extract(KNEE_REGION).toColourspace("b-w").jpeg().toBuffer();
  const { width: columns, height: rows } = KNEE_REGION;
  return createUpload(
    buildDicomFile({
      syntax: "jpegBaseline",
      columns,
      rows,
      bitsAllocated: 8,
      pixelData: [jpeg],
      studyDate: "20261214",
      imagerPixelSpacing: "0.25\\0.25",
    }),
  );
}

test("image sources", async ({ app, page }) => {
  await app.startApp({ cases: [caseRecord], path: importPath });
  await expect(app.getButton("Files")).toBeVisible();
  await captureScreen(page, "import-sources");

  await app.tapButton("Camera");
  await captureScreen(page, "import-camera-guidance");
  await app.tapButton("Back");

  await app.setSwitches({ isCameraDenied: true });
  await app.tapButton("Camera");
  await captureScreen(page, "import-camera-denied");

  await app.setSwitches({ isCameraMissing: true });
  await app.tapButton("Camera");
  await captureScreen(page, "import-no-camera");

  await chooseFiles(app, pdfUpload);
  await expect(app.getText("1 file was not added")).toBeVisible();
  await captureScreen(page, "import-refused");

  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([], "image"));
    window.dispatchEvent(new DragEvent("dragover", { dataTransfer }));
  });
  await captureScreen(page, "import-drop-target");
  await page.dispatchEvent("body", "dragleave");

  // Holds the import at its last step.
  await page.evaluate(
    () => (window.osteaxis.services.imageEditor.resizeImage = () => new Promise(() => undefined)),
  );
  await chooseFiles(app, await createDicomUpload());
  await expect(app.getText("This DICOM file is compressed")).toBeVisible();
  await captureScreen(page, "import-slow-decoding");
});

test("image review", async ({ app, page }) => {
  await app.startApp({ cases: [caseRecord], path: importPath });
  await chooseFiles(app, await createDicomUpload());
  await expect(app.getButton("Save image")).toBeVisible();
  await captureScreen(page, "import-review");

  await app.tapButton("Crop");
  await page.getByRole("button", { name: "Top left corner" }).press("Control+ArrowDown");
  await captureScreen(page, "import-crop");
  await app.tapButton("Cancel");

  await app.tapButton("Hide area");
  await new CanvasDriver(page, { widthPx: KNEE_REGION.width }).dragPoint(
    { x: 80, y: 200 },
    { x: 600, y: 400 },
  );
  await captureScreen(page, "hide-area");
  await app.tapButton("Done");

  await app.tapButton("Add more images");
  await chooseFiles(app, [createUpload(await sharp(SAMPLE_PATH).toBuffer()), pdfUpload]);
  await expect(app.getButton("Save 2 images")).toBeVisible();
  await captureScreen(page, "import-review-refusal");
  await app.tapButton("Close");
  await captureScreen(page, "import-review-several");
});

test("image details", async ({ app, page }) => {
  const image = buildImage(caseRecord, {
    widthPx: 1080,
    heightPx: 3960,
    pxPerMm: 4,
    takenAt: "2026-12-14",
    caption: "Long-leg standing AP",
  });
  await app.startApp({
    cases: [caseRecord],
    images: [image],
    measurements: [buildMeasurement(image)],
    path: `/images/${image.id}/details`,
    getImageSource: () => SAMPLE_PATH,
  });
  await expect(app.getButton("Save")).toBeVisible();
  await captureScreen(page, "image-details");

  await app.tapButton("Delete image");
  await captureScreen(page, "image-deletion");
});
