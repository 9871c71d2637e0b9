import { defineConfig } from "@playwright/test";
import { launchOptions } from "./e2e/support/launch-options";

const port = process.env.PORT ?? "8090";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
  },
  webServer: {
    command: "npm run dev",
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
