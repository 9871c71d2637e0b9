import "./configure-zod";
import { createDesktopServices } from "../src/platform/desktop/create-desktop-services";
import { mountApp } from "./mount-app";

mountApp(createDesktopServices());
// Undefined on an insecure origin, where the app shows that it has no storage.
addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
