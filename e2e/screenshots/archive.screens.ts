import { buildCompleteCase } from "../../dev/seed/complete-case";
import { chooseZipFile, downloadBackup } from "../support/archive-driver";
import { test } from "../support/test";
import { captureScreen } from "./capture-screen";

test("backup", async ({ app, page }) => {
  await app.startApp({ path: "/settings/backup", ...buildCompleteCase() });
  await app.getText("No backup yet").waitFor();
  await captureScreen(page, "backup");
  await downloadBackup(app);
  await app.getText("1 case was backed up.").waitFor();
  await captureScreen(page, "backup-saved");
});

test("case import", async ({ app, page }) => {
  await app.startApp({ path: "/import" });
  await captureScreen(page, "case-import");
  await chooseZipFile(app, Buffer.from("not a ZIP"));
  await app.getText("This file is not a ZIP").waitFor();
  await captureScreen(page, "case-import-refused");
});

for (const [name, version] of Object.entries({ damaged: 0, newer: 999 })) {
  test(`recovery from a ${name} database`, async ({ app, page }) => {
    await app.startApp(buildCompleteCase());
    await app.selectRows(`PRAGMA user_version = ${version}`);
    await page.reload();
    await app.getButton("Try again").waitFor();
    await captureScreen(page, `recovery-${name}`);
  });
}

test("recovery from a damaged case", async ({ app, page }) => {
  await app.startApp(buildCompleteCase());
  await app.selectRows("UPDATE images SET redactions = 'damaged'");
  await app.getButton(/^Right knee HTO/).click();
  await app.getButton("Recovery options").waitFor();
  await captureScreen(page, "recovery-damaged-case");
  await app.tapButton("Recovery options");
  await app.getButton("Back up readable cases").waitFor();
  await captureScreen(page, "recovery-options");
});
