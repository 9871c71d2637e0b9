import "../desktop/configure-zod";
import { database } from "../desktop/database";
import { mountApp } from "../desktop/mount-app";
import { createDesktopServices } from "../src/platform/desktop/create-desktop-services";
import { createDevControls, storeSeed } from "./dev-controls";
import { buildLibraryCases } from "./seed/library-builders";
import { createSwitches } from "./switches/switches";

const LARGE_LIBRARY_CASE_COUNT = 10_000;

async function startDevApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const desktopServices = createDesktopServices(database);
  const seed = await window.takeSeed?.();
  if (seed) await storeSeed(desktopServices, seed);
  if (query.has("largeLibrary")) {
    const cases = buildLibraryCases(LARGE_LIBRARY_CASE_COUNT);
    await storeSeed(desktopServices, { records: { cases }, files: [] });
  }

  window.osteaxis = createDevControls(
    desktopServices,
    createSwitches((name) => query.has(name)),
  );
  mountApp(window.osteaxis.services);
}

void startDevApp();
