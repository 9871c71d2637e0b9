import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon, type IconComponent } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { palettes, radii, sizes, spacing } from "../../../theme/tokens";
import type { PendingImage } from "../domain/pending-image";
import { ImageThumbnail } from "./image-thumbnail";

interface ThumbnailStripProps {
  pendingImages: readonly PendingImage[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

export function ThumbnailStrip({ pendingImages, selectedKey, onSelect }: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation("images");
  return (
    <FlatList
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      data={pendingImages}
      extraData={selectedKey}
      // Each item shows a full-size working copy.
      windowSize={3}
      style={styles.strip}
      contentContainerStyle={styles.row}
      renderItem={({ item: { key, history }, index }) => (
        <Touchable
          role="radio"
          aria-checked={key === selectedKey}
          aria-label={t("review.position", { position: index + 1, total: pendingImages.length })}
          onPress={() => onSelect(key)}
          style={[styles.thumbnailFrame, key === selectedKey && styles.selectedFrame]}
        >
          <ImageThumbnail
            path={history.present.file.filePath}
            resizeMode="contain"
            style={styles.thumbnail}
          />
        </Touchable>
      )}
    />
  );
}

interface ReviewToolbarProps {
  tools: readonly { icon: IconComponent; label: string; onPress: () => void }[];
  isDisabled: boolean;
}

export function ReviewToolbar({ tools, isDisabled }: ReviewToolbarProps): ReactElement {
  return (
    <View style={[styles.row, styles.toolbar]}>
      {tools.map(({ icon, label, onPress }) => (
        <Touchable key={label} disabled={isDisabled} onPress={() => onPress()} style={styles.tool}>
          <Icon icon={icon} color="primary" />
          <AppText variant="captionStrong">{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { flexDirection: "row", gap: spacing.sm },
  thumbnailFrame: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: palettes.dark.divider,
    borderRadius: radii.card,
  },
  selectedFrame: { borderColor: palettes.dark.primary },
  thumbnail: { width: sizes.button, height: sizes.button },
  toolbar: { flexWrap: "wrap" },
  tool: {
    flexGrow: 1,
    minWidth: 62,
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: palettes.dark.card,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    borderRadius: radii.button,
  },
});
