import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Badge } from "../../../components/badge";
import { Button } from "../../../components/button";
import { useAppNavigation } from "../../../navigation/routes";
import { compareValues } from "../../comparison/domain/score-attempt";
import type { Measurement } from "../../measurement/domain/measurement";
import { useImageRecords, useWorkspaceActions } from "../hooks/use-workspace";
import { ActionRow } from "./action-row";
import { ComparisonTable } from "./comparison-table";
import { ResultsDetails, ResultsSummary } from "./measurement-results";
import { PlanList } from "./osteotomy-panel";

interface SelectionProps {
  measurement: Measurement;
  /** `measurement` and the rest of its guided pass. */
  members: readonly Measurement[];
}

const NOTE_LINE_COUNT = 3;

export function SelectionPanel({ measurement, members }: SelectionProps): ReactElement {
  const comparisons = compareValues(measurement, measurement.referenceValues ?? {});
  return (
    <>
      <ResultsSummary measurements={members} />
      {comparisons.length > 0 && <ComparisonTable comparisons={comparisons} />}
      {measurement.note !== null && (
        <AppText color="textSecondary" numberOfLines={NOTE_LINE_COUNT}>
          {measurement.note}
        </AppText>
      )}
    </>
  );
}

export function SelectionDetails({ members }: Pick<SelectionProps, "members">): ReactElement {
  return (
    <>
      <ResultsDetails measurements={members} />
      <PlanList measurements={members} />
    </>
  );
}

/** Distinguishes a stored measurement from a draft, which has the same handles and values. */
export function SelectionBadge({ role }: Pick<Measurement, "role">): ReactElement {
  const { t } = useTranslation(["workspace", "measurement"]);
  return (
    <View style={styles.badge}>
      {role === "reference" ? (
        <Badge tone="followUp" icon={GraduationCap} label={t("measurement:roles.reference")} />
      ) : (
        <Badge tone="success" icon={Check} label={t("selection.saved")} />
      )}
    </View>
  );
}

export function SelectionActions({
  measurement,
  members,
  onOpenMenu,
}: SelectionProps & { onOpenMenu: () => void }): ReactElement {
  const { t } = useTranslation(["workspace", "common"]);
  const { navigate } = useAppNavigation();
  const { caseId } = useImageRecords().image;
  const { editSnapshot, setSelection } = useWorkspaceActions();
  const { id, tool, role } = measurement;
  const canPlan = tool === "coronalLimb";
  return (
    <ActionRow iconAction={{ icon: Ellipsis, label: t("selection.actions"), onPress: onOpenMenu }}>
      {role === "reference" ? (
        <Button
          variant={canPlan ? "secondary" : "primary"}
          label={t("practice.start")}
          onPress={() => navigate("Practice", { referenceId: id })}
        />
      ) : (
        <Button
          variant="secondary"
          label={t("common:actions.edit")}
          onPress={() => editSnapshot({ drafts: members })}
        />
      )}
      {role === "own" && !canPlan && (
        <Button
          label={t("common:actions.done")}
          onPress={() => setSelection({ selectedId: null, selectedPointKey: null })}
        />
      )}
      {canPlan && (
        <Button
          label={t("osteotomy.plan")}
          onPress={() => navigate("Planner", { caseId, measurementId: id })}
        />
      )}
    </ActionRow>
  );
}

const styles = StyleSheet.create({ badge: { pointerEvents: "none" } });
