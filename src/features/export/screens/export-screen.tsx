import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { QueryStateScreen } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { OffscreenCapture } from "../../report/components/offscreen-capture";
import { loadCaseContents } from "../../report/data/load-case-contents";
import type { CaseContents } from "../../report/domain/case-contents";
import { ExportBody } from "../components/export-body";
import { useExport } from "../hooks/use-export";
import { useExportOptions } from "../hooks/use-export-options";

interface LoadedExportScreenProps {
  storedContents: CaseContents;
  initialPictureId: string | undefined;
  /** `storedContents` may lack an area that the user has just hidden. */
  isReloading: boolean;
}

function LoadedExportScreen({
  storedContents,
  initialPictureId,
  isReloading,
}: LoadedExportScreenProps): ReactElement {
  const { t } = useTranslation(["export", "common"]);
  const options = useExportOptions(storedContents, initialPictureId);
  const { captureRef, progress, startExport, cancelExport } = useExport(isReloading ? null : options.request);
  const { caseRecord } = storedContents;
  const isExporting = progress !== null;
  const mainAction = isExporting ? (
    <View style={styles.progressRow}>
      <View style={styles.fill}>
        <ProgressBar label={t(`progress.${progress.phase}`)} fraction={progress.fraction} />
      </View>
      <Button variant="secondary" label={t("common:actions.cancel")} onPress={cancelExport} />
    </View>
  ) : (
    <Button
      icon={Share}
      label={t("start", { extension: options.request.format.toUpperCase() })}
      isDisabled={isReloading}
      onPress={startExport}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t("title")} subtitle={caseRecord.label} />} mainAction={mainAction}>
      <ExportBody {...options} identifiers={caseRecord} isExporting={isExporting} />
      <OffscreenCapture ref={captureRef} />
    </Screen>
  );
}

export default function ExportScreen({ route }: ScreenProps<"Export">): ReactElement {
  const { t } = useTranslation("export");
  const { caseId, imageId, planId } = route.params;
  const query = useDatabaseQuery(["exportContents", caseId], (database) =>
    loadCaseContents(database, caseId),
  );
  // After a failed reload, `query.data` still holds the outdated case.
  if (!query.isSuccess) return <QueryStateScreen query={query} title={t("title")} />;
  return (
    <LoadedExportScreen
      storedContents={query.data}
      initialPictureId={planId ?? imageId}
      isReloading={query.isFetching}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progressRow: { flexDirection: "row", alignItems: "center", gap: spacing.gutter },
});
