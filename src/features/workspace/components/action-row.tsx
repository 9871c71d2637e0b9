import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ButtonRow } from "../../../components/button-row";
import { Icon, type IconComponent } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, sizes, spacing } from "../../../theme/tokens";

interface ActionRowProps {
  iconAction: { icon: IconComponent; label: string; onPress: () => void };
  children: ReactNode;
}

/** An icon button, then a row of labelled buttons. */
export function ActionRow({ iconAction: { icon, label, onPress }, children }: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
        <Icon icon={icon} />
      </Touchable>
      <View style={styles.buttons}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.button,
  },
  buttons: { flex: 1 },
}));
