import "../desktop/configure-zod";
import { mountApp } from "../desktop/mount-app";
import { createDesktopServices } from "../src/platform/desktop/create-desktop-services";
import { createDevControls, storeSeed } from "./dev-controls";
import { createSwitches } from "./switches/switches";

async function startDevApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const desktopServices = createDesktopServices();
  const seed = await window.takeSeed?.();
  if (seed) await storeSeed(desktopServices, seed);

  window.osteaxis = createDevControls(
    desktopServices,
    createSwitches((name) => query.has(name)),
  );
  mountApp(window.osteaxis.services);
}

void startDevApp();
