import ImageDown from "lucide-react-native/icons/image-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MessageState } from "../../../components/message-state";
import { palettes, radii, spacing } from "../../../theme/tokens";

/** Covers the screen while files are dragged over the window. */
export function DropOverlay(): ReactElement {
  const { t } = useTranslation("images");
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.target}>
        <MessageState icon={ImageDown} title={t("import.dropTarget")} message={t("import.privacy")} />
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
