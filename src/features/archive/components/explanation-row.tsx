import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon, type IconComponent } from "../../../components/icon";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";

interface ExplanationRowProps {
  icon: IconComponent;
  title: string;
  text: string;
}

export function ExplanationRow({ icon, title, text }: ExplanationRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.iconFrame}>
        <Icon icon={icon} color="primary" />
      </View>
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, paddingVertical: spacing.md },
  iconFrame: { padding: spacing.sm, backgroundColor: palette.primaryTint, borderRadius: radii.field },
  text: { flex: 1, gap: spacing.xxs },
}));
