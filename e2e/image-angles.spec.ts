import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { createDotImage, locateDots } from "../dev/testing/dot-images";
import { encodeOrientedJpeg, EXIF_ORIENTATIONS } from "../dev/testing/test-images";
import {
  chooseFiles,
  createUpload,
  cropToBottomRight,
  readStoredFile,
  saveImages,
} from "./support/add-image";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/test";
import { WorkspaceDriver } from "./support/workspace-driver";

const caseRecord = buildCase();

async function reviewContents(app: AppDriver, contents: Buffer[]) {
  await app.startApp({ cases: [caseRecord], path: `/cases/${caseRecord.id}` });
  await app.tapButton("Add image");
  await chooseFiles(
    app,
    contents.map((content) => createUpload(content)),
  );
}

async function locateStoredDots(app: AppDriver) {
  const rows = await app.selectRows("SELECT filePath FROM images");
  return Promise.all(rows.map(async ({ filePath }) => locateDots(await readStoredFile(app, filePath))));
}

test("a right limb measures 7.6° of varus under all eight EXIF orientations", async ({ app }) => {
  const limb = { hipCenter: { x: 60, y: 20 }, kneeCenter: { x: 60, y: 200 }, ankleCenter: { x: 80, y: 350 } };
  const createLimbImage = () => createDotImage({ width: 200, height: 400 }, Object.values(limb));
  const contents = EXIF_ORIENTATIONS.map((orientation) => encodeOrientedJpeg(createLimbImage(), orientation));
  await reviewContents(app, await Promise.all(contents));

  await saveImages(app);

  const hkaValues = (await locateStoredDots(app)).map((dots) => {
    const points = Object.keys(limb).map((key, index) => ({ key, ...dots[index] }));
    return buildMeasurement(buildImage(caseRecord), { tool: "hka", points }).values.hka.toFixed(1);
  });
  expect(hkaValues).toEqual(Array(8).fill("-7.6"));
});

for (const [widthPx, heightPx] of [
  [120, 360],
  [360, 120],
]) {
  test(`45° reads 45.0° after a crop from 360 × 360 to ${widthPx} × ${heightPx} px`, async ({ app }) => {
    const anglePoints = [
      { x: 340, y: 260 },
      { x: 260, y: 340 },
      { x: 340, y: 340 },
    ];
    await reviewContents(app, [await createDotImage({ width: 360, height: 360 }, anglePoints).toBuffer()]);

    await cropToBottomRight(app, { widthFraction: widthPx / 360, heightFraction: heightPx / 360 });
    await expect(app.getText(`${widthPx} × ${heightPx} px`)).toBeVisible();
    await saveImages(app);

    const [dots] = await locateStoredDots(app);
    const workspace = new WorkspaceDriver(app, { widthPx });
    await app.tapButton("Measure");
    await workspace.addMeasurement("threePointAngle", dots);
    await expect(app.getText("45.0°")).toBeVisible();
  });
}
