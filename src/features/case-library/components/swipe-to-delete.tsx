import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";

const ACTION_WIDTH = 104;

export interface SwipeToDeleteProps {
  /** True from the start of a swipe until the row has closed again. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({
  isSwiped,
  onSwipedChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderAction(swipeable: SwipeableMethods): ReactElement {
    function handlePress(): void {
      swipeable.close();
      onDelete();
    }
    return (
      <View style={styles.actionFrame}>
        {isSwiped && (
          <Touchable onPress={handlePress} style={styles.action}>
            <Icon icon={Trash} color="onDanger" />
            <AppText variant="label" color="onDanger" maxFontSizeMultiplier={1.3}>
              {t("actions.delete")}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <GestureHandlerRootView testID="swipe-to-delete" style={styles.fill}>
      <Swipeable
        overshootRight={false}
        renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
        onSwipeableOpenStartDrag={() => onSwipedChange(true)}
        onSwipeableClose={() => onSwipedChange(false)}
        containerStyle={styles.fill}
        childrenContainerStyle={styles.fill}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flexGrow: 1 },
  actionFrame: { width: ACTION_WIDTH, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: palette.danger,
    borderRadius: radii.card,
  },
}));
