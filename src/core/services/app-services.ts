import type { ArchiveServices } from "./archive-services";
import type { CanvasServices } from "./canvas-services";
import type { CoreServices } from "./core-services";
import type { ExportServices } from "./export-services";
import type { ImageServices } from "./image-services";

/** Everything that differs by platform. Each entry point hands one of these to `App`. */
export type AppServices = CoreServices & ImageServices & CanvasServices & ExportServices & ArchiveServices;
