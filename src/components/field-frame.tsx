import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { spacing } from "../theme/tokens";
import { AppText } from "./app-text";

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above a form control, and its hint or error below. */
export function FieldFrame({ label, hint, error, style, children }: FieldFrameProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
