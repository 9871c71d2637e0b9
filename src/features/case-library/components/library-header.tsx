import FolderInput from "lucide-react-native/icons/folder-input";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../../components/app-text";
import { IconButton } from "../../../components/icon-button";
import { useAppNavigation } from "../../../navigation/routes";
import { createStylesHook } from "../../../theme/surface";
import { sizes, spacing } from "../../../theme/tokens";

/** `children` is shown under the title. */
export function LibraryHeader({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation("cases");
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {t("library.title")}
          </AppText>
          <IconButton
            icon={FolderInput}
            label={t("library.importCase")}
            onPress={() => navigation.navigate("CaseImport")}
          />
          <IconButton
            icon={Settings}
            label={t("library.settings")}
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { backgroundColor: palette.bar, borderBottomWidth: 1, borderBottomColor: palette.border },
  content: { width: "100%", maxWidth: sizes.contentMaxWidth, alignSelf: "center" },
  titleRow: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
}));
