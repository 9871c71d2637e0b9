import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { createValueContext, type ValueContext, type ValueContextSource } from "../domain/format-value";

/** The result keeps its identity while points move, unless the pelvic incidence changes. */
export function useValueContext(source: ValueContextSource): ValueContext {
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  const { age, isCalibrated, pelvicIncidence } = createValueContext({ ...source, i18n, formatter });
  return useMemo(
    () => ({ i18n, formatter, age, isCalibrated, pelvicIncidence }),
    [i18n, formatter, age, isCalibrated, pelvicIncidence],
  );
}
