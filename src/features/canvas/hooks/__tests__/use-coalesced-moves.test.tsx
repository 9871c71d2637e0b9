import { renderHook } from "@testing-library/react-native";
import { useCoalescedMoves } from "../use-coalesced-moves";

function createMark(x: number, phase = "move", targetKind = "handle") {
  return { kind: "mark", phase, target: { kind: targetKind }, position: { x, y: 0 } };
}

/** Returns the x of each event that reaches the handler when all of `events` arrive within one frame. */
function listHandledPositions(events) {
  const handleEvent = jest.fn();
  const { result } = renderHook(() => useCoalescedMoves(handleEvent));
  events.forEach(result.current);
  jest.runAllTimers();
  return handleEvent.mock.calls.map(([event]) => event.position.x);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("handles only the first and the last of the moves of one frame", () => {
  expect(listHandledPositions([createMark(1), createMark(2), createMark(3)])).toEqual([1, 3]);
});

test("handles no move after the end of its drag", () => {
  expect(listHandledPositions([createMark(1), createMark(2), createMark(3, "end")])).toEqual([1, 3]);
});

test("keeps every sample of a drawing", () => {
  const samples = [1, 2, 3].map((x) => createMark(x, "move", "drawing"));
  expect(listHandledPositions(samples)).toEqual([1, 2, 3]);
});
