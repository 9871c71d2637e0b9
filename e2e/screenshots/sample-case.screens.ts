import { expect } from "@playwright/test";
import { test } from "../support/test";
import { captureScreen } from "./capture-screen";

const ENTRY_BUTTONS = { preop: "Pre-op image 1", postop: /^Post-op image/, plan: /Correction$/ };

for (const [name, buttonName] of Object.entries(ENTRY_BUTTONS)) {
  test(`sample case: ${name}`, async ({ app, page }) => {
    await app.startApp();
    await app.tapButton("Try a sample case");
    await app.tapButton(buttonName);
    await expect(app.getButton("Undo")).toBeVisible();
    await captureScreen(page, `sample-case-${name}`);
  });
}
