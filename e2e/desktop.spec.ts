import { buildCase } from "../dev/seed/record-builders";
import { expect, test } from "./support/test";

const caseRecord = buildCase();

test("a second window says that the app is open elsewhere", async ({ app, context }) => {
  await app.startApp();

  const secondPage = await context.newPage();
  await secondPage.goto("/");

  await expect(secondPage.getByText("Osteaxis is open in another window")).toBeVisible();
});

test("a second window opens the library once the first has closed", async ({ app, context }) => {
  await app.startApp({ cases: [caseRecord] });
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  const retryButton = secondPage.getByRole("button", { name: "Try again" });
  await retryButton.waitFor();

  await app.page.close();
  await retryButton.click();

  await expect(secondPage.getByText(caseRecord.label)).toBeVisible();
});

test("a browser without persistent storage gets an explanation", async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException("denied", "SecurityError"));
  });

  await page.goto("/");

  await expect(app.getText("This browser cannot keep your cases")).toBeVisible();
});

test("reload stays on the screen", async ({ app, page }) => {
  await app.startApp({ cases: [caseRecord] });
  await app.tapButton(/^Right knee HTO/);
  await app.getButton("Edit case").waitFor();

  await page.reload();

  await expect(app.getButton("Edit case")).toBeVisible();
});

test("browser back returns to the previous screen", async ({ app, page }) => {
  await app.startApp({ cases: [caseRecord] });
  await app.tapButton(/^Right knee HTO/);
  await app.getButton("Edit case").waitFor();

  await page.goBack();

  await expect(app.getButton("New case")).toBeVisible();
});

test("browser back asks about unsaved work every time", async ({ app, page }) => {
  await app.startApp();
  await app.tapButton("New case");
  await page.getByLabel("Case label").fill("Unsaved");
  await page.goBack();
  await app.tapButton("Keep editing");
  await expect(page).toHaveURL("/case-editor");

  await page.goBack();

  await expect(app.getText("Discard your changes?")).toBeVisible();
});
