import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { DerivedFindings } from "../../measurement/components/derived-findings";
import { ValueRows } from "../../measurement/components/value-rows";
import { ValueTiles } from "../../measurement/components/value-tiles";
import { listDerivedFindings, type DerivedFinding } from "../../measurement/domain/derived-findings";
import { formatValues, type FormattedValue, type ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { formatLevels } from "../../measurement/domain/measurement-text";
import { useLiveMeasurements } from "../hooks/use-live-measurements";

interface ValueList {
  id: string;
  values: FormattedValue[];
}

interface LiveResults {
  valueLists: ValueList[];
  findings: DerivedFinding[];
}

const SHORT_ROW_TILE_COUNT = 3;
/** In a narrower panel a fourth tile wraps as a drag widens a number, which resizes the canvas. */
const FULL_ROW_MIN_WIDTH = 384;

/** Merges the short lists of a guided pass into rows. A row holds each value key once. */
function mergeTileRows(valueLists: readonly ValueList[]): ValueList[] {
  const rows: ValueList[] = [];
  for (const { id, values } of valueLists) {
    const row = rows.at(-1);
    const mergedValues = [...(row?.values ?? []), ...values];
    const hasUniqueKeys = new Set(mergedValues.map(({ key }) => key)).size === mergedValues.length;
    if (row && hasUniqueKeys && mergedValues.length <= SHORT_ROW_TILE_COUNT) row.values = mergedValues;
    else rows.push({ id, values });
  }
  return rows;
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
export function LiveSummary(): ReactElement {
  const { valueLists, findings } = useLiveResults();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useWindowLayout().hasSidePanel || width / fontScale < FULL_ROW_MIN_WIDTH;
  return (
    <>
      {mergeTileRows(valueLists).map(({ id, values }) => (
        <ValueTiles key={id} values={isNarrow ? values.slice(0, SHORT_ROW_TILE_COUNT) : values} />
      ))}
      <DerivedFindings findings={findings.filter(({ isWarning }) => isWarning)} />
    </>
  );
}

/** The findings derived from the active measurements, then every value on its gauge. They follow a drag. */
export function LiveDetails({ hasRows }: { hasRows: boolean }): ReactElement {
  const { valueLists, findings } = useLiveResults();
  return (
    <>
      <DerivedFindings findings={findings.filter(({ isWarning }) => !isWarning)} />
      {hasRows && valueLists.map(({ id, values }) => <ValueRows key={id} values={values} />)}
    </>
  );
}
