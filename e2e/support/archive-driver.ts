import { readFile } from "node:fs/promises";
import type { AppDriver } from "./app-driver";

/** Starts on the Backup screen, and returns the downloaded ZIP. */
export async function downloadBackup(app: AppDriver) {
  // Playwright cannot operate the system's save dialog. Without it, the app downloads the file.
  await app.page.evaluate(() => Reflect.deleteProperty(window, "showSaveFilePicker"));
  const download = app.page.waitForEvent("download");
  await app.tapButton("Back up library");
  return readFile(await (await download).path());
}

export async function chooseZipFile(app: AppDriver, buffer: Buffer, buttonName = "Choose ZIP file") {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tapButton(buttonName);
  await (await fileChooser).setFiles({ name: "case.zip", mimeType: "application/zip", buffer });
}
