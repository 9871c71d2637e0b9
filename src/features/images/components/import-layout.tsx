import Lock from "lucide-react-native/icons/lock";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { palettes, radii, sizes, spacing } from "../../../theme/tokens";

interface ImportLayoutProps {
  subtitle: string;
  /** Under the frame, or beside it in a low window. */
  controls: ReactNode;
  children: ReactNode;
}

const MIN_COLUMN_LAYOUT_HEIGHT = 520;

/** The layout of the steps before the review: a viewfinder-like frame and its controls. */
export function ImportLayout({ subtitle, controls, children }: ImportLayoutProps): ReactElement {
  const { t } = useTranslation("images");
  const { width, height } = useWindowDimensions();
  const isRow = width > height && height < MIN_COLUMN_LAYOUT_HEIGHT;
  return (
    <Screen header={<ScreenHeader isTransparent title={t("import.title")} subtitle={subtitle} />}>
      <View style={[styles.layout, isRow ? styles.row : styles.column]}>
        <View style={styles.frame}>
          <View style={styles.privacyNote}>
            <Icon icon={Lock} color="textSecondary" size={sizes.iconSmall} />
            <AppText variant="captionStrong" color="textSecondary" style={styles.privacyText}>
              {t("import.privacy")}
            </AppText>
          </View>
          {children}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={isRow ? styles.sideControls : styles.bottomControls}
          contentContainerStyle={styles.controls}
        >
          {controls}
        </ScrollView>
      </View>
    </Screen>
  );
}

/** Centers content in the frame, and scrolls it when it does not fit. */
export function FrameContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

export function FrameText({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.textBlock}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.centeredText}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.centeredText}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    width: "100%",
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  column: { maxWidth: sizes.formMaxWidth },
  row: { flexDirection: "row" },
  frame: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: palettes.dark.card,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    borderRadius: radii.sheet,
  },
  privacyNote: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palettes.dark.divider,
  },
  privacyText: { flexShrink: 1 },
  bottomControls: { flexGrow: 0, maxHeight: "55%" },
  sideControls: { flexGrow: 0, width: sizes.sidePanel, maxWidth: "48%" },
  controls: { flexGrow: 1, justifyContent: "center", gap: spacing.gutter },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.gutter,
  },
  textBlock: { maxWidth: sizes.dialogMaxWidth, gap: spacing.xs },
  centeredText: { textAlign: "center" },
});
