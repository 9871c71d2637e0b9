import { unzipSync, zipSync } from "fflate";
import { buildCompleteCase } from "../dev/seed/complete-case";
import type { AppDriver } from "./support/app-driver";
import { chooseZipFile, downloadBackup } from "./support/archive-driver";
import { expect, test } from "./support/test";

/** Returns the backup of a library that is then emptied. */
async function backUpAndDeleteCase(app: AppDriver) {
  await app.startApp({ path: "/settings/backup", ...buildCompleteCase() });
  const backup = await downloadBackup(app);
  await expect(app.getText("1 case was backed up.")).toBeVisible();
  await app.selectRows("DELETE FROM cases");
  await app.page.reload();
  return backup;
}

test("restores a backup that was compressed again inside a directory", async ({ app }) => {
  const backup = await backUpAndDeleteCase(app);

  await chooseZipFile(app, Buffer.from(zipSync({ "My backup": unzipSync(backup) })), "Restore");

  await expect(app.getText("1 case was added to your library.")).toBeVisible();
  expect(await app.selectRows("SELECT id FROM plans")).toHaveLength(2);
});

test("refuses a backup with a damaged image and leaves no file", async ({ app }) => {
  const backup = await backUpAndDeleteCase(app);
  backup[backup.indexOf("ffd8ff", 0, "hex") + 600] ^= 1;

  await chooseZipFile(app, backup, "Restore");

  await expect(app.getText("An image was changed or damaged after export")).toBeVisible();
  expect(await app.listFiles("images")).toEqual([]);
});

test("reports full storage during a backup", async ({ app }) => {
  await app.startApp({ path: "/settings/backup", ...buildCompleteCase() });
  await app.setSwitches({ isStorageFull: true });

  await app.tapButton("Back up library");

  await expect(app.getText("There is not enough storage to prepare the backup")).toBeVisible();
});

test("erasing a library from the recovery options restarts on an empty list", async ({ app }) => {
  await app.startApp({ path: "/recovery", ...buildCompleteCase() });

  await app.tapButton("Start an empty library");
  await app.tapButton("Erase library");

  await expect(app.getText("No cases yet")).toBeVisible();
  expect(await app.listFiles("images")).toEqual([]);
});
