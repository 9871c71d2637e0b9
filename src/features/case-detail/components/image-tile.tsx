import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { useAppNavigation } from "../../../navigation/routes";
import { palettes, radii, sizes, spacing } from "../../../theme/tokens";
import { ImageCaption } from "../../images/components/image-caption";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { CaseImage } from "../../images/domain/case-image";

interface ImageTileProps {
  image: CaseImage;
  /** The 1-based position among the images of its stage. */
  position: number;
  isFullResolution: boolean;
}

export function ImageTile({ image, position, isFullResolution }: ImageTileProps): ReactElement {
  const { t } = useTranslation(["caseDetail", "common"]);
  const navigation = useAppNavigation();
  const name = t("images.name", { stage: t(`common:stages.${image.stage}`), position });
  return (
    <View>
      <Touchable aria-label={name} onPress={() => navigation.navigate("Workspace", { imageId: image.id })}>
        <ImageThumbnail path={isFullResolution ? image.filePath : image.thumbPath} style={styles.thumbnail} />
      </Touchable>
      <ImageCaption image={image} />
      <Touchable
        aria-label={t("images.details", { name })}
        onPress={() => navigation.navigate("ImageDetails", { imageId: image.id })}
        style={styles.detailsButton}
      >
        <View style={styles.detailsIcon}>
          <Icon icon={Ellipsis} color="onPrimary" size={sizes.iconSmall} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: "100%",
    aspectRatio: 1,
    marginBottom: spacing.xs,
  },
  detailsButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs + spacing.xxs,
  },
  detailsIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: palettes.dark.backdrop },
});
