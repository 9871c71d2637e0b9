import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/tokens";

interface WindowLayout {
  /** Lists become grids, and detail screens get two columns. */
  isWide: boolean;
  /** A canvas gets a side panel in place of its bottom panel. */
  hasSidePanel: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= sizes.wideBreakpoint;
  return { isWide, hasSidePanel: isWide || width > height };
}
