import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildDoubleLevelPlan } from "../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import type { AppDriver } from "../support/app-driver";
import { swipeRow } from "../support/swipe-row";
import { test } from "../support/test";
import { captureScreen } from "./capture-screen";

const cases = [
  buildCase({ initials: "AB", diagnosis: "Medial osteoarthritis", updatedAt: new Date().toISOString() }),
  buildCase({
    label: "Varus malunion",
    initials: "CD",
    diagnosis: "Proximal tibial fracture",
    status: "operated",
  }),
  buildCase({
    label: "Hip surveillance",
    initials: "EF",
    side: "bilateral",
    region: "hip",
    status: "followUp",
  }),
  buildCase({
    label: "Scoliosis review",
    side: "NA",
    region: "spine",
    diagnosis: "Idiopathic scoliosis",
    status: "closed",
  }),
  buildCase({
    label: "Revision of a malunited intra-articular calcaneal fracture with subtalar fusion",
    diagnosis: "Post-traumatic subtalar arthritis with lateral wall impingement and loss of heel height",
    initials: "GHIJ",
    age: 47,
    sex: "M",
    region: "footAnkle",
    updatedAt: "2025-09-18T09:00:00.000Z",
  }),
];

/** Scrolls `text` to the top of the screen, or as far as it goes, before the capture. */
async function captureAtText(app: AppDriver, text: string | RegExp, name: string) {
  await app.getText(text).evaluate((element) => element.scrollIntoView());
  await captureScreen(app.page, name);
}

async function captureWhenVisible(app: AppDriver, text: string | RegExp, name: string) {
  await app.getText(text).waitFor();
  await captureScreen(app.page, name);
}

test("library", async ({ app, page }) => {
  await app.startApp({
    cases,
    images: [buildImage(cases[0]), buildImage(cases[1], { stage: "postop" })],
    getImageSource: (image) => `assets/sample/${image.stage}.jpg`,
  });
  await captureWhenVisible(app, "Varus malunion", "library");
  await app.tapButton("Status");
  await captureScreen(page, "library-status-filter");
  await page.getByRole("radio", { name: "Closed" }).tap();
  await page.getByRole("searchbox").fill("elbow");
  await captureWhenVisible(app, "No matching cases", "library-no-matches");
  await app.tapButton("Show all cases");
  await swipeRow(app);
  await captureWhenVisible(app, /^Delete$/, "library-swipe");
  await app.tapButton(/^Revision/);
  await captureWhenVisible(app, "Add radiograph", "case-detail-empty");
});

test("case detail and its editors", async ({ app, page }) => {
  await app.startApp();
  await captureWhenVisible(app, "No cases yet", "library-empty");
  await app.tapButton("Try a sample case");
  await captureWhenVisible(app, "Latest plan", "case-detail");
  await captureAtText(app, /^Measurements$/, "case-detail-measurements");
  await captureAtText(app, /^Plans$/, "case-detail-plans");
  await captureAtText(app, /^Follow-ups$/, "case-detail-follow-ups");
  await app.tapButton(/^6 weeks/);
  await captureWhenVisible(app, "Date of visit", "follow-up-editor");
  await captureAtText(app, "Add new image", "follow-up-editor-images");
  await app.tapButton("Back");
  await app.tapButton("Add follow-up");
  await captureWhenVisible(app, "Date of visit", "follow-up-editor-new");
  await app.tapButton("Back");
  await app.tapButton("Edit findings");
  await captureWhenVisible(app, "Save findings", "findings-editor");
  await app.tapButton("Back");
  await app.tapButton("Case actions");
  await captureScreen(page, "case-detail-menu");
  await app.tapButton("Delete case");
  await captureWhenVisible(app, "Everything in it goes too", "case-detail-delete");
});

test("case editor", async ({ app, page }) => {
  await app.startApp({ path: "/case-editor" });
  await captureWhenVisible(app, "Case label", "case-editor");
  await page.getByLabel("Age", { exact: true }).fill("130");
  await app.tapButton("Save case");
  await captureScreen(page, "case-editor-errors");
  await page.getByLabel("Age", { exact: true }).fill("54");
  await page.getByLabel("Case label").fill("Right knee HTO");
  await app.setSwitches({ isStorageFull: true });
  await app.tapButton("Save case");
  await captureWhenVisible(app, "not enough storage", "case-editor-storage-full");
  await page.reload();
  await captureWhenVisible(app, "were restored", "case-editor-draft");
  await app.tapButton("Back");
  await captureWhenVisible(app, "Discard your changes?", "case-editor-exit");
});

test("settings", async ({ app, page }) => {
  await app.startApp({ path: "/settings" });
  await captureWhenVisible(app, "Angle precision", "settings");
  await app.tapButton("Delete all data");
  await captureScreen(page, "settings-delete-all");
  await app.tapButton("Close");
  await app.tapButton(/^About Osteaxis/);
  await captureWhenVisible(app, /^Version/, "about");
  await app.tapButton(/^Licences/);
  await captureWhenVisible(app, "Lexend", "licenses");
  await app.tapButton(/^Lexend/);
  await captureScreen(page, "licenses-text");
});

test("case detail with many images and a double-level plan", async ({ app }) => {
  const caseRecord = buildCase({ initials: "AB", age: 54, sex: "F", status: "closed" });
  const image = buildImage(caseRecord, { pxPerMm: 2.5, calibration: { source: "dicomDetector" } });
  const measurement = buildMeasurement(image);
  await app.startApp({
    path: `/cases/${caseRecord.id}`,
    cases: [caseRecord],
    images: [image, ...Array.from({ length: 8 }, () => buildImage(caseRecord))],
    measurements: [measurement],
    plans: [buildDoubleLevelPlan(measurement, image)],
    getImageSource: () => "assets/sample/preop-thumbnail.jpg",
  });
  await captureWhenVisible(app, "Latest plan", "case-detail-double-level");
});

test("load failures", async ({ app, page }) => {
  await app.startApp({ cases, path: "/cases/deleted" });
  await captureWhenVisible(app, "no longer here", "case-detail-not-found");
  await app.tapButton("Back");
  await app.selectRows("DROP INDEX casesByUpdate");
  await page.getByRole("searchbox").fill("knee");
  await captureWhenVisible(app, "could not be loaded", "library-error");
});

test("loading", async ({ app, page }) => {
  await app.startApp({ cases });
  await app.getText("Varus malunion").waitFor();
  // No query reaches the database worker, so each stays pending.
  await page.evaluate(() => (Worker.prototype.postMessage = () => undefined));
  await app.tapButton(/^Varus malunion/);
  await app.getButton("Back").waitFor();
  await captureScreen(page, "case-detail-loading");
});
