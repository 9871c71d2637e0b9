/** Joins the parts that exist into one line, as in "AB · Right · Knee". */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
