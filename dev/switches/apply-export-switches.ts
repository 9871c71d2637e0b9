import type { AppServices } from "../../src/core/services/app-services";
import type { Switches } from "./switches";

export function applyExportSwitches(services: AppServices, _switches: Switches): AppServices {
  return services;
}
