import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { chooseFiles, saveImages } from "./support/add-image";
import { expect, test } from "./support/test";

test("acceptance check 1: a fresh install shows an empty library", async ({ app }) => {
  await app.startApp();

  await expect(app.getText("No cases yet")).toBeVisible();
});

test("acceptance check 2: a case without a label is not created", async ({ app }) => {
  await app.startApp();

  await app.tapButton("New case");
  await app.tapButton("Save case");

  await expect(app.getText("Enter a label for this case.")).toBeVisible();
  expect(await app.selectRows("SELECT id FROM cases")).toEqual([]);
});

test("acceptance check 9: a procedure date makes the case operated", async ({ app, page }) => {
  await app.startApp({ cases: [buildCase()] });

  await app.tapButton(/^Right knee HTO/);
  await app.tapButton("Add findings");
  await page.getByLabel("Procedure date").fill("2024-11-02");
  await app.tapButton("Save findings");

  await expect(app.getText(/^Operated$/)).toBeVisible();
});

test("acceptance check 11: deleting a case removes its rows and files", async ({ app }) => {
  const caseRecord = buildCase();
  const image = buildImage(caseRecord);
  await app.startApp({ cases: [caseRecord], images: [image], measurements: [buildMeasurement(image)] });

  await app.tapButton(/^Right knee HTO/);
  await app.tapButton("Case actions");
  await app.tapButton("Delete case");
  await expect(app.getText("Everything in it goes too: • 1 image • 1 measurement")).toBeVisible();
  await app.tapButton("Delete case");

  await expect(app.getText("No cases yet")).toBeVisible();
  expect(await app.selectRows("SELECT id FROM images UNION SELECT id FROM measurements")).toEqual([]);
  expect(await app.listFiles("images")).toEqual([]);
});

test("a new case is still there after a restart", async ({ app, page }) => {
  await app.startApp();
  await app.tapButton("New case");
  await page.getByLabel("Case label").fill("Left knee DFO");
  await app.tapButton("Save case");
  await app.tapButton("Case actions");

  await page.goto("/");

  await expect(app.getButton(/^Left knee DFO/)).toBeVisible();
});

test("saving scrolls to the first invalid field", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startApp({ path: "/case-editor" });
  await page.getByLabel("Age", { exact: true }).fill("130");
  await page.getByLabel("Notes").tap();

  await app.tapButton("Save case");

  await expect(app.getText("Enter a label for this case.")).toBeInViewport();
});

test("an image added from a half-written follow-up is saved with it", async ({ app, page }) => {
  await app.startApp({ cases: [buildCase()] });
  await app.tapButton(/^Right knee HTO/);
  await app.tapButton("Add follow-up");
  await page.getByLabel("Outcome").fill("United");

  await app.tapButton("Add new image");
  await chooseFiles(app, "assets/sample/postop-thumbnail.jpg");
  await saveImages(app);
  await expect(page.getByRole("checkbox")).toBeChecked();
  await app.tapButton("Save follow-up");

  await expect(app.getButton(/United 1 image$/)).toBeVisible();
});
