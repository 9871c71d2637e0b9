import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { spacing } from "../../../theme/tokens";
import type { DrawingKey } from "../../measurement/components/drawings/drawing-registry";
import { ToolDrawing } from "../../measurement/components/drawings/tool-drawing";
import { useImageRecords } from "../hooks/use-workspace";

interface DrawingRowProps {
  drawingKey: DrawingKey;
  title: string;
  children: ReactNode;
}

export const PICKER_DRAWING_SIZE = 72;

/** A tool's drawing, mirrored to the side of the case. */
export function PickerDrawing({ drawingKey }: { drawingKey: DrawingKey }): ReactElement {
  const { side } = useImageRecords().caseRecord;
  return <ToolDrawing tool={drawingKey} side={side === "L" ? "L" : "R"} size={PICKER_DRAWING_SIZE} />;
}

export function DrawingRow({ drawingKey, title, children }: DrawingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PickerDrawing drawingKey={drawingKey} />
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, justifyContent: "center", gap: spacing.xxs },
});
