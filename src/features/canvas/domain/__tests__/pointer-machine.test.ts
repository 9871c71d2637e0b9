import { isolateWorklet } from "../../../../../dev/testing/isolate-worklet";
import type { CanvasEvent, PointerContext, PointerInput, PointerKind } from "../pointer-events";
import { reducePointerInput, type PointerState } from "../pointer-machine";
import { convertToImage } from "../view-transform";

const reduceOnUiThread = isolateWorklet(reducePointerInput);

const IDENTITY = { scale: 1, x: 0, y: 0 };
const KNEE = { key: "knee", position: { x: 200, y: 300 }, color: "#22D3EE" };
const HOLD: PointerInput = { kind: "hold" };
const CANCEL: PointerInput = { kind: "cancel" };
const RELEASE: PointerInput = { kind: "update", pointers: [] };

function pressAt(x: number, y: number, pointerKind: PointerKind = "finger"): PointerInput {
  return { kind: "start", pointers: [{ id: 0, x, y }], pointerKind };
}

function movePointers(...positions: [number, number][]): PointerInput {
  return { kind: "update", pointers: positions.map(([x, y], id) => ({ id, x, y })) };
}

function runSequence(inputs: PointerInput[], overrides: Partial<PointerContext> = {}) {
  const context: PointerContext = {
    bounds: { image: { widthPx: 400, heightPx: 600 }, viewport: { width: 400, height: 600 } },
    transform: IDENTITY,
    handles: [KNEE],
    canPlace: false,
    canDraw: false,
    isStylusMode: false,
    ...overrides,
  };
  const events: CanvasEvent[] = [];
  let state: PointerState = { mode: "idle" };
  for (const input of inputs) {
    const transition = reduceOnUiThread(state, input, context);
    state = transition.state;
    context.transform = transition.transform ?? context.transform;
    if (transition.event) events.push(transition.event);
  }
  return { events, lastEvent: events.at(-1), transform: context.transform };
}

const PINCH = [pressAt(100, 100), movePointers([100, 100], [140, 100]), movePointers([60, 100], [180, 100])];

describe("taps and holds", () => {
  test("a press that moves less than the drag threshold is a tap where it started", () => {
    const { events } = runSequence([pressAt(50, 60), movePointers([53, 62]), RELEASE]);
    expect(events).toMatchObject([{ kind: "tap", screenPosition: { x: 50, y: 60 } }]);
  });

  test("a hold places its point where the pointer is released", () => {
    const { lastEvent } = runSequence([pressAt(50, 60), HOLD, movePointers([70, 90]), RELEASE], {
      canPlace: true,
    });
    expect(lastEvent).toMatchObject({
      target: { kind: "placement" },
      phase: "end",
      position: { x: 70, y: 90 },
    });
  });

  test("a hold beside a handle places the next point while points remain", () => {
    const { lastEvent } = runSequence([pressAt(205, 300), HOLD], { canPlace: true });
    expect(lastEvent).toMatchObject({ target: { kind: "placement" } });
  });

  test("a hold on a handle allows a move smaller than the drag threshold", () => {
    const { lastEvent } = runSequence([pressAt(205, 300), HOLD, movePointers([206, 300]), RELEASE]);
    expect(lastEvent).toMatchObject({ target: { key: "knee" }, position: { x: 201, y: 300 } });
  });
});

