import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../../components/chip";
import { FieldFrame } from "../../../components/field-frame";
import { spacing } from "../../../theme/tokens";
import type { VertebralLevel } from "../domain/measurement";

interface LevelPickerProps {
  label: string;
  levels: readonly VertebralLevel[];
  value: VertebralLevel | undefined;
  /** Receives undefined when the selected level is pressed again. */
  onChange: (level: VertebralLevel | undefined) => void;
}

/** One scrolling row, so that choosing both end vertebrae leaves the radiograph in view. */
export function LevelPicker({ label, levels, value, onChange }: LevelPickerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToSelection = (contentWidth: number): void => {
    if (value === undefined) return;
    const firstVisibleIndex = Math.max(0, levels.indexOf(value) - 2);
    scrollRef.current?.scrollTo({ x: (contentWidth * firstVisibleIndex) / levels.length, animated: false });
  };
  return (
    <FieldFrame label={label}>
      <ScrollView ref={scrollRef} horizontal onContentSizeChange={scrollToSelection}>
        <View role="radiogroup" aria-label={label} style={styles.row}>
          {levels.map((level) => (
            <Chip
              key={level}
              role="radio"
              label={level}
              isSelected={level === value}
              onPress={() => onChange(level === value ? undefined : level)}
            />
          ))}
        </View>
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: spacing.xs } });
