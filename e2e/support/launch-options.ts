import which from "which";

/** Launches the Chromium on PATH, or the browser that CHROMIUM_PATH names. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-gpu"],
};
