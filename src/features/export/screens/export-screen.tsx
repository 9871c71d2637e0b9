import Share from "lucide-react-native/icons/share";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { QueryStateScreen } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import type { ScreenProps } from "../../../navigation/routes";
import { sizes, spacing } from "../../../theme/tokens";
import { OffscreenCapture } from "../../report/components/offscreen-capture";
import { loadCaseContents } from "../../report/data/load-case-contents";
import { createNearMatchSplitter } from "../../report/domain/anonymize-text";
import type { CaseContents } from "../../report/domain/case-contents";
import { ExportPreview } from "../components/export-preview";
import { FormatPicker } from "../components/format-picker";
import { NearMatchContext } from "../components/highlighted-text";
import { PicturePicker } from "../components/picture-picker";
import { PrivacyOptions } from "../components/privacy-options";
import { getExportFileName } from "../domain/export-request";
import { buildPreviewBlocks, listNearMatches } from "../domain/preview-blocks";
import { useExport } from "../hooks/use-export";
import { useExportOptions } from "../hooks/use-export-options";

interface LoadedExportScreenProps {
  storedContents: CaseContents;
  initialPictureId: string | undefined;
}

function LoadedExportScreen({ storedContents, initialPictureId }: LoadedExportScreenProps): ReactElement {
  const { t } = useTranslation(["export", "common"]);
  const { isWide } = useWindowLayout();
  const { request, pictures, setFormat, setPictureId, setIsAnonymized } = useExportOptions(
    storedContents,
    initialPictureId,
  );
  const { captureRef, progress, startExport, cancelExport } = useExport(request);
  const { caseRecord } = storedContents;
  const preview = useMemo(() => {
    const blocks = buildPreviewBlocks(request);
    const splitText = request.context.isAnonymized ? createNearMatchSplitter(caseRecord) : null;
    return { blocks, splitText, nearMatches: splitText ? listNearMatches(blocks, splitText) : [] };
  }, [request, caseRecord]);

  // The options are locked during an export, so that they always describe the file that leaves.
  const isExporting = progress !== null;
  const options = (
    <View style={styles.options}>
      <FormatPicker
        value={request.format}
        onChange={setFormat}
        hasImages={pictures.length > 0}
        isDisabled={isExporting}
      />
      {request.format === "png" && pictures.length > 1 && (
        <PicturePicker
          options={pictures}
          value={request.picture.id}
          onChange={setPictureId}
          isDisabled={isExporting}
        />
      )}
      <PrivacyOptions
        request={request}
        nearMatches={preview.nearMatches}
        onAnonymizedChange={setIsAnonymized}
        isDisabled={isExporting}
      />
    </View>
  );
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
      label={t("start", { extension: request.format.toUpperCase() })}
      onPress={startExport}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t("title")} subtitle={caseRecord.label} />} mainAction={mainAction}>
      <View style={styles.columns}>
        {isWide && (
          <ScrollView style={styles.optionsColumn} contentContainerStyle={styles.optionsContent}>
            {options}
          </ScrollView>
        )}
        <View style={styles.fill}>
          <NearMatchContext value={preview.splitText}>
            <ExportPreview
              blocks={preview.blocks}
              fileName={getExportFileName(request)}
              header={!isWide && options}
            />
          </NearMatchContext>
        </View>
      </View>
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
  if (query.data === undefined) return <QueryStateScreen query={query} title={t("title")} />;
  return <LoadedExportScreen storedContents={query.data} initialPictureId={planId ?? imageId} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
  },
  optionsColumn: { flexGrow: 0, width: sizes.sidePanel },
  optionsContent: { paddingTop: spacing.gutter, paddingLeft: spacing.gutter },
  options: { gap: spacing.md, paddingBottom: spacing.lg },
  progressRow: { flexDirection: "row", alignItems: "center", gap: spacing.gutter },
});
