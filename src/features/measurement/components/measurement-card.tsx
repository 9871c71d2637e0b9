import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../../core/i18n/join-details";
import { AppText } from "../../../components/app-text";
import { Badge } from "../../../components/badge";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { sizes, spacing } from "../../../theme/tokens";
import type { DerivedFinding } from "../domain/derived-findings";
import { formatValues, type ValueContext } from "../domain/format-value";
import type { Measurement } from "../domain/measurement";
import { getMeasurementTitle } from "../domain/measurement-text";
import { DerivedFindings } from "./derived-findings";
import { ValueRows } from "./value-rows";

const COLLAPSED_VALUE_COUNT = 4;

interface MeasurementCardProps {
  measurement: Measurement;
  context: ValueContext;
  /** Appended to the title, such as the stage of the image. */
  detail?: string;
  /** The findings of the image. The card shows those that its measurement completes. */
  findings?: readonly DerivedFinding[];
  /** Makes the title a button. */
  onPress?: () => void;
  /** Offered while a length reads in pixels. */
  onCalibrate?: () => void;
  /** Shown last, such as the source of the scale or further actions. */
  children?: ReactNode;
}

export function MeasurementCard({
  measurement,
  context,
  detail,
  findings = [],
  onPress,
  onCalibrate,
  children,
}: MeasurementCardProps): ReactElement {
  const { t } = useTranslation("measurement");
  const { id, role, note } = measurement;
  const [isExpanded, setIsExpanded] = useState(false);
  const allValues = formatValues(measurement, context);
  const values = isExpanded ? allValues : allValues.slice(0, COLLAPSED_VALUE_COUNT);
  const heading = (
    <>
      <AppText variant="label" color="textSecondary" style={styles.title}>
        {joinDetails([getMeasurementTitle(measurement, context.i18n), detail])}
      </AppText>
      {role !== "own" && (
        <Badge label={t(`roles.${role}`)} tone={role === "reference" ? "followUp" : "neutral"} />
      )}
    </>
  );
  return (
    <Card>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.heading, styles.headingButton]}>
          {heading}
          <Icon icon={ChevronRight} size={18} />
        </Touchable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      <ValueRows values={values} />
      <DerivedFindings findings={findings.filter(({ measurementId }) => measurementId === id)} />
      {note !== null && <AppText color="textSecondary">{note}</AppText>}
      {onCalibrate && values.some(({ isUncalibrated }) => isUncalibrated) && (
        <Button variant="link" label={t("calibrate")} onPress={onCalibrate} style={styles.link} />
      )}
      {allValues.length > COLLAPSED_VALUE_COUNT && (
        <Button
          variant="link"
          label={t(isExpanded ? "showFewerValues" : "showAllValues")}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  // The touch target extends into the card's padding.
  headingButton: { minHeight: sizes.touchTarget, marginTop: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1 },
  link: { alignSelf: "flex-start", marginVertical: -spacing.xs },
});
