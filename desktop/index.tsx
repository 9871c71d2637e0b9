import { createDesktopServices } from "../src/platform/desktop/create-desktop-services";
import { mountApp } from "./mount-app";

mountApp(createDesktopServices());
