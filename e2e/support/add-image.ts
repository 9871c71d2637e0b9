import { expect, type FileChooser } from "@playwright/test";
import type { AppDriver } from "./app-driver";

/** File paths, or contents with their names. */
type ChosenFiles = Parameters<FileChooser["setFiles"]>[0];

/** The name has no extension and the type is generic, as in a PACS export. */
export function createUpload(content: Uint8Array, name = "IM000001") {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

/** Taps the button `buttonName` of Image Import, and answers the file dialog. */
export async function chooseFiles(app: AppDriver, files: ChosenFiles, buttonName = "Files") {
  const [fileChooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tapButton(buttonName)]);
  await fileChooser.setFiles(files);
}

/** Saves the images under review, and waits until Image Import has closed. */
export async function saveImages(app: AppDriver) {
  await app.tapButton(/^Save (image|\d+ images)$/);
  await expect(app.getButton("Rotate")).toBeHidden();
}

/** Adds `files` through the screens. Starts and ends on Case Detail. */
export async function addImages(app: AppDriver, files: ChosenFiles, stageName = "Pre-op") {
  await app.tapButton("Add image");
  await app.page.getByRole("radio", { name: stageName }).tap();
  await chooseFiles(app, files);
  await saveImages(app);
}

/** Crops the image under review to the given share of its size, by dragging the top left corner. */
export async function cropToBottomRight(app: AppDriver, { widthFraction = 1, heightFraction = 1 }) {
  const { page } = app;
  await app.tapButton("Crop");
  await app.getButton("Top left corner").hover();
  const { x, y, width, height } = (await page.getByRole("group", { name: /^Crop area/ }).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width * (1 - widthFraction), y + height * (1 - heightFraction), { steps: 2 });
  await page.mouse.up();
  await app.tapButton("Done");
}

export async function readStoredFile(app: AppDriver, storePath: string) {
  return Buffer.from(
    await app.page.evaluate((path) => window.osteaxis.services.fileStore.readFile(path), storePath),
  );
}
