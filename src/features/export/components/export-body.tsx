import { memo, useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { sizes, spacing } from "../../../theme/tokens";
import { createNearMatchSplitter, type PatientIdentifiers } from "../../report/domain/anonymize-text";
import { getExportFileName } from "../domain/export-request";
import { buildPreviewBlocks, listNearMatches } from "../domain/preview-blocks";
import type { ExportOptions } from "../hooks/use-export-options";
import { ExportPreview } from "./export-preview";
import { FormatPicker } from "./format-picker";
import { NearMatchContext } from "./highlighted-text";
import { PicturePicker } from "./picture-picker";
import { PrivacyOptions } from "./privacy-options";

interface ExportBodyProps extends ExportOptions {
  identifiers: PatientIdentifiers;
  /** Locks the options, so that they always describe the file that leaves. */
  isExporting: boolean;
}

/** The options and the preview. Memoized, because an export reports progress after every picture. */
export const ExportBody = memo(function ExportBody(props: ExportBodyProps): ReactElement {
  const { request, pictures, identifiers, isExporting, setFormat, setPictureId, setIsAnonymized } = props;
  const { isWide } = useWindowLayout();
  const preview = useMemo(() => {
    const blocks = buildPreviewBlocks(request);
    const splitText = request.context.isAnonymized ? createNearMatchSplitter(identifiers) : null;
    return { blocks, splitText, nearMatches: splitText ? listNearMatches(blocks, splitText) : [] };
  }, [request, identifiers]);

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

  return (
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
  );
});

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
});
