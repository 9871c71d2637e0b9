import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { spacing, typography } from "../../../theme/tokens";
import { formatValue } from "../../measurement/domain/format-value";
import { ANGLE_KEYS, describeCut, describeRemark } from "../domain/plan-description";
import type { SolvedCut } from "../domain/plan-osteotomy";
import { usePlanner, usePlanSolution } from "../hooks/planner-context";
import { CalibrateButton } from "./calibrate-button";

interface ResultValueProps {
  name: string;
  text: string;
  variant: "valueLarge" | "value";
  /** Sets the number as small as its unit, on the baseline of `variant`. */
  isSecondary?: boolean;
}

const ResultValue = memo(function ResultValue({
  name,
  text,
  variant,
  isSecondary,
}: ResultValueProps): ReactElement {
  const [largeText = ""] = isSecondary ? [] : text.split(" ");
  return (
    <View accessible role="group" aria-label={`${name} ${text}`}>
      <AppText variant="caption" color="textSecondary">
        {name}
      </AppText>
      <AppText variant={variant}>
        {largeText}
        <AppText variant="valueSmall" style={{ lineHeight: typography[variant].lineHeight }}>
          {text.slice(largeText.length)}
        </AppText>
      </AppText>
    </View>
  );
});

function CutResult({ cut, isOnlyCut }: { cut: SolvedCut; isOnlyCut: boolean }): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { bone, correction, wedgeName, wedge, cutLength } = describeCut(cut, usePlanner().descriptionContext);
  const variant = isOnlyCut ? "valueLarge" : "value";
  return (
    <View style={styles.row}>
      <View style={styles.correction}>
        <ResultValue
          name={t(isOnlyCut ? "correction" : `levelCorrections.${bone}`)}
          text={correction}
          variant={variant}
        />
      </View>
      <View style={cut.wedgeMm === null ? styles.calibrateButton : styles.wedge}>
        {cut.wedgeMm === null ? (
          <CalibrateButton label={wedge} />
        ) : (
          <ResultValue name={wedgeName} text={wedge} variant={variant} />
        )}
      </View>
      {cut.wedgeMm !== null && (
        <ResultValue name={t("cutLength")} text={cutLength} variant={variant} isSecondary />
      )}
    </View>
  );
}

const AngleResult = memo(function AngleResult({
  valueKey,
  value,
}: {
  valueKey: (typeof ANGLE_KEYS)[number];
  value: number;
}): ReactElement {
  const { t } = useTranslation("osteotomy");
  const { descriptionContext } = usePlanner();
  const formattedValue = formatValue(valueKey, value, descriptionContext);
  const { name, quantity, text, statusText, isOutOfRange } = formattedValue;
  return (
    <View
      accessible
      role="group"
      aria-label={[t("valueAfter", { name }), text, statusText].filter(Boolean).join(", ")}
    >
      <AppText color="textSecondary">
        {`${name} `}
        <AppText variant="bodyStrong" color={isOutOfRange ? "warning" : "text"}>
          {quantity}
        </AppText>
      </AppText>
      <AppText variant="small" color={isOutOfRange ? "warning" : "textSecondary"}>
        {describeRemark(formattedValue, descriptionContext)}
      </AppText>
    </View>
  );
});

/** The correction and the wedge of each cut, and the angles that result. */
export function PlanResults(): ReactElement | null {
  const { t } = useTranslation("osteotomy");
  const solution = usePlanSolution();
  if (solution === null) return null;
  return (
    <View style={styles.results}>
      {solution.cuts.map((cut) => (
        <CutResult key={cut.procedure} cut={cut} isOnlyCut={solution.cuts.length === 1} />
      ))}
      <View style={styles.angles}>
        <AppText aria-hidden color="textSecondary">
          {t("views.after")}
        </AppText>
        {ANGLE_KEYS.map((key) => (
          <AngleResult key={key} valueKey={key} value={solution.after.alignment[key]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.xxs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: spacing.sm },
  correction: { minWidth: "30%" },
  // Never shrinks: with large text it takes a row of its own, so that the wedge height keeps its unit.
  wedge: { flexGrow: 1, maxWidth: "100%" },
  calibrateButton: { flexGrow: 1, flexBasis: "40%", alignItems: "flex-start" },
  angles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
});
