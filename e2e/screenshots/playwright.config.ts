import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  timeout: 600_000,
  projects: [
    { name: "phone", use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    { name: "small-phone", use: { viewport: { width: 320, height: 568 } } },
    { name: "landscape", use: { viewport: { width: 844, height: 390 } } },
    { name: "tablet", use: { viewport: { width: 820, height: 1180 } } },
    { name: "desktop", use: { viewport: { width: 1440, height: 900 } } },
  ],
});
