import Check from "lucide-react-native/icons/check";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { useFormField } from "../../../components/form/use-form-field";
import { Icon } from "../../../components/icon";
import { PagedItems } from "../../../components/paged-items";
import { TileGrid } from "../../../components/tile-grid";
import { Touchable } from "../../../components/touchable";
import { useAppNavigation } from "../../../navigation/routes";
import { createStylesHook } from "../../../theme/surface";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { ImageCaption } from "../../images/components/image-caption";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { CaseImage } from "../../images/domain/case-image";

const COLUMN_COUNT = 3;
const INITIAL_IMAGE_COUNT = 6;

interface ImageOptionProps {
  image: CaseImage;
  isSelected: boolean;
  onPress: () => void;
}

function ImageOption({ image, isSelected, onPress }: ImageOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <ImageThumbnail
        path={image.thumbPath}
        style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}
      />
      <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
        {isSelected && <Icon icon={Check} color="onPrimary" size={sizes.iconSmall} />}
      </View>
      <View>
        <AppText variant="captionStrong">{t(`stages.${image.stage}`)}</AppText>
        <ImageCaption image={image} />
      </View>
    </Touchable>
  );
}

/** Selects among the case's images. An image that is added while the form is open becomes selected. */
export function ImagesField({
  caseId,
  images,
}: {
  caseId: string;
  images: readonly CaseImage[];
}): ReactElement {
  const { t } = useTranslation("followUps");
  const navigation = useAppNavigation();
  const { value: selectedIds, onChange } = useFormField<string[]>("imageIds");
  const [initialIds] = useState(selectedIds);
  const previousImagesRef = useRef(images);

  const selectAddedImages = useEffectEvent(() => {
    const addedImages = images.filter(
      (image) => !previousImagesRef.current.some(({ id }) => id === image.id),
    );
    previousImagesRef.current = images;
    if (addedImages.length > 0) onChange([...selectedIds, ...addedImages.map((image) => image.id)]);
  });
  useEffect(() => selectAddedImages(), [images]);

  function toggleImage(imageId: string): void {
    onChange(
      selectedIds.includes(imageId) ? selectedIds.filter((id) => id !== imageId) : [...selectedIds, imageId],
    );
  }

  // The follow-up's own images, then the others from newest to oldest.
  const orderedImages = [
    ...images.filter((image) => initialIds.includes(image.id)),
    ...images.filter((image) => !initialIds.includes(image.id)).reverse(),
  ];

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {t(images.length === 0 ? "images.empty" : "images.hint")}
      </AppText>
      {images.length > 0 && (
        <PagedItems items={orderedImages} initialCount={initialIds.length + INITIAL_IMAGE_COUNT}>
          {(visibleImages) => (
            <TileGrid columnCount={COLUMN_COUNT}>
              {visibleImages.map((image) => (
                <ImageOption
                  key={image.id}
                  image={image}
                  isSelected={selectedIds.includes(image.id)}
                  onPress={() => toggleImage(image.id)}
                />
              ))}
            </TileGrid>
          )}
        </PagedItems>
      )}
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t("images.add")}
        onPress={() => navigation.navigate("ImageImport", { caseId, stage: "followup" })}
      />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  option: { gap: spacing.xs },
  thumbnail: { width: "100%", aspectRatio: 1 },
  selectedThumbnail: { borderWidth: 3, borderColor: palette.primary },
  checkbox: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.lg,
    height: spacing.lg,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.backdrop,
    borderWidth: 2,
    borderColor: palette.onPrimary,
    borderRadius: radii.pill,
  },
  selectedCheckbox: { backgroundColor: palette.primary },
}));
