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
