import { getKeyCommand, getZoomFactor } from "../input-mapping";

const NO_MODIFIERS = { ctrlKey: false, metaKey: false, shiftKey: false, altKey: false };

test.each([
  [{ key: "z", ctrlKey: true }, "undo"],
  [{ key: "z", metaKey: true }, "undo"],
  [{ key: "Z", metaKey: true, shiftKey: true }, "redo"],
  [{ key: "y", ctrlKey: true }, "redo"],
  [{ key: "Backspace" }, "delete"],
  [{ key: "Escape" }, "cancel"],
  [{ key: "ArrowUp" }, "up"],
  [{ key: "z" }, undefined],
  [{ key: "ArrowLeft", altKey: true }, undefined],
])("the key %j means %s", (keyPress, expectedCommand) => {
  expect(getKeyCommand({ ...NO_MODIFIERS, ...keyPress })).toBe(expectedCommand);
});

test("a wheel notch zooms equally whether it is reported in pixels or in lines", () => {
  const pixelFactor = getZoomFactor({ deltaY: -100, deltaMode: 0, ctrlKey: false });
  expect(getZoomFactor({ deltaY: -3, deltaMode: 1, ctrlKey: false })).toBeCloseTo(pixelFactor);
});

test("a trackpad pinch zooms more than a wheel step of the same delta", () => {
  const step = { deltaY: -10, deltaMode: 0 };
  expect(getZoomFactor({ ...step, ctrlKey: true })).toBeGreaterThan(
    getZoomFactor({ ...step, ctrlKey: false }),
  );
});
