import type { AppServices } from "../../src/core/services/app-services";
import { applyExportSwitches } from "./apply-export-switches";
import { applyImageSwitches } from "./apply-image-switches";
import { applyStorageSwitches } from "./apply-storage-switches";
import type { Switches } from "./switches";

/** Returns `services` wrapped so that they obey `switches`. */
export function applySwitches(services: AppServices, switches: Switches): AppServices {
  return applyExportSwitches(
    applyImageSwitches(applyStorageSwitches(services, switches), switches),
    switches,
  );
}
