import X from "lucide-react-native/icons/x";
import { useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../hooks/use-window-layout";
import { sizes, spacing } from "../../theme/tokens";
import { AppText } from "../app-text";
import { IconButton } from "../icon-button";
import { DialogOutlet } from "./dialog-outlet";
import { ModalFrame } from "./modal-frame";
import { registerSheet } from "./modal-store";

export interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called when the sheet has left the screen. Open another sheet or a system picker from here. */
  onClosed?: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** A modal panel: at the bottom of a phone, centered on a wide window. */
export function BottomSheet({
  title,
  isOpen,
  onClose,
  onClosed,
  footer,
  maxWidth = sizes.sheetMaxWidth,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const sheetId = useId();
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) setIsPresented(true);

  useLayoutEffect(() => (isPresented ? registerSheet(sheetId) : undefined), [isPresented, sheetId]);

  function handleClosed(): void {
    setIsPresented(false);
    onClosed?.();
  }

  if (!isPresented) return null;
  return (
    <ModalFrame
      label={title}
      isOpen={isOpen}
      placement={isWide ? "center" : "bottom"}
      maxWidth={maxWidth}
      onRequestClose={onClose}
      onClosed={handleClosed}
    >
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label={t("actions.close")} color="textSecondary" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.content}>{footer}</View>}
      <DialogOutlet sheetId={sheetId} />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingLeft: spacing.gutter },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
