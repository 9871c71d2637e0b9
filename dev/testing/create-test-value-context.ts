import { createI18n } from "../../src/core/i18n/create-i18n";
import { createFormatter } from "../../src/core/i18n/formatter";
import type { ValueContext } from "../../src/features/measurement/domain/format-value";

/** English, one decimal, a calibrated image and a patient of unknown age. */
export async function createTestValueContext(): Promise<ValueContext> {
  const i18n = await createI18n("en");
  return {
    i18n,
    formatter: createFormatter("en-GB", 1),
    isCalibrated: true,
    age: null,
    pelvicIncidence: null,
  };
}
