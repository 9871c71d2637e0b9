import { useEffect, useState } from "react";
import type * as SwipeModule from "../components/swipe-to-delete";

// Long enough for the first rows and their thumbnails to be drawn.
const LOAD_DELAY_MS = 500;

/** Returns the swipe component once it has loaded. It needs Reanimated, which would slow down start-up. */
export function useSwipeToDelete(): typeof SwipeModule.SwipeToDelete | undefined {
  const [swipeModule, setSwipeModule] = useState<typeof SwipeModule>();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => void import("../components/swipe-to-delete").then(setSwipeModule),
      LOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return swipeModule?.SwipeToDelete;
}
