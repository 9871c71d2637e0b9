import type { FormattedValue } from "../../../measurement/domain/format-value";
import type { ReportCell } from "../report";

/** Returns "Hip–knee–ankle angle (HKA)", which links a row to its label on the image. */
export function buildNameCell({ name, fullName }: FormattedValue): ReportCell {
  const containsName = fullName.toLowerCase().includes(name.toLowerCase()) && name !== name.toUpperCase();
  return { text: containsName || fullName === name ? fullName : `${fullName} (${name})` };
}

export function buildValueCell({ text, isOutOfRange }: FormattedValue): ReportCell {
  return { text, isStrong: true, color: isOutOfRange ? "onWarningTint" : undefined };
}

export function buildStatusCell({ statusText, isOutOfRange }: FormattedValue): ReportCell {
  return { text: statusText ?? "", color: isOutOfRange ? "onWarningTint" : "success" };
}

export function buildRangeCell({ rangeText }: FormattedValue): ReportCell {
  return { text: rangeText ?? "", color: "textMuted" };
}
