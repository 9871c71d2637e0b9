import EyeOff from "lucide-react-native/icons/eye-off";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/list-row";
import { RowGroup } from "../../../components/row-group";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import type { CaseImage } from "../domain/case-image";
import { describeCalibrationSource } from "../domain/describe-calibration";

/** The scale and the hidden areas of an image, each leading to the screen that changes it. */
export function ImageSummary({ image }: { image: CaseImage }): ReactElement {
  const { t } = useTranslation(["common", "images"]);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const count = image.redactions.length;
  return (
    <RowGroup>
      <ListRow
        icon={Ruler}
        title={t("images:details.scale")}
        description={describeCalibrationSource(image.calibration, t, formatter)}
        onPress={() => navigation.navigate("Calibration", { imageId: image.id })}
      />
      <ListRow
        icon={EyeOff}
        title={t("images:redaction.title")}
        description={count === 0 ? t("images:redaction.none") : t("images:redaction.count", { count })}
        onPress={() => navigation.navigate("Redaction", { imageId: image.id })}
      />
    </RowGroup>
  );
}
