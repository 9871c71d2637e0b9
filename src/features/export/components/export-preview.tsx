import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";
import { PAGE_CONTENT_WIDTH, type ReportBlock } from "../../report/domain/report";
import { PreviewBlock } from "./preview-block";

const PAPER_BORDER_WIDTH = 1;
const HORIZONTAL_INSETS = 2 * (spacing.gutter + PAPER_BORDER_WIDTH + spacing.md);

interface ExportPreviewProps {
  blocks: readonly ReportBlock[];
  fileName: string;
  /** Scrolls with the preview, above it. */
  header?: ReactNode;
}

export function ExportPreview({ blocks, fileName, header }: ExportPreviewProps): ReactElement {
  const { t } = useTranslation("export");
  const styles = useStyles();
  const [listWidth, setListWidth] = useState(useWindowDimensions().width);
  const blockWidth = Math.min(listWidth - HORIZONTAL_INSETS, PAGE_CONTENT_WIDTH);
  return (
    <FlatList
      testID="export-preview"
      // Lets a keyboard scroll a preview that contains no control.
      tabIndex={0}
      data={blocks}
      keyExtractor={(block, index) => `${block.kind}-${index}`}
      initialNumToRender={16}
      windowSize={7}
      // A screen that another one covers reports a width of 0 on the desktop.
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width || listWidth)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.titleRow}>
            <AppText role="heading" aria-level={2} variant="section">
              {t("preview")}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {fileName}
            </AppText>
          </View>
          <View style={[styles.paper, styles.paperTop]} />
        </>
      }
      renderItem={({ item }) => (
        <View style={[styles.paper, styles.block]}>
          <PreviewBlock block={item} width={blockWidth} />
        </View>
      )}
      ListFooterComponent={<View style={[styles.paper, styles.paperBottom]} />}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: PAGE_CONTENT_WIDTH + HORIZONTAL_INSETS,
    padding: spacing.gutter,
  },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: spacing.sm,
  },
  paper: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: PAPER_BORDER_WIDTH,
    borderRightWidth: PAPER_BORDER_WIDTH,
  },
  paperTop: {
    height: radii.card,
    borderTopWidth: PAPER_BORDER_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  paperBottom: {
    height: radii.card,
    borderBottomWidth: PAPER_BORDER_WIDTH,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  block: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
