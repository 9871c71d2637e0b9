import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { spacing } from "../../../theme/tokens";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { PictureOption } from "../domain/export-request";
import { OptionTile } from "./option-tile";

const TILE_WIDTH = 160;
const THUMBNAIL_SIZE = 52;

interface PicturePickerProps {
  options: readonly PictureOption[];
  value: string;
  onChange: (id: string) => void;
  isDisabled: boolean;
}

export function PicturePicker({ options, value, onChange, isDisabled }: PicturePickerProps): ReactElement {
  const { t } = useTranslation("export");
  const listRef = useRef<FlatList<PictureOption>>(null);
  const tileWidth = TILE_WIDTH * useWindowDimensions().fontScale;
  const tilePitch = tileWidth + spacing.sm;

  function revealSelection(): void {
    const previousIndex = Math.max(0, options.findIndex(({ id }) => id === value) - 1);
    listRef.current?.scrollToIndex({ index: previousIndex, animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t("picture")}
      data={options}
      onContentSizeChange={revealSelection}
      getItemLayout={(_options, index) => ({ index, length: tilePitch, offset: index * tilePitch })}
      renderItem={({ item: { id, title, details, image } }) => (
        <OptionTile
          direction="row"
          title={title}
          details={details}
          isSelected={id === value}
          isDisabled={isDisabled}
          onPress={() => onChange(id)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <ImageThumbnail path={image.thumbPath} style={styles.thumbnail} />
        </OptionTile>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, marginRight: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
