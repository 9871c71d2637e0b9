import { runInThisContext } from "node:vm";

interface WorkletFunction {
  name: string;
  __closure?: unknown;
  __initData?: { code: string };
}

/**
 * Rebuilds a worklet from its serialized code and closure, as the UI runtime does. Jest and the browser
 * otherwise call the original function, which hides a capture that is missing or is not a worklet.
 */
export function isolateWorklet<Value>(value: Value): Value {
  if (typeof value === "function") {
    const { name, __closure, __initData } = value as WorkletFunction;
    if (!__initData) throw new TypeError(`Captured function ${name} is not a worklet`);
    return runInThisContext(`(${__initData.code})`).bind({ __closure: isolateWorklet(__closure) });
  }
  if (Array.isArray(value)) return value.map(isolateWorklet) as Value;
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [key, isolateWorklet(member)]),
  ) as Value;
}
