import type { Measurement } from "./measurement";
import type { ValueKey } from "./tool-definition";

/** Returns the measurements that count as results, oldest first: practice attempts do not. */
export function listResults(measurements: readonly Measurement[]): Measurement[] {
  return measurements.filter((measurement) => measurement.role !== "practice");
}

/** `measurements` is ordered oldest first, with any draft last. */
export function findNewestValue(measurements: readonly Measurement[], key: ValueKey): number | null {
  return (
    listResults(measurements)
      .filter(({ values }) => key in values)
      .at(-1)?.values[key] ?? null
  );
}
