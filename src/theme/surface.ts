import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Palette, type Surface } from "./tokens";

export const SurfaceContext = createContext<Surface>("light");

export function usePalette(): Palette {
  return palettes[useContext(SurfaceContext)];
}

/** Builds a style sheet for each surface, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(SurfaceContext)];
  };
}
