import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import EyeOff from "lucide-react-native/icons/eye-off";
import Info from "lucide-react-native/icons/info";
import MoveVertical from "lucide-react-native/icons/move-vertical";
import Ruler from "lucide-react-native/icons/ruler";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/icon-button";
import { MenuSheet, type MenuItem } from "../../../components/modals/menu-sheet";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import { describeCalibrationSource } from "../../images/domain/describe-calibration";
import { useImageRecords } from "../hooks/use-workspace";

/** The header button for the screens that act on the whole image. A draft stays in the store meanwhile. */
export function ImageMenu(): ReactElement {
  const { t } = useTranslation("workspace");
  const { t: translateCommon } = useTranslation();
  const formatter = useFormatter();
  const { navigate } = useAppNavigation();
  const { id: imageId, caseId, calibration, verticalLine, verticalOffsetDeg } = useImageRecords().image;
  const [isOpen, setIsOpen] = useState(false);

  const items: MenuItem[] = [
    {
      icon: Ruler,
      title: t("image.calibrate"),
      description: describeCalibrationSource(calibration, translateCommon, formatter),
      onPress: () => navigate("Calibration", { imageId }),
    },
    {
      icon: MoveVertical,
      title: t("image.setVertical"),
      description: verticalLine
        ? t("image.verticalOffset", { angle: formatter.formatNumber(Math.abs(verticalOffsetDeg), 1) })
        : t("image.setVerticalHint"),
      onPress: () => navigate("VerticalReference", { imageId }),
    },
    {
      icon: EyeOff,
      title: t("image.hideArea"),
      description: t("image.hideAreaHint"),
      onPress: () => navigate("Redaction", { imageId }),
    },
    { icon: Info, title: t("image.details"), onPress: () => navigate("ImageDetails", { imageId }) },
    { icon: Share, title: t("image.export"), onPress: () => navigate("Export", { caseId, imageId }) },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t("image.menu")} onPress={() => setIsOpen(true)} />
      <MenuSheet title={t("image.menu")} items={items} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
