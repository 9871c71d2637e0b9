import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import type { ComparisonContext } from "../domain/comparison-source";

export function useComparisonContext(age: number | null): ComparisonContext {
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => ({ i18n, formatter, age }), [i18n, formatter, age]);
}
