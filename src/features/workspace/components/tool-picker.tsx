import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Badge } from "../../../components/badge";
import { Touchable } from "../../../components/touchable";
import { joinDetails } from "../../../core/i18n/join-details";
import { spacing } from "../../../theme/tokens";
import type { ToolGroup } from "../../measurement/domain/tool-definition";
import { usePickerEntries } from "../hooks/use-picker-entries";
import { DrawingRow, PICKER_DRAWING_SIZE, PickerDrawing } from "./drawing-row";

interface PickerProps {
  group: ToolGroup;
}

/** The tools of a group as one scrolling row of drawings. */
export const ToolStrip = memo(function ToolStrip({ group }: PickerProps): ReactElement {
  const { t } = useTranslation("workspace");
  const entries = usePickerEntries(group);
  return (
    <ScrollView key={group} horizontal style={styles.strip} contentContainerStyle={styles.stripContent}>
      {entries.map(({ key, drawingKey, shortName, definition, isGuided, onPress }) => (
        <Touchable
          key={key}
          testID={`tool-${key}`}
          aria-label={shortName}
          accessibilityHint={definition}
          onPress={() => onPress()}
          style={styles.tile}
        >
          <PickerDrawing drawingKey={drawingKey} />
          <AppText variant="smallStrong">{shortName}</AppText>
          {isGuided && (
            <View style={styles.tileBadge}>
              <Badge tone="primary" label={t("picker.guided")} />
            </View>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
});

/** The tools of a group, each with the view that it needs, its definition and its range. */
export const ToolList = memo(function ToolList({ group }: PickerProps): ReactElement[] {
  const { t } = useTranslation("workspace");
  return usePickerEntries(group).map(
    ({ key, drawingKey, name, view, definition, range, isGuided, onPress }) => (
      <Touchable key={key} testID={`tool-${key}`} onPress={() => onPress()}>
        <DrawingRow drawingKey={drawingKey} title={name}>
          <AppText variant="captionStrong" color="primary">
            {joinDetails([isGuided ? t("picker.guided") : null, view])}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {definition}
          </AppText>
          {range !== null && (
            <AppText variant="caption" color="success">
              {t("picker.range", { range })}
            </AppText>
          )}
        </DrawingRow>
      </Touchable>
    ),
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: { alignItems: "center", gap: spacing.xs },
  tileBadge: { position: "absolute", top: PICKER_DRAWING_SIZE - spacing.lg },
});
