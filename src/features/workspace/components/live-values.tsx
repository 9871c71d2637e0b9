import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme/tokens";
import { DerivedFindings } from "../../measurement/components/derived-findings";
import { ValueRows } from "../../measurement/components/value-rows";
import { ValueTiles } from "../../measurement/components/value-tiles";
import { listDerivedFindings, type DerivedFinding } from "../../measurement/domain/derived-findings";
import { formatValues, type FormattedValue, type ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { formatLevels } from "../../measurement/domain/measurement-text";
import { useLiveMeasurements } from "../hooks/use-live-measurements";

interface LiveResults {
  valueLists: { id: string; values: FormattedValue[] }[];
  findings: DerivedFinding[];
}

/** The levels distinguish the curves of one guided pass. */
function formatValuesWithLevels(measurement: Measurement, context: ValueContext): FormattedValue[] {
  const levels = formatLevels(measurement.options);
  const values = formatValues(measurement, context);
  if (levels === null) return values;
  return values.map((value) => ({
    ...value,
    name: `${value.name} ${levels}`,
    fullName: `${value.fullName} ${levels}`,
  }));
}

function useLiveResults(): LiveResults {
  const { activeMeasurements, relatedMeasurements, context } = useLiveMeasurements();
  return {
    valueLists: activeMeasurements
      .map((measurement) => ({ id: measurement.id, values: formatValuesWithLevels(measurement, context) }))
      .filter(({ values }) => values.length > 0),
    findings: listDerivedFindings(relatedMeasurements, context).filter(({ measurementId }) =>
      activeMeasurements.some(({ id }) => id === measurementId),
    ),
  };
}

/** The leading values of the active measurements and their warnings. They follow a drag. */
export function LiveSummary(): ReactElement | null {
  const { valueLists, findings } = useLiveResults();
  if (valueLists.length === 0) return null;
  return (
    <>
      <View style={styles.tiles}>
        {valueLists.map(({ id, values }) => (
          <View key={id} style={values.length > 2 ? styles.fullRow : styles.partialRow}>
            <ValueTiles values={values} />
          </View>
        ))}
      </View>
      <DerivedFindings findings={findings.filter(({ isWarning }) => isWarning)} />
    </>
  );
}

/** Every value of the active measurements on its gauge, and the findings derived from them. They follow a drag. */
export function LiveDetails(): ReactElement {
  const { valueLists, findings } = useLiveResults();
  return (
    <>
      {valueLists.map(({ id, values }) => (
        <ValueRows key={id} values={values} />
      ))}
      <DerivedFindings findings={findings.filter(({ isWarning }) => !isWarning)} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  fullRow: { width: "100%" },
  partialRow: { flexGrow: 1, maxWidth: "100%" },
});
