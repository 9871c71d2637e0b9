import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";
import { buildAnnotation } from "../dev/seed/annotation-builders";
import { buildCaseWithText, convertToRecordSet, USER_TEXT_COUNT } from "../dev/seed/export-builders";
import { buildMeasurement, buildPoints } from "../dev/seed/measurement-builders";
import { buildDoubleLevelPlan } from "../dev/seed/plan-builders";
import { buildImage } from "../dev/seed/record-builders";
import { getBoundingRect } from "../src/core/geometry/rect";
import type { CaseContents } from "../src/features/report/domain/case-contents";
import { addImages } from "./support/add-image";
import type { AppDriver } from "./support/app-driver";
import { chooseZipFile } from "./support/archive-driver";
import { exportFile, findPixels, listPdfImages, readPdf, startExport } from "./support/export-driver";
import { expect, test } from "./support/test";

/** Lies on the tibia, inside the segment that an HTO rotates. */
const NAME_RECT = { x: 400, y: 1700, width: 160, height: 80 };

const isRed = (red: number, green: number, blue: number) => red > 100 && green < 40 && blue < 40;
const isLabelBackground = (red: number, green: number, blue: number) =>
  red === 6 && green === 24 && blue === 31;

function openExport(app: AppDriver, contents: CaseContents, imageSource?: Buffer) {
  const path = `/cases/${contents.caseRecord.id}/export`;
  return app.startApp({ ...convertToRecordSet(contents), path, getImageSource: () => imageSource });
}

/** A case with one image that nothing is drawn on. */
function buildPlainCase(widthPx: number, heightPx: number) {
  return {
    ...buildCaseWithText("Knee", { widthPx, heightPx }),
    measurements: [],
    annotations: [],
    plans: [],
  };
}

/** Opens a case whose image has a red block for the patient's name, under a hidden area. */
async function openRedactedCase(app: AppDriver) {
  const { x, y, width, height } = NAME_RECT;
  const svg = `<svg width="1000" height="2400"><path d="M0 0h1000v2400H0z" fill="#555"/><path d="M${x} ${y}h${width}v${height}H${x}z" fill="red"/></svg>`;
  await openExport(app, buildCaseWithText("Knee", { redactions: [NAME_RECT] }), Buffer.from(svg));
}

async function countRedPixels(images: Uint8Array[]) {
  return Promise.all(images.map(async (image) => (await findPixels(image, isRed)).length));
}

test("acceptance check 10: an anonymised case folder is complete and holds no initials", async ({ app }) => {
  const contents = buildCaseWithText("QZXW, Q.Z.X.W., 54F");
  contents.caseRecord.initials = "QZXW";
  contents.images.push(buildImage(contents.caseRecord, { stage: "postop", widthPx: 600, heightPx: 400 }));
  await openExport(app, contents);

  const { fileName, bytes } = await exportFile(app, "ZIP");
  const entries = unzipSync(bytes);
  const { text, metadata } = await readPdf(entries["report.pdf"]);

  expect(Object.keys(entries).sort()).toEqual([
    "case.json",
    "images/01-preop-annotated.jpg",
    "images/01-preop.jpg",
    "images/02-postop-annotated.jpg",
    "images/02-postop.jpg",
    "report.pdf",
  ]);
  expect(text).toContain("[…], […], […]");
  expect(text).not.toContain("54F");
  expect(JSON.parse(strFromU8(entries["case.json"])).case).toMatchObject({ initials: null, age: null });
  const entryContents = Object.values(entries).map((entry) => strFromU8(entry, true));
  for (const content of [fileName, text, JSON.stringify(metadata), ...entryContents]) {
    expect(content).not.toMatch(/Q\.?Z\.?X\.?W/);
  }
});

