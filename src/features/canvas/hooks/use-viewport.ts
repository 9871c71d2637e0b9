import { useState } from "react";
import { createViewport, type Viewport } from "../store/viewport";

export type { Viewport };

/** The result keeps its identity, and its changes do not render the caller. */
export function useViewport(): Viewport {
  const [viewport] = useState(createViewport);
  return viewport;
}
