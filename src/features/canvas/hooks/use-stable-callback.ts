import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function of constant identity that calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callbackArguments: Arguments) => Result,
): (...callbackArguments: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
