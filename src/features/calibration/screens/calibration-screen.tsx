import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryStateScreen } from "../../../components/query-state";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { CalibrationEditor } from "../components/calibration-editor";
import { loadGeometryEditor } from "../data/load-geometry-editor";
import { calibrationDraftSchema } from "../domain/calibration-draft";

export default function CalibrationScreen({ route }: ScreenProps<"Calibration">): ReactElement {
  const { t } = useTranslation("calibration");
  const { imageId } = route.params;
  const query = useDatabaseQuery(["calibration", imageId], (database) =>
    loadGeometryEditor(database, imageId, "calibration", calibrationDraftSchema),
  );
  if (query.data === undefined) return <QueryStateScreen query={query} title={t("title")} />;
  return <CalibrationEditor key={imageId} data={query.data} />;
}
