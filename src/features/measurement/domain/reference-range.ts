export const ADULT_MIN_AGE = 16;
export const LIMB_MIN_AGE = 8;

export interface ReferenceRange {
  min?: number;
  max: number;
  /** Whether `max` itself is out of range, as in "under 10". */
  isMaxExclusive?: boolean;
}

export interface PatientFactors {
  /** In years; null when unknown. */
  age: number | null;
  pelvicIncidence: number | null;
}

export interface ReferenceDefinition {
  range: ReferenceRange | ((patient: PatientFactors) => ReferenceRange);
  /** The age from which the range applies; `ADULT_MIN_AGE` when omitted. */
  minAge?: number;
  gauge: { min: number; max: number; step: number };
}

export type RangeStatus = "within" | "below" | "above" | "atLimit";

/** An unknown age counts as adult. */
export function hasReachedAge(age: number | null, minAge: number): boolean {
  return age === null || age >= minAge;
}

/** Returns null when the patient is too young for the range. */
export function resolveRange(
  { range, minAge = ADULT_MIN_AGE }: ReferenceDefinition,
  patient: PatientFactors,
): ReferenceRange | null {
  if (!hasReachedAge(patient.age, minAge)) return null;
  return typeof range === "function" ? range(patient) : range;
}

export function getRangeStatus(roundedValue: number, range: ReferenceRange): RangeStatus {
  if (range.min !== undefined && roundedValue < range.min) return "below";
  if (roundedValue > range.max) return "above";
  return range.isMaxExclusive && roundedValue === range.max ? "atLimit" : "within";
}
