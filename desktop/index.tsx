import "./configure-zod";
import { createDesktopServices } from "../src/platform/desktop/create-desktop-services";
import { database } from "./database";
import { mountApp } from "./mount-app";

/** The service worker downloads the whole app, which would compete with the first screen. */
const REGISTRATION_DELAY_MS = 2000;

mountApp(createDesktopServices(database));
// Undefined on an insecure origin, where the app shows that it has no storage.
setTimeout(() => navigator.serviceWorker?.register("/service-worker.js"), REGISTRATION_DELAY_MS);
