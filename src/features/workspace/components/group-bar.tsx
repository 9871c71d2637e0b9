import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon, type IconComponent } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { sizes, spacing } from "../../../theme/tokens";
import {
  AnnotateIcon,
  GeneralIcon,
  LimbIcon,
  OsteotomyIcon,
  SpineIcon,
  TraumaIcon,
} from "../../measurement/components/drawings/tool-group-icons";
import { PICKER_GROUPS, type PickerGroup } from "../domain/picker-groups";

interface GroupBarProps {
  /** Null while the panel shows something other than a group. */
  selectedGroup: PickerGroup | null;
  onSelect: (group: PickerGroup) => void;
}

const GROUP_ICONS: Record<PickerGroup, IconComponent> = {
  limb: LimbIcon,
  osteotomy: OsteotomyIcon,
  spine: SpineIcon,
  trauma: TraumaIcon,
  general: GeneralIcon,
  annotate: AnnotateIcon,
};

/** Above it the bar overflows, which leaves no free space between the labels. */
const MAX_DENSE_FONT_SCALE = 1.3;

/** Scrolls only when large text makes the six groups wider than the panel. */
export function GroupBar({ selectedGroup, onSelect }: GroupBarProps): ReactElement {
  const { t } = useTranslation("workspace");
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      style={styles.bar}
      contentContainerStyle={[styles.tabs, fontScale > MAX_DENSE_FONT_SCALE && styles.spacedTabs]}
    >
      {PICKER_GROUPS.map((group) => {
        const isSelected = group === selectedGroup;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={group}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            style={styles.tab}
          >
            <Icon icon={GROUP_ICONS[group]} color={color} />
            <AppText variant="smallStrong" color={color}>
              {t(`groups.${group}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.md },
  tabs: { flexGrow: 1 },
  spacedTabs: { gap: spacing.md },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
});
