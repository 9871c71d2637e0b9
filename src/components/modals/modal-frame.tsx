import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../theme/surface";
import { radii, spacing } from "../../theme/tokens";

interface ModalFrameProps {
  /** The accessible name. */
  label: string;
  isOpen: boolean;
  placement: "bottom" | "center";
  maxWidth: number;
  /** Called for the backdrop, Android back and Escape. */
  onRequestClose: () => void;
  /** Called when the modal has left the screen. iOS presents no other modal or picker before that. */
  onClosed: () => void;
  children: ReactNode;
}

/** The backdrop and panel of sheets and dialogs. Mount it open, and unmount it in `onClosed`. */
export function ModalFrame({
  label,
  isOpen,
  placement,
  maxWidth,
  onRequestClose,
  onClosed,
  children,
}: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notifyClosed = useEffectEvent(onClosed);
  // `Modal` reports its dismissal on iOS only.
  const hasDismissEvent = Platform.OS === "ios";
  const isAtBottom = placement === "bottom";

  useEffect(() => {
    if (!isOpen && !hasDismissEvent) notifyClosed();
  }, [isOpen, hasDismissEvent]);

  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      // A cross-fade moves nothing, so it also suits the reduce-motion setting.
      animationType="fade"
      onRequestClose={onRequestClose}
      onDismiss={hasDismissEvent ? onClosed : undefined}
    >
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={onRequestClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, styles[placement], { paddingTop: insets.top + spacing.gutter }]}
      >
        <View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.panel,
            isAtBottom && styles.bottomPanel,
            { maxWidth, paddingBottom: isAtBottom ? insets.bottom : 0 },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  container: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  bottom: { justifyContent: "flex-end" },
  center: { justifyContent: "center", marginHorizontal: spacing.gutter, marginBottom: spacing.gutter },
  panel: {
    width: "100%",
    flexShrink: 1,
    overflow: "hidden",
    backgroundColor: palette.bar,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.sheet,
  },
  bottomPanel: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
