import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { spacing } from "../../../theme/tokens";
import type { CaseContents } from "../../report/domain/case-contents";
import { CaseHeading } from "./case-heading";
import { ExportSection } from "./export-section";
import { FindingsSection } from "./findings-section";
import { FollowUpsSection } from "./follow-ups-section";
import { ImagesSection } from "./images-section";
import { MeasurementsSection } from "./measurements-section";
import { NotesSection } from "./notes-section";
import { OutcomesSection } from "./outcomes-section";
import { PlansSection } from "./plans-section";
import { SummaryTiles } from "./summary-tiles";
import { TrendsSection } from "./trends-section";

/** The body of Case Detail: one column on a phone, two on a wide window. */
export const CaseSections = memo(function CaseSections({
  contents,
}: {
  contents: CaseContents;
}): ReactElement {
  const { isWide } = useWindowLayout();
  const { caseRecord } = contents;
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={styles.body}>
      <CaseHeading caseRecord={caseRecord} />
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={columnStyle}>
          <SummaryTiles contents={contents} />
          <ImagesSection contents={contents} />
          <MeasurementsSection contents={contents} />
          {isWide && <TrendsSection contents={contents} />}
        </View>
        <View style={columnStyle}>
          <PlansSection contents={contents} />
          <OutcomesSection contents={contents} />
          <FindingsSection contents={contents} />
          <FollowUpsSection contents={contents} />
          {!isWide && <TrendsSection contents={contents} />}
          <NotesSection caseRecord={caseRecord} />
          <ExportSection caseId={caseRecord.id} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  stack: { gap: spacing.sm },
  columns: { flexDirection: "row", gap: spacing.lg },
  column: { flex: 1 },
});
