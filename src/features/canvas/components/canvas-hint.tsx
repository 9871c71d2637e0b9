import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { spacing } from "../../../theme/tokens";
import { CORNER_MARGIN } from "../domain/corner-layout";
import { floatingStyles } from "./floating-styles";

/** Touches pass through it. */
export function CanvasHint({ text }: { text: string }): ReactElement {
  return (
    <View style={[floatingStyles.card, styles.hint]}>
      <AppText role="alert" variant="caption">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    bottom: CORNER_MARGIN,
    left: CORNER_MARGIN,
    maxWidth: "76%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: "none",
  },
});
