import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { SurfaceContext } from "../theme/surface";
import { palettes, radii, sizes, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";

interface ToastContent {
  tone: "success" | "danger";
  message: string;
  action?: { label: string; onPress: () => void };
}

const CONFIRMATION_DURATION_MS = 3000;
const ERROR_DURATION_MS = 10_000;
const ANIMATION_CONFIG = { type: "timing", duration: 200 } as const;

function isConfirmation({ tone, action }: Omit<ToastContent, "message">): boolean {
  return tone === "success" && action === undefined;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: "message",
    props: content,
    visibilityTime: isConfirmation(content) ? CONFIRMATION_DURATION_MS : ERROR_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ tone, message, action }: ToastContent): ReactElement {
  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <SurfaceContext value="dark">
      <View style={[styles.card, isConfirmation({ tone, action }) && styles.confirmation]}>
        <Icon icon={tone === "success" ? CircleCheck : CircleAlert} color={tone} />
        <AppText role="alert" style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="link" label={action.label} onPress={runAction} />}
      </View>
    </SurfaceContext>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function ToastOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      animationConfig={ANIMATION_CONFIG}
      topOffset={insets.top + sizes.header + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.field,
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    backgroundColor: palettes.dark.card,
    borderWidth: 1,
    borderColor: palettes.dark.outline,
    borderRadius: radii.button,
  },
  // Covers the header instead of the radiograph, and lets taps reach the header's buttons.
  confirmation: { top: -(sizes.header + spacing.xs), pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
