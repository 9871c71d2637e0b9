import which from "which";

// This replaces Playwright's own list. The first group contacts servers, and the second loads a page per context.
const DISABLED_FEATURES = [
  "MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch",
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup",
];

/** Launches the Chromium on PATH, or the browser that CHROMIUM_PATH names. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-gpu",
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};