describe("drags", () => {
  test("a handle keeps its offset from the finger", () => {
    const { lastEvent } = runSequence([pressAt(221, 300), movePointers([251, 340]), RELEASE]);
    expect(lastEvent).toMatchObject({ phase: "end", position: { x: 230, y: 340 } });
  });

  test("the nearest of two handles moves", () => {
    const handles = [{ ...KNEE, key: "plateau", position: { x: 205, y: 300 } }, KNEE];
    const { lastEvent } = runSequence([pressAt(204, 300), movePointers([230, 300])], { handles });
    expect(lastEvent).toMatchObject({ target: { key: "plateau" } });
  });

  test("a drag that starts 23 points from a handle pans", () => {
    const { transform } = runSequence([pressAt(223, 300), movePointers([253, 340])]);
    expect(transform).toEqual({ scale: 1, x: 30, y: 40 });
  });

  test("a drag inside a handle's dragRect moves that handle", () => {
    const handles = [{ ...KNEE, dragRect: { x: 100, y: 200, width: 200, height: 200 } }];
    const { lastEvent } = runSequence([pressAt(110, 210), movePointers([130, 210])], { handles });
    expect(lastEvent).toMatchObject({ position: { x: 220, y: 300 } });
  });

  test("a handle stops at the image's edge", () => {
    const { lastEvent } = runSequence([pressAt(200, 300), movePointers([-50, 900])]);
    expect(lastEvent).toMatchObject({ position: { x: 0, y: 600 } });
  });

  test("a cancelled drag reports the handle's original position", () => {
    const { lastEvent } = runSequence([pressAt(200, 300), movePointers([250, 300]), CANCEL]);
    expect(lastEvent).toMatchObject({ phase: "cancel", position: KNEE.position });
  });

  test("a pan sends nothing to React until it ends", () => {
    const { events } = runSequence([
      pressAt(50, 50),
      movePointers([70, 50]),
      movePointers([90, 50]),
      RELEASE,
    ]);
    expect(events).toEqual([{ kind: "navigationEnd", transform: { scale: 1, x: 40, y: 0 } }]);
  });

  test("a drawing starts where the pointer first touched", () => {
    const { lastEvent } = runSequence([pressAt(50, 50), movePointers([90, 50])], { canDraw: true });
    expect(lastEvent).toMatchObject({ target: { kind: "drawing" }, origin: { x: 50, y: 50 } });
  });
});

describe("two fingers", () => {
  test("a pinch zooms about the point between the fingers", () => {
    const { transform } = runSequence(PINCH);
    expect(transform.scale).toBe(3);
    expect(convertToImage({ x: 120, y: 100 }, transform)).toEqual({ x: 120, y: 100 });
  });

  test("a pinch does not end in a tap", () => {
    const { events } = runSequence([...PINCH, movePointers([60, 100]), HOLD, RELEASE], { canPlace: true });
    expect(events.map(({ kind }) => kind)).toEqual(["navigationEnd"]);
  });

  test("a pinch zooms in drawing mode", () => {
    expect(runSequence(PINCH, { canDraw: true }).transform.scale).toBe(3);
  });

  test("a second finger cancels a drawing", () => {
    const inputs = [pressAt(50, 50), movePointers([70, 50]), movePointers([70, 50], [150, 50])];
    expect(runSequence(inputs, { canDraw: true }).lastEvent).toMatchObject({ phase: "cancel" });
  });
});

describe("stylus mode", () => {
  const context = { isStylusMode: true, canPlace: true };

  test.each(["stylus", "mouse"] as const)("a %s taps", (pointerKind) => {
    expect(runSequence([pressAt(50, 50, pointerKind), RELEASE], context).lastEvent?.kind).toBe("tap");
  });

  test("a finger places nothing", () => {
    expect(runSequence([pressAt(50, 50), HOLD, RELEASE], context).events).toEqual([{ kind: "ignoredTap" }]);
  });

  test("a finger on a handle pans", () => {
    const { transform } = runSequence([pressAt(200, 300), movePointers([230, 300])], context);
    expect(transform.x).toBe(30);
  });

  test("a palm does not interrupt a stylus drag", () => {
    const inputs = [pressAt(200, 300, "stylus"), movePointers([220, 300], [300, 500]), RELEASE];
    expect(runSequence(inputs, context).lastEvent).toMatchObject({
      phase: "end",
      position: { x: 220, y: 300 },
    });
  });

  test("a palm does not turn a stylus pan into a pinch", () => {
    const inputs = [
      pressAt(50, 50, "stylus"),
      movePointers([60, 50], [300, 500]),
      movePointers([90, 50], [300, 500]),
    ];
    expect(runSequence(inputs, context).transform).toEqual({ scale: 1, x: 40, y: 0 });
  });
});
