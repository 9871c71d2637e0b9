import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/icon-button";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useServices } from "../../../core/services/services-context";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import type { HistoryControls } from "../domain/history-controls";
import { useKeyCommands } from "../hooks/use-key-commands";
import { CanvasPanel, type PanelContent } from "./canvas-panel";

interface CanvasScreenProps extends PanelContent {
  title: string;
  subtitle?: string;
  history?: HistoryControls;
  /** Icon buttons after undo and redo. */
  headerActions?: ReactNode;
  onDeleteKey?: () => void;
  onCancelKey?: () => void;
  /** The canvas. Several children form a row. */
  children: ReactNode;
}

/** The layout of every screen that marks a radiograph. */
export function CanvasScreen({
  title,
  subtitle,
  history,
  headerActions,
  onDeleteKey,
  onCancelKey,
  children,
  ...panelContent
}: CanvasScreenProps): ReactElement {
  const { t } = useTranslation();
  const { CanvasInput } = useServices();
  const { hasSidePanel } = useWindowLayout();
  const handleKeyCommand = useKeyCommands({
    undo: history?.canUndo ? history.onUndo : undefined,
    redo: history?.canRedo ? history.onRedo : undefined,
    delete: onDeleteKey,
    cancel: onCancelKey,
  });

  const header = (
    <ScreenHeader title={title} subtitle={subtitle}>
      {history && (
        <>
          <IconButton
            icon={Undo2}
            label={t("actions.undo")}
            isDisabled={!history.canUndo}
            onPress={history.onUndo}
          />
          <IconButton
            icon={Redo2}
            label={t("actions.redo")}
            isDisabled={!history.canRedo}
            onPress={history.onRedo}
          />
        </>
      )}
      {headerActions}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <CanvasInput onKeyCommand={handleKeyCommand}>
        <View style={[styles.fill, hasSidePanel && styles.row]}>
          <View style={[styles.fill, styles.row]}>{children}</View>
          <CanvasPanel {...panelContent} isAtSide={hasSidePanel} />
        </View>
      </CanvasInput>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: "row" } });
