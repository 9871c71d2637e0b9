import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryStateScreen } from "../../../components/query-state";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { placementSchema } from "../../canvas/domain/placement";
import { VerticalEditor } from "../components/vertical-editor";
import { loadGeometryEditor } from "../data/load-geometry-editor";

export default function VerticalReferenceScreen({ route }: ScreenProps<"VerticalReference">): ReactElement {
  const { t } = useTranslation("calibration");
  const { imageId } = route.params;
  const query = useDatabaseQuery(["vertical", imageId], (database) =>
    loadGeometryEditor(database, imageId, "vertical", placementSchema),
  );
  if (query.data === undefined) return <QueryStateScreen query={query} title={t("vertical.title")} />;
  return <VerticalEditor key={imageId} data={query.data} />;
}
