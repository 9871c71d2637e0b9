import type { ReactElement } from "react";
import { AppText } from "../../../components/app-text";
import type { FormattedValue } from "../domain/format-value";

interface ValueQuantityProps extends Pick<FormattedValue, "number" | "unitSuffix" | "isOutOfRange"> {
  variant?: "value" | "valueSmall";
}

/** A number with its unit. A unit that is a word is set smaller than the digits. */
export function ValueQuantity({
  number,
  unitSuffix,
  isOutOfRange,
  variant = "value",
}: ValueQuantityProps): ReactElement {
  const color = isOutOfRange ? "warning" : "text";
  return (
    <AppText variant={variant} color={color}>
      {number}
      {unitSuffix.startsWith(" ") ? (
        <AppText variant="label" color={color}>
          {unitSuffix}
        </AppText>
      ) : (
        unitSuffix
      )}
    </AppText>
  );
}
