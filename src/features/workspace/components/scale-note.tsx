import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/list-row";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import {
  describeCalibrationSource,
  describeCalibrationWarning,
} from "../../images/domain/describe-calibration";
import { useImageRecords } from "../hooks/use-workspace";

/** Names the source of the scale of the adjacent lengths, and opens Calibration. */
export function ScaleNote(): ReactElement {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { id: imageId, calibration } = useImageRecords().image;
  return (
    <ListRow
      icon={Ruler}
      title={
        calibration ? describeCalibrationSource(calibration, t, formatter) : i18n.t("measurement:calibrate")
      }
      description={describeCalibrationWarning(calibration, t) ?? undefined}
      onPress={() => navigation.navigate("Calibration", { imageId })}
    />
  );
}
