import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import type { PendingImage } from "../domain/pending-image";

/** Says what becomes of the scale and the frames of a DICOM file. Renders nothing for other files. */
export function DicomNotes({
  pendingImage: { history, frameCount },
}: {
  pendingImage: PendingImage;
}): ReactElement {
  const { t } = useTranslation("images");
  const source = history.present.scale?.source;
  return (
    <>
      {source === "dicomCalibrated" && (
        <Banner tone="success" icon={Ruler} message={t("calibration.source.dicomCalibrated")} />
      )}
      {source === "dicomEstimated" && (
        <Banner tone="warning" icon={Ruler} message={t("calibration.warning.dicomEstimated")} />
      )}
      {source === "dicomDetector" && (
        <Banner tone="primary" icon={Ruler} message={t("review.detectorScale")} />
      )}
      {frameCount > 1 && <Banner tone="warning" message={t("review.firstFrame", { total: frameCount })} />}
    </>
  );
}
