import { buildCase } from "../dev/seed/record-builders";
import { swipeRow } from "./support/swipe-row";
import { expect, test } from "./support/test";

test("a touch swipe deletes a case after confirmation", async ({ app }) => {
  await app.startApp({ cases: [buildCase()] });

  await swipeRow(app);
  await app.tapButton("Delete");
  await app.tapButton("Delete case");

  await expect(app.getText("No cases yet")).toBeVisible();
});

test("a row opens after its deletion was cancelled", async ({ app }) => {
  await app.startApp({ cases: [buildCase()] });
  await swipeRow(app);
  await app.tapButton("Delete");
  await app.tapButton("Cancel");
  await expect(app.getButton("Delete")).toBeHidden();

  await app.tapButton(/^Right knee HTO/);

  await expect(app.getButton("Case actions")).toBeVisible();
});

test("hovering over a row offers its deletion", async ({ app }) => {
  await app.startApp({ cases: [buildCase()] });

  await app.getButton(/^Right knee HTO/).hover();
  await app.getButton("Delete this case").click();

  await expect(app.getText("Delete “Right knee HTO”?")).toBeVisible();
});

test("scrolling loads further pages and unmounts distant rows", async ({ app, page }) => {
  await app.startApp({
    cases: Array.from({ length: 70 }, (_, index) => buildCase({ label: `Case ${index}` })),
  });
  await app.getText(/^Case 0$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await app.getText(/^Case 69$/).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  await expect(app.getText(/^Case 15$/)).toBeHidden();
});

test("the sample case reaches a simulated correction in three taps", async ({ app, page }) => {
  await app.startApp();

  await app.tapButton("Try a sample case");
  await app.tapButton(/Correction$/);
  await page.getByRole("radio", { name: "After" }).tap();

  await expect(page.getByRole("radio", { name: "After" })).toBeChecked();
});
