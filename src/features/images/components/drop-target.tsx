import { useIsFocused } from "@react-navigation/native";
import ImageDown from "lucide-react-native/icons/image-down";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MessageState } from "../../../components/message-state";
import type { PickedFile } from "../../../core/services/image-services";
import { useServices } from "../../../core/services/services-context";
import { SurfaceContext } from "../../../theme/surface";
import { palettes, radii, spacing } from "../../../theme/tokens";

/** Passes dropped and pasted files to `onFiles`, and covers its screen while files are dragged over it. */
export function DropTarget({ onFiles }: { onFiles: (files: PickedFile[]) => void }): ReactElement | null {
  const { t } = useTranslation("images");
  const { subscribeToFileInput } = useServices();
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const receiveFiles = useEffectEvent(onFiles);

  useEffect(() => {
    if (!isFocused) return undefined;
    return subscribeToFileInput?.({ onFiles: (files) => receiveFiles(files), onDragChange: setIsDragging });
  }, [isFocused, subscribeToFileInput]);

  if (!isDragging) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.target}>
        <SurfaceContext value="dark">
          <MessageState icon={ImageDown} title={t("import.dropTarget")} message={t("import.privacy")} />
        </SurfaceContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: spacing.gutter, backgroundColor: palettes.dark.background, pointerEvents: "none" },
  target: {
    flex: 1,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: palettes.dark.primary,
    borderRadius: radii.sheet,
  },
});
