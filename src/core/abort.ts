/** React Native's `AbortSignal` lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("Operation stopped: signal.aborted=true");
}
