import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/surface";
import { sizes, spacing } from "../theme/tokens";
import { ButtonRow } from "./button-row";

interface ScreenProps {
  /** Applies the top and side insets itself, as `ScreenHeader` does. */
  header: ReactNode;
  /** The buttons of the bottom bar; the main action is last. */
  secondaryAction?: ReactNode;
  mainAction?: ReactNode;
  children: ReactNode;
}

/** Lays out a header, a body and a bottom bar, clear of the safe area and the keyboard. */
export function Screen({ header, secondaryAction, mainAction, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: insets.bottom };
  const hasBottomBar = Boolean(mainAction);
  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      {header}
      <View style={[styles.body, sideInsets, !hasBottomBar && bottomInset]}>{children}</View>
      {hasBottomBar && (
        <View style={[styles.bottomBar, sideInsets, bottomInset]}>
          <View style={styles.actions}>
            <ButtonRow>
              {secondaryAction}
              {mainAction}
            </ButtonRow>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  bottomBar: {
    alignItems: "center",
    backgroundColor: palette.bar,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  actions: {
    width: "100%",
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
