import Layers from "lucide-react-native/icons/layers";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/icon-button";
import { useAppNavigation } from "../../../navigation/routes";
import { useImageRecords } from "../hooks/use-workspace";

export function CanvasButtons({ onOpenLayers }: { onOpenLayers: () => void }): ReactElement {
  const { t } = useTranslation("workspace");
  const navigation = useAppNavigation();
  const { id: imageId, pxPerMm } = useImageRecords().image;
  return (
    <>
      <IconButton variant="outlined" icon={Layers} label={t("layers.title")} onPress={onOpenLayers} />
      {pxPerMm === null && (
        <IconButton
          variant="outlined"
          icon={Ruler}
          color="warning"
          label={t("image.calibrateImage")}
          onPress={() => navigation.navigate("Calibration", { imageId })}
        />
      )}
    </>
  );
}