test.describe("an imported photo", () => {
  /** Imports a 600×400 JPEG that EXIF turns upright, which moves its red dot from (100, 50) to (350, 100). */
  test.beforeEach(async ({ app }) => {
    const { caseRecord } = buildCaseWithText("Knee");
    const svg = `<svg width="600" height="400"><path d="M0 0h600v400H0z" fill="#555"/><circle cx="100" cy="50" r="12" fill="red"/></svg>`;
    const buffer = await sharp(Buffer.from(svg))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "SENTINEL" } })
      .jpeg()
      .toBuffer();
    await app.startApp({ cases: [caseRecord], path: `/cases/${caseRecord.id}` });
    await addImages(app, [{ name: "SENTINEL.jpg", mimeType: "image/jpeg", buffer }]);
    await app.tapButton("Export");
  });

  test("is exported without its file name and metadata", async ({ app }) => {
    const entries = unzipSync((await exportFile(app, "ZIP")).bytes);
    const contents = Object.entries(entries).map(([name, bytes]) => name + strFromU8(bytes, true));
    expect(contents.join() + JSON.stringify(await readPdf(entries["report.pdf"]))).not.toContain("SENTINEL");
  });

  test("is exported in the orientation that the screen shows", async ({ app }) => {
    const { x, y, width, height } = getBoundingRect(
      await findPixels((await exportFile(app, "PNG")).bytes, isRed),
    );
    expect(Math.hypot(x + width / 2 - 350, y + height / 2 - 100)).toBeLessThan(1);
  });
});

test.describe("on a dense display", () => {
  test.use({ deviceScaleFactor: 3 });

  test("the PNG has the stored size, the image's pixels, and marks within 1 px", async ({ app }) => {
    const contents = buildPlainCase(1400, 4096);
    const points = [
      { x: 1301, y: 4001 },
      { x: 1341, y: 4001 },
    ];
    const circle = buildAnnotation(contents.images[0], {
      kind: "circle",
      geometry: { points },
      color: "#FF0000",
    });
    const svg = `<svg width="1400" height="4096"><path d="M0 0h1400v4096H0z" fill="#555"/><circle cx="1301" cy="4001" r="9" fill="#fff"/></svg>`;
    await openExport(app, { ...contents, annotations: [circle] }, Buffer.from(svg));

    const { bytes } = await exportFile(app, "PNG");

    expect(await sharp(bytes).metadata()).toMatchObject({ format: "png", width: 1400, height: 4096 });
    const fiducial = await findPixels(bytes, (_red, green) => green > 170);
    for (const { x, y, width, height } of [fiducial, await findPixels(bytes, isRed)].map(getBoundingRect)) {
      expect(Math.hypot(x + width / 2 - 1301, y + height / 2 - 4001)).toBeLessThan(1);
    }
  });

  test("a hidden area is absent from a plan's simulation", async ({ app, page }) => {
    await openRedactedCase(app);
    await page.getByRole("radio", { name: "PNG" }).tap();
    await page.getByRole("radio", { name: "Plan 1" }).tap();
    expect(await countRedPixels([(await exportFile(app, "PNG")).bytes])).toEqual([0]);
  });
});

test("labels of measurements in all four corners lie inside the PNG", async ({ app }) => {
  const contents = buildPlainCase(900, 700);
  const corners = [
    [0, 0],
    [880, 0],
    [0, 700],
    [880, 700],
  ];
  const measurements = corners.map(([x, y]) =>
    buildMeasurement(contents.images[0], {
      tool: "lineLength",
      points: buildPoints({ start: [x, y], end: [x + 20, y] }),
    }),
  );
  await openExport(app, { ...contents, measurements });

  const labelPixels = await findPixels((await exportFile(app, "PNG")).bytes, isLabelBackground);

  for (const [x, y] of corners) {
    const rect = getBoundingRect(labelPixels.filter((pixel) => Math.hypot(pixel.x - x, pixel.y - y) < 300));
    expect(rect.width).toBeGreaterThan(60);
    // A label that the edge cuts off has its background, not its border, in the outermost pixels.
    expect(Math.min(rect.x, rect.y, 900 - rect.x - rect.width, 700 - rect.y - rect.height)).toBeGreaterThan(
      1,
    );
  }
});

