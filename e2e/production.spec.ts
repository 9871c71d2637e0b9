import { resolve } from "node:path";
import type { Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { addImages } from "./support/add-image";
import { exportFile, readPdf } from "./support/export-driver";
import { buildForProduction, serveDirectory } from "./support/production-build";
import { expect, test } from "./support/test";
import { WorkspaceDriver } from "./support/workspace-driver";

const BUILD_DIRECTORY = resolve("test-results/desktop-build");
const HKA_POINTS = [
  { x: 600, y: 400 },
  { x: 450, y: 2100 },
  { x: 600, y: 3600 },
];

let server;

// One worker runs this file, so that the app is built once.
test.describe.configure({ mode: "default" });

test.beforeAll(async () => {
  test.setTimeout(900_000);
  await buildForProduction("desktop", BUILD_DIRECTORY);
});

test.beforeEach(async () => {
  server = await serveDirectory(BUILD_DIRECTORY);
});

test.afterEach(() => server.stopServer());

async function installApp(page: Page) {
  await page.goto(server.origin);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test("acceptance check 12: creates, measures and exports offline, with no request to another origin", async ({
  app,
  page,
  context,
}) => {
  const origins = new Set();
  context.on("request", (request) => origins.add(new URL(request.url()).origin));
  await installApp(page);
  server.stopServer();
  await context.setOffline(true);
  await page.reload();

  await app.tapButton("New case");
  await page.getByLabel("Case label").fill("Offline case");
  await page.getByRole("radio", { name: "Right" }).tap();
  await app.tapButton("Save case");
  await addImages(app, "assets/sample/preop.jpg");
  await app.tapButton(/^Pre-op image 1/);
  await new WorkspaceDriver(app, { widthPx: 1080 }).addMeasurement("hka", HKA_POINTS);
  await app.tapButton("Back");
  await app.tapButton("Export");
  const { bytes } = await exportFile(app, "ZIP");

  expect((await readPdf(unzipSync(bytes)["report.pdf"])).text).toContain("10.8° varus");
  expect([...origins]).toEqual([server.origin]);
});

test("the content security policy blocks a request to another origin", async ({ page, consoleProblems }) => {
  const otherServer = await serveDirectory(BUILD_DIRECTORY);
  await page.goto(server.origin);

  const request = page
    .evaluate((url) => fetch(url, { mode: "no-cors" }), otherServer.origin)
    .finally(otherServer.stopServer);

  await expect(request).rejects.toThrow("Failed to fetch");
  expect(consoleProblems.splice(0).join()).toContain("Content Security Policy");
});

test("the browser can install the app", async ({ page, context }) => {
  await installApp(page);

  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send("Page.getInstallabilityErrors");

  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});
