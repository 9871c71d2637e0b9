import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PanResponder, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { useAndroidBack } from "../../../hooks/use-android-back";
import { palettes, sizes, spacing } from "../../../theme/tokens";
import { useFocusedInputScroll } from "../hooks/use-focused-input-scroll";

export interface PanelContent {
  panel: ReactNode;
  /** Follows `panel`: always in the side panel, and in the bottom panel once the user expands it. */
  details?: ReactNode;
  /** Replaces `details` while they are hidden. */
  summary?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** A new value shows the content from its top. */
  contentKey?: string;
}

const SWIPE_DISTANCE = 12;
/** The bottom panel's maximum height as a fraction of the window's. */
const HEIGHT_RATIO = 0.52;
const EXPANDED_HEIGHT_RATIO = 0.64;

function ExpandControl({
  isExpanded,
  onChange,
}: {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}): ReactElement {
  const { t } = useTranslation("canvas");
  const [swipeResponder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > SWIPE_DISTANCE,
      onPanResponderRelease: (_, { dy, vy }) => onChange(dy + vy < 0),
    }),
  );
  return (
    <View {...swipeResponder.panHandlers}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
        style={styles.expandControl}
      >
        <Icon icon={isExpanded ? ChevronDown : ChevronUp} color="textSecondary" size={sizes.iconSmall} />
        <AppText variant="captionStrong" color="textSecondary" selectable={false}>
          {t(isExpanded ? "panel.collapse" : "panel.expand")}
        </AppText>
      </Touchable>
    </View>
  );
}

/** One tree serves both placements, so that rotating the device keeps the state of the content. */
export function CanvasPanel({
  panel,
  details,
  summary,
  footer,
  contentKey,
  isAtSide,
}: PanelContent & { isAtSide: boolean }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const maxHeight = useWindowDimensions().height * (isExpanded ? EXPANDED_HEIGHT_RATIO : HEIGHT_RATIO);
  const { scrollRef, contentRef, revealFocusedInput } = useFocusedInputScroll();
  const isExpandable = !isAtSide && Boolean(details);
  const showsDetails = isAtSide || isExpanded;
  if (isExpanded && !details) setIsExpanded(false);
  useAndroidBack(isExpandable && isExpanded, () => setIsExpanded(false));
  return (
    <View style={isAtSide ? styles.side : [styles.bottom, { maxHeight }]}>
      {isExpandable && <ExpandControl isExpanded={isExpanded} onChange={setIsExpanded} />}
      <ScrollView
        key={contentKey}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        ref={scrollRef}
        onLayout={revealFocusedInput}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isExpandable && styles.contentUnderControl]}
        >
          {panel}
          {showsDetails ? details : summary}
        </View>
      </ScrollView>
      {Boolean(footer) && <View style={[styles.footer, showsDetails && styles.footerDivider]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: sizes.sidePanel, maxWidth: "48%", borderLeftWidth: 1, borderColor: palettes.dark.divider },
  // With the keyboard open, the canvas gives up its height before the panel does.
  bottom: { flexShrink: 1, borderTopWidth: 1, borderColor: palettes.dark.divider },
  expandControl: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  contentUnderControl: { paddingTop: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footerDivider: { borderTopWidth: 1, borderColor: palettes.dark.divider },
});
