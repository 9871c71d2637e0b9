import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./app-driver";

// Reanimated prints this in development whenever the system asks for reduced motion, as these tests do.
const REDUCED_MOTION_NOTICE = "Reduced motion setting is enabled";

/** Adds the `app` driver, and fails a test during which the page logs a warning or an error. */
export const test = baseTest.extend<{ app: AppDriver; consoleProblems: string[] }>({
  app: ({ page }, provideFixture) => provideFixture(new AppDriver(page)),
  consoleProblems: [
    async ({ page }, provideFixture) => {
      const problems: string[] = [];
      page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
      page.on("console", (message) => {
        const isProblem = ["warning", "error"].includes(message.type());
        if (isProblem && !message.text().includes(REDUCED_MOTION_NOTICE)) problems.push(message.text());
      });
      await provideFixture(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
