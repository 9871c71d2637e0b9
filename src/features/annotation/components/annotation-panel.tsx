import Circle from "lucide-react-native/icons/circle";
import LineSquiggle from "lucide-react-native/icons/line-squiggle";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import Pencil from "lucide-react-native/icons/pencil";
import Slash from "lucide-react-native/icons/slash";
import Trash from "lucide-react-native/icons/trash";
import Type from "lucide-react-native/icons/type";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon, type IconComponent } from "../../../components/icon";
import { IconButton } from "../../../components/icon-button";
import { Touchable } from "../../../components/touchable";
import { createStylesHook } from "../../../theme/surface";
import { radii, sizes, spacing } from "../../../theme/tokens";
import type { AnnotationEditor, AnnotationTool } from "../hooks/use-annotation-editor";
import { AnnotationStylePicker } from "./annotation-style-picker";
import { AnnotationTextSheet } from "./annotation-text-sheet";

const TOOLS: readonly { tool: AnnotationTool; icon: IconComponent }[] = [
  { tool: "select", icon: MousePointer2 },
  { tool: "freehand", icon: LineSquiggle },
  { tool: "line", icon: Slash },
  { tool: "arrow", icon: MoveUpRight },
  { tool: "circle", icon: Circle },
  { tool: "text", icon: Type },
];

interface AnnotationPanelProps {
  editor: AnnotationEditor;
  /** An action that follows the hint while no annotation is selected. */
  children?: ReactNode;
}

export function AnnotationPanel({ editor, children }: AnnotationPanelProps): ReactElement {
  const { t } = useTranslation("annotation");
  const styles = useStyles();
  const minWidth = sizes.touchTarget * Math.max(1, useWindowDimensions().fontScale);
  const { selectedKind, textRequest } = editor;
  return (
    <View style={styles.panel}>
      <View role="radiogroup" aria-label={t("tool")} style={styles.tools}>
        {TOOLS.map(({ tool, icon }) => {
          const isSelected = tool === editor.tool;
          const color = isSelected ? "onPrimary" : "textSecondary";
          return (
            <Touchable
              key={tool}
              role="radio"
              aria-checked={isSelected}
              onPress={() => editor.selectTool(tool)}
              style={[styles.tool, { minWidth }, isSelected && styles.selectedTool]}
            >
              <Icon icon={icon} color={color} size={20} />
              <AppText variant="smallStrong" color={color}>
                {t(`tools.${tool}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AnnotationStylePicker value={editor.style} onChange={editor.changeStyle} />
      <View style={styles.hintRow}>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t(`hints.${selectedKind ? "selected" : editor.tool}`)}
        </AppText>
        {selectedKind === null && children}
        {selectedKind === "text" && (
          <IconButton
            variant="outlined"
            icon={Pencil}
            label={t("editText")}
            onPress={editor.editSelectedText}
          />
        )}
        {selectedKind && (
          <IconButton
            variant="outlined"
            icon={Trash}
            color="danger"
            label={t("delete")}
            onPress={editor.deleteSelection}
          />
        )}
      </View>
      {textRequest && (
        <AnnotationTextSheet
          initialText={textRequest.initialText}
          onSubmit={editor.submitText}
          onClosed={editor.closeTextRequest}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: { gap: spacing.sm },
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: palette.field,
    borderRadius: radii.field,
  },
  tool: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.field,
  },
  selectedTool: { backgroundColor: palette.primary },
  hintRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  hint: { flexGrow: 1, flexBasis: "45%" },
}));
