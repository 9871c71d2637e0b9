import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/surface";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows the screen's background instead of a bar. */
  isTransparent?: boolean;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isTransparent, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        !isTransparent && styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label={t("actions.back")} onPress={navigation.goBack} />
        <View style={styles.titles}>
          {title !== undefined && (
            <AppText role="heading" variant="section" numberOfLines={1}>
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { backgroundColor: palette.bar, borderBottomWidth: 1, borderBottomColor: palette.border },
  row: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
}));
