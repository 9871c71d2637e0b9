import { createDesktopDatabase } from "../src/platform/desktop/core/desktop-database";

/** This module is a script of its own, so that SQLite starts in its worker while the app's modules load. */
export const database = createDesktopDatabase();
