import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { QueryStateScreen } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { sizes, spacing, typography } from "../../../theme/tokens";
import { CaseDropTarget } from "../../images/components/case-drop-target";
import { loadCaseContents } from "../../report/data/load-case-contents";
import { CaseMenu } from "../components/case-menu";
import { CaseSections } from "../components/case-sections";
import { NextStepButton } from "../components/next-step-button";
import { getNextStep } from "../domain/next-step";

const SCROLL_EVENT_INTERVAL_MS = 50;
/** Below this window width the two buttons of the bottom bar fit in one row only without the icon. */
const MIN_WIDTH_FOR_EXPORT_ICON = 375;

export default function CaseDetailScreen({ route, navigation }: ScreenProps<"CaseDetail">): ReactElement {
  const { caseId } = route.params;
  const { t } = useTranslation(["caseDetail", "cases"]);
  const { width } = useWindowDimensions();
  const query = useDatabaseQuery(["caseDetail", caseId], (database) => loadCaseContents(database, caseId));
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);

  function handleScroll(offsetY: number): void {
    // A covered screen reports an offset of 0 on the desktop.
    if (navigation.isFocused()) setIsHeadingVisible(offsetY < typography.title.lineHeight);
  }

  if (query.data === undefined) return <QueryStateScreen query={query} />;
  const contents = query.data;
  const nextStep = getNextStep(contents);
  const exportButton = (
    <Button
      variant={nextStep === null ? "primary" : "secondary"}
      icon={width < MIN_WIDTH_FOR_EXPORT_ICON ? undefined : Share}
      label={t("export.action")}
      onPress={() => navigation.navigate("Export", { caseId })}
    />
  );
  return (
    <>
      <Screen
        header={
          <ScreenHeader
            isTransparent={isHeadingVisible}
            title={isHeadingVisible ? undefined : contents.caseRecord.label}
          >
            <IconButton
              icon={Pencil}
              label={t("cases:editor.editTitle")}
              onPress={() => navigation.navigate("CaseEditor", { caseId })}
            />
            <CaseMenu caseRecord={contents.caseRecord} />
          </ScreenHeader>
        }
        secondaryAction={nextStep !== null && exportButton}
        mainAction={nextStep === null ? exportButton : <NextStepButton step={nextStep} contents={contents} />}
      >
        <ScrollView
          onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          contentContainerStyle={styles.content}
        >
          <CaseSections contents={contents} />
        </ScrollView>
      </Screen>
      <CaseDropTarget caseId={caseId} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
