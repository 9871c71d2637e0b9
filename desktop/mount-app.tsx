import { createRoot } from "react-dom/client";
import { App } from "../src/app";
import type { AppServices } from "../src/core/services/app-services";

export function mountApp(services: AppServices): void {
  createRoot(document.getElementById("root") as HTMLElement).render(<App services={services} />);
}
