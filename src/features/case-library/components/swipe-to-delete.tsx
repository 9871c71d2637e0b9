import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";

const SWIPE_DISTANCE = 104;

interface SwipeToDeleteProps {
  /** True from the start of a swipe until the row has closed again. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Built on a snapping scroll view, because gesture-handler's `Swipeable` would add Reanimated to start-up. */
export function SwipeToDelete({
  isSwiped,
  onSwipedChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function handlePress(): void {
    // The confirmation dialog would interrupt an animated scroll and leave the row open.
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    onDelete();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="swipe-to-delete"
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      snapToInterval={SWIPE_DISTANCE}
      decelerationRate="fast"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => onSwipedChange(event.nativeEvent.contentOffset.x > 0)}
      contentContainerStyle={styles.content}
    >
      {children}
      {isSwiped && (
        <Touchable onPress={handlePress} style={styles.action}>
          <Icon icon={Trash} color="onDanger" />
          <AppText variant="label" color="onDanger" maxFontSizeMultiplier={1.3}>
            {t("actions.delete")}
          </AppText>
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The row fills the visible width, and the action lies in the padding beyond it.
  content: { flexDirection: "column", boxSizing: "content-box", width: "100%", paddingRight: SWIPE_DISTANCE },
  action: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: SWIPE_DISTANCE - spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: palette.danger,
    borderRadius: radii.card,
  },
}));
