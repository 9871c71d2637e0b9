import type { ReactElement } from "react";
import { AppText } from "../../../components/app-text";
import type { Measurement } from "../../measurement/domain/measurement";
import { describeTool } from "../../measurement/domain/measurement-text";
import { getTool } from "../../measurement/domain/tool-registry";
import { useStoredValueContext } from "../hooks/use-workspace";
import { LiveDetails, LiveSummary } from "./live-values";
import { ScaleNote } from "./scale-note";

interface ResultsProps {
  /** The active measurements. Their live values come from the store. */
  measurements: readonly Measurement[];
}

function hasLeadingLength(measurements: readonly Measurement[]): boolean {
  return measurements.some(({ tool }) => getTool(tool).values[0].unit === "mm");
}

function hasLength(measurements: readonly Measurement[]): boolean {
  return measurements.some(({ tool }) => getTool(tool).values.some(({ unit }) => unit === "mm"));
}

export function ResultsSummary({ measurements }: ResultsProps): ReactElement {
  return (
    <>
      <LiveSummary />
      {hasLeadingLength(measurements) && <ScaleNote />}
    </>
  );
}

export function ResultsDetails({ measurements }: ResultsProps): ReactElement {
  const context = useStoredValueContext();
  const [measurement] = measurements;
  return (
    <>
      <LiveDetails />
      {hasLength(measurements) && !hasLeadingLength(measurements) && <ScaleNote />}
      {measurement && measurements.length === 1 && (
        <AppText variant="caption" color="textSecondary">
          {describeTool(measurement.tool, context).definition}
        </AppText>
      )}
    </>
  );
}
