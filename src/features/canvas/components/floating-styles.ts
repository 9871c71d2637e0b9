import { StyleSheet } from "react-native";
import { palettes, radii } from "../../../theme/tokens";

export const floatingStyles = StyleSheet.create({
  card: {
    backgroundColor: palettes.dark.card,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    borderRadius: radii.field,
  },
});
