import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { joinDetails } from "../../../core/i18n/join-details";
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

function ToolDefinitionText({ tool }: Pick<Measurement, "tool">): ReactElement {
  const { name, view, definition } = describeTool(tool, useStoredValueContext());
  return (
    <View>
      <AppText variant="captionStrong">{joinDetails([name, view])}</AppText>
      <AppText variant="caption" color="textSecondary">
        {definition}
      </AppText>
    </View>
  );
}

export function ResultsDetails({ measurements }: ResultsProps): ReactElement {
  const [measurement] = measurements;
  // The tile of a single value already has its gauge.
  const hasRows = measurements.flatMap(({ tool }) => getTool(tool).values).length > 1;
  return (
    <>
      <LiveDetails hasRows={hasRows} />
      {hasLength(measurements) && !hasLeadingLength(measurements) && <ScaleNote />}
      {measurement && measurements.length === 1 && <ToolDefinitionText tool={measurement.tool} />}
    </>
  );
}
