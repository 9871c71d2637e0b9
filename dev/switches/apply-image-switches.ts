import type { AppServices } from "../../src/core/services/app-services";
import type { Switches } from "./switches";

export function applyImageSwitches(services: AppServices, _switches: Switches): AppServices {
  return services;
}
