import GraduationCap from "lucide-react-native/icons/graduation-cap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { joinDetails } from "../../../core/i18n/join-details";
import { useAppNavigation } from "../../../navigation/routes";
import { createStylesHook } from "../../../theme/surface";
import { spacing } from "../../../theme/tokens";
import { describeCalibrationSource } from "../../images/domain/describe-calibration";
import { MeasurementCard } from "../../measurement/components/measurement-card";
import { listDerivedFindings } from "../../measurement/domain/derived-findings";
import { getTool } from "../../measurement/domain/tool-registry";
import { useValueContext } from "../../measurement/hooks/use-value-context";
import type { CaseContents } from "../../report/domain/case-contents";
import type { MeasurementRecords } from "../domain/case-records";
import { MeasurementMenu } from "./measurement-menu";

interface MeasurementEntryProps {
  records: MeasurementRecords;
  contents: CaseContents;
}

export function MeasurementEntry({ records, contents }: MeasurementEntryProps): ReactElement {
  const { t } = useTranslation(["common", "caseDetail"]);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const context = useValueContext(records);
  const { measurement, image, measurements } = records;
  const { id, imageId, role, referenceId } = measurement;
  const hasCalibratedLength =
    image.pxPerMm !== null && getTool(measurement.tool).values.some(({ unit }) => unit === "mm");
  const isOnlyImageOfStage = contents.images.filter(({ stage }) => stage === image.stage).length === 1;
  const imageDate = isOnlyImageOfStage ? null : image.takenAt;

  function openMeasurement(): void {
    if (referenceId === null) navigation.navigate("Workspace", { imageId, measurementId: id });
    else navigation.navigate("Practice", { referenceId, attemptId: id });
  }

  return (
    <MeasurementCard
      measurement={measurement}
      context={context}
      detail={joinDetails([t(`stages.${image.stage}`), imageDate && context.formatter.formatDate(imageDate)])}
      findings={listDerivedFindings(measurements, context)}
      onPress={openMeasurement}
      onCalibrate={() => navigation.navigate("Calibration", { imageId })}
    >
      <View style={styles.footer}>
        <View style={styles.links}>
          {role === "reference" && (
            <Button
              variant="link"
              icon={GraduationCap}
              label={t("caseDetail:measurements.practice")}
              onPress={() => navigation.navigate("Practice", { referenceId: id })}
            />
          )}
          {role !== "reference" && !hasCalibratedLength && (
            <Button variant="link" label={t("caseDetail:measurements.show")} onPress={openMeasurement} />
          )}
          {hasCalibratedLength && (
            <AppText variant="caption" color="textMuted">
              {describeCalibrationSource(image.calibration, t, context.formatter)}
            </AppText>
          )}
        </View>
        <MeasurementMenu measurement={measurement} contents={contents} onOpen={openMeasurement} />
      </View>
    </MeasurementCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The touch targets extend into the card's padding.
  footer: {
    flexDirection: "row",
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  links: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.gutter,
  },
}));
