import { act, renderHook } from "@testing-library/react-native";
import { useThrottledValue } from "../use-throttled-value";

/** Changes the value from 0 to 1, and to 2 after 60 of the interval's 100 ms. */
function renderChangingValue() {
  const { result, rerender } = renderHook((value) => useThrottledValue(value, 100), { initialProps: 0 });
  rerender(1);
  act(() => jest.advanceTimersByTime(60));
  rerender(2);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("keeps its value during the interval", () => {
  expect(renderChangingValue().current).toBe(0);
});

test("takes the latest value at the end of the interval", () => {
  const result = renderChangingValue();
  act(() => jest.advanceTimersByTime(40));
  expect(result.current).toBe(2);
});
