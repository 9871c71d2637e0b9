import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { PagedItems } from "../../../components/paged-items";
import { Touchable } from "../../../components/touchable";
import { joinDetails } from "../../../core/i18n/join-details";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { CaseImage } from "../../images/domain/case-image";
import { getTimelineName } from "../domain/comparison-source";

const INITIAL_OPTION_COUNT = 20;

interface ImageSelectorProps {
  timeline: readonly CaseImage[];
  selectedImage: CaseImage;
  onSelect: (image: CaseImage) => void;
}

/** Names the image of a pane, and opens the list of the case's images. */
export function ImageSelector({ timeline, selectedImage, onSelect }: ImageSelectorProps): ReactElement {
  const { t, i18n } = useTranslation("comparison");
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const getDateText = ({ takenAt }: CaseImage): string =>
    takenAt ? formatDate(takenAt) : t("images.noDate");
  const name = getTimelineName(selectedImage, timeline, i18n);

  function selectImage(image: CaseImage): void {
    setIsOpen(false);
    onSelect(image);
  }

  function renderOption(image: CaseImage): ReactElement {
    const isSelected = image.id === selectedImage.id;
    return (
      <Touchable
        key={image.id}
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectImage(image)}
        style={styles.option}
      >
        <ImageThumbnail path={image.thumbPath} style={styles.thumbnail} />
        <View style={styles.optionText}>
          <AppText variant="bodyStrong">{getTimelineName(image, timeline, i18n)}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails([getDateText(image), image.caption])}
          </AppText>
        </View>
        {isSelected && <Icon icon={Check} color="primary" />}
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t("images.change", { name, date: getDateText(selectedImage) })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.buttonText}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {getDateText(selectedImage)}
          </AppText>
        </View>
        <Icon icon={ChevronDown} color="primary" size={sizes.iconSmall} />
      </Touchable>
      <BottomSheet title={t("images.choose")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t("images.choose")} style={styles.options}>
          <PagedItems items={timeline} initialCount={INITIAL_OPTION_COUNT}>
            {(images) => images.map(renderOption)}
          </PagedItems>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  buttonText: { flexShrink: 1 },
  options: { gap: spacing.sm },
  option: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  optionText: { flex: 1 },
  thumbnail: { width: sizes.header, height: sizes.header, borderRadius: radii.segment },
});
