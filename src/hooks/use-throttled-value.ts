import { useEffect, useEffectEvent, useState } from "react";

/** Follows `value`, with at most one change per `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const applyLatestValue = useEffectEvent(() => setThrottledValue(value));
  const isOutdated = throttledValue !== value;

  useEffect(() => {
    if (!isOutdated) return undefined;
    const timeoutId = setTimeout(applyLatestValue, intervalMs);
    return () => clearTimeout(timeoutId);
  }, [isOutdated, throttledValue, intervalMs]);

  return throttledValue;
}
