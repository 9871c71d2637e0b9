import Trash from "lucide-react-native/icons/trash-2";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/icon-button";
import { useAppNavigation } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { useDeleteCase } from "../../cases/hooks/use-delete-case";
import type { CaseSummary } from "../domain/case-summary";
import { CaseCard } from "./case-card";
import { SwipeToDelete } from "./swipe-to-delete";

interface CaseRowProps {
  summary: CaseSummary;
}

/** On a phone, every shape of an icon is a native view. An invisible button needs none. */
const EmptyIcon = (): null => null;

/** A finger swipes to delete, a screen reader has an action, and hover or keyboard focus shows a button. */
export const CaseRow = memo(function CaseRow({ summary }: CaseRowProps): ReactElement {
  const { t } = useTranslation("cases");
  const navigation = useAppNavigation();
  const deleteCase = useDeleteCase(summary);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isHovered, setIsHovered] = useState(false);
  const [isButtonFocused, setIsButtonFocused] = useState(false);
  const isButtonVisible = (isHovered || isButtonFocused) && !isSwiped;

  function openCase(): void {
    navigation.navigate("CaseDetail", { caseId: summary.id });
  }

  return (
    <View
      onPointerEnter={(event) => setIsHovered(event.nativeEvent.pointerType === "mouse")}
      onPointerLeave={() => setIsHovered(false)}
      style={styles.row}
    >
      <SwipeToDelete isSwiped={isSwiped} onSwipedChange={setIsSwiped} onDelete={deleteCase}>
        <CaseCard summary={summary} onOpen={openCase} onDelete={deleteCase} />
      </SwipeToDelete>

      <View
        onFocus={() => setIsButtonFocused(true)}
        onBlur={() => setIsButtonFocused(false)}
        style={[styles.deleteButton, !isButtonVisible && styles.invisible]}
      >
        <IconButton
          icon={isButtonVisible ? Trash : EmptyIcon}
          variant="outlined"
          color="danger"
          label={t("library.deleteCase")}
          onPress={deleteCase}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  deleteButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
  invisible: { opacity: 0, pointerEvents: "none" },
});
