import { useLayoutEffect, useRef } from "react";

/** Returns `value` or, while `isFrozen` is true, the last value from before. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    if (!isFrozen) valueRef.current = value;
  });
  return isFrozen ? valueRef.current : value;
}