test("a hidden area is absent from the ZIP's images and from every picture in its PDF", async ({ app }) => {
  await openRedactedCase(app);
  const entries = unzipSync((await exportFile(app, "ZIP")).bytes);
  const images = [
    entries["images/01-preop.jpg"],
    entries["images/01-preop-annotated.jpg"],
    ...listPdfImages(entries["report.pdf"]),
  ];
  expect(await countRedPixels(images)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test("an anonymized ZIP imports as a new case with the same plan and without the hidden pixels", async ({
  app,
  page,
}) => {
  await openRedactedCase(app);
  const { bytes } = await exportFile(app, "ZIP");

  await page.goto("/import");
  await chooseZipFile(app, bytes);
  await app.tapButton("Export");
  await page.getByRole("switch", { name: "Anonymise" }).tap();

  expect(await countRedPixels([(await exportFile(app, "PNG")).bytes])).toEqual([0]);
  expect(
    await app.selectRows("SELECT count(*) AS planCount FROM plans GROUP BY correctionDeg, wedgeMm"),
  ).toEqual([{ planCount: 2 }]);
});

test("a hidden area is exported when Anonymise is off", async ({ app, page }) => {
  await openRedactedCase(app);
  await page.getByRole("switch", { name: "Anonymise" }).tap();
  const [redPixelCount] = await countRedPixels([(await exportFile(app, "PNG")).bytes]);
  expect(redPixelCount).toBeGreaterThan(5000);
});

test("markup in every text field prints as text", async ({ app }) => {
  const markup = '<script>alert("x")</script>';
  await openExport(app, { ...buildCaseWithText(markup), plans: [] });
  const { text } = await readPdf((await exportFile(app, "PDF")).bytes);
  expect(text.split(markup)).toHaveLength(USER_TEXT_COUNT + 1);
});

test("the preview has the PDF's text, in the same order", async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 4000 });
  await openExport(app, buildCaseWithText("QZ, 54F, knee"));
  const preview = page.getByTestId("export-preview");
  await expect(preview).toContainText("Outcome");
  const { pageTexts } = await readPdf((await exportFile(app, "PDF")).bytes);

  // The labels of a picture are pixels in the PDF, and the preview has no page numbers.
  await page.addStyleTag({ content: "[role=img] { display: none !important }" });
  const pdfText = pageTexts.map((text) => text.replace(/\n\d+ \/ \d+$/, "")).join("");
  const previewText = (await preview.innerText()).split(".pdf")[1];
  expect(previewText.replace(/\s/g, "")).toBe(pdfText.replace(/\s/g, ""));
});

test("text in any script is selectable in the PDF", async ({ app }) => {
  const words = ["Łękotka", "Колено", "γόνατο", "膝关节", "무릎", "ركبة", "ברך", "घुटना", "เข่า", "🦴"];
  const contents = { ...buildPlainCase(100, 100), images: [] };
  contents.caseRecord.notes = words.join("\n");
  await openExport(app, contents);
  const { text } = await readPdf((await exportFile(app, "PDF")).bytes);
  expect(text).toContain(words.join("\n"));
});

test("a note that spans several pages keeps every word, in order", async ({ app }) => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  const contents = { ...buildPlainCase(100, 100), images: [] };
  contents.caseRecord.notes = words.join(" ");
  await openExport(app, contents);
  const { text } = await readPdf((await exportFile(app, "PDF")).bytes);
  expect(text.match(/word\d+/g)).toEqual(words);
});

test("a double-level plan with warnings fits one page", async ({ app }) => {
  const contents = buildCaseWithText("Knee", { pxPerMm: 1, calibration: { source: "dicomDetector" } });
  await openExport(app, {
    ...contents,
    plans: [buildDoubleLevelPlan(contents.measurements[0], contents.images[0])],
  });
  const { pageTexts } = await readPdf((await exportFile(app, "PDF")).bytes);
  expect(pageTexts.find((text) => text.includes("RIGHT KNEE"))).toMatch(
    /Saw kerf is excluded.*Check the calibration.*before you operate/s,
  );
});

test("a blank capture offers to try again", async ({ app, page }) => {
  await openExport(app, buildPlainCase(400, 400));
  await page.addStyleTag({ content: "[data-testid=capture-view] > * { opacity: 0 }" });
  await startExport(app, "PNG");
  await expect(app.getButton("Try again")).toBeVisible();
});

test("an area hidden from the preview is absent from the next export", async ({ app }) => {
  await openExport(app, buildPlainCase(400, 400));
  for (const name of [/^Hide area/, "Add area", "Save"]) await app.tapButton(name);
  const blackPixels = await findPixels((await exportFile(app, "PNG")).bytes, (red) => red === 0);
  expect(blackPixels.length).toBeGreaterThan(1000);
});
