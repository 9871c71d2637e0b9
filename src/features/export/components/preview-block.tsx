import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";
import type { BlockOfKind, ReportBlock } from "../../report/domain/report";
import { HighlightedText } from "./highlighted-text";
import { PreviewFigures } from "./preview-figures";
import { PreviewTable } from "./preview-table";

function MutedText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" color="textMuted">
      {text}
    </AppText>
  );
}

function PreviewFields({ fields }: BlockOfKind<"fields">): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.fields]}>
      {fields.map(({ label, value, isLarge, isUserText }) => {
        const ValueText = isUserText ? HighlightedText : AppText;
        return (
          <View key={label} style={styles.field}>
            <MutedText text={label} />
            <ValueText variant={isLarge ? "value" : "captionStrong"}>{value}</ValueText>
          </View>
        );
      })}
    </View>
  );
}

interface PreviewBlockProps {
  block: ReportBlock;
  /** In points. */
  width: number;
}

/** Shows a block of the report at a size that is legible on the screen. */
export const PreviewBlock = memo(function PreviewBlock({ block, width }: PreviewBlockProps): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case "masthead":
      return (
        <View style={[styles.titleRow, styles.masthead]}>
          <AppText variant="section" color="primary">
            {block.appName}
          </AppText>
          <MutedText text={block.details} />
        </View>
      );
    case "title":
      return <HighlightedText variant="heading">{block.userText}</HighlightedText>;
    case "heading":
      return (
        <AppText role="heading" aria-level={3} variant="section" color="primary" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case "subheading":
      return (
        <View style={styles.titleRow}>
          <AppText variant="label">{block.text}</AppText>
          <MutedText text={block.details} />
        </View>
      );
    case "banner":
      return (
        <View style={[styles.panel, styles.filled]}>
          <AppText variant="title" color="onPrimary">
            {block.headline}
          </AppText>
          <AppText variant="section" color="onPrimary">
            {block.text}
          </AppText>
          <HighlightedText variant="caption" color="onPrimary">
            {block.userText}
          </HighlightedText>
        </View>
      );
    case "fields":
      return <PreviewFields {...block} />;
    case "userText":
      return (
        <View>
          <MutedText text={block.label} />
          <HighlightedText>{block.userText}</HighlightedText>
        </View>
      );
    case "note":
      return <MutedText text={block.text} />;
    case "warning":
      return (
        <View style={[styles.panel, styles.warning]}>
          <AppText variant="captionStrong" color="onWarningTint">
            {block.text}
          </AppText>
        </View>
      );
    case "table":
      return <PreviewTable {...block} width={width} />;
    case "figures":
      return <PreviewFigures figures={block.figures} width={width} />;
  }
});

const useStyles = createStylesHook((palette) => ({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  masthead: { paddingBottom: spacing.xs, borderBottomColor: palette.primary, borderBottomWidth: 2 },
  heading: {
    marginTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
  },
  panel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.segment },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, backgroundColor: palette.background },
  field: { flexGrow: 1, maxWidth: "100%" },
  filled: { backgroundColor: palette.primary },
  warning: { backgroundColor: palette.warningTint },
}));
