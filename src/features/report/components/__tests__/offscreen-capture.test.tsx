import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { View } from "react-native";
import { buildCaptureTarget } from "../../../../../dev/testing/build-capture-target";
import { ServicesContext } from "../../../../core/services/services-context";
import { OffscreenCapture, type OffscreenCaptureHandle } from "../offscreen-capture";

const TARGET = buildCaptureTarget({ width: 1500, height: 4095 });

let frameCallbacks: (() => void)[] = [];

const queryView = (testId: string) => screen.queryByTestId(testId, { includeHiddenElements: true });
const reportLayout = () => queryView("capture-view").props.onLayout();
const reportReady = () => fireEvent(queryView("element"), "ready");

function advanceFrames(frameCount: number) {
  return act(async () => {
    for (let index = 0; index < frameCount; index += 1) {
      frameCallbacks.splice(0).forEach((callback) => callback());
      await new Promise(process.nextTick);
    }
  });
}

/** `onSettled` receives "captured" or the error's message. */
function startCapture() {
  const ref = createRef<OffscreenCaptureHandle>();
  const captureView = jest.fn();
  const onSettled = jest.fn();
  const abortController = new AbortController();
  render(
    <ServicesContext value={{ viewCapture: { getPixelRatio: () => 3, captureView } }}>
      <QueryClientProvider client={new QueryClient()}>
        <OffscreenCapture ref={ref} />
      </QueryClientProvider>
    </ServicesContext>,
  );
  act(() => {
    ref.current
      .captureElement((props) => <View testID="element" {...props} />, TARGET, abortController.signal)
      .then(
        () => onSettled("captured"),
        (error) => onSettled(error.message),
      );
  });
  return { captureView, onSettled, abortController };
}

beforeEach(() => {
  frameCallbacks = [];
  jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockImplementation((callback) => frameCallbacks.push(callback));
});

test("mounts a native view of the target's pixels divided by the pixel ratio", () => {
  startCapture();
  expect(queryView("capture-view").props).toMatchObject({
    collapsable: false,
    style: { width: 500, height: 1365 },
  });
});

test.each([
  ["layout", reportLayout],
  ["loading", reportReady],
])("does not capture after %s alone", async (_name, reportEvent) => {
  const { captureView } = startCapture();
  reportEvent();
  await advanceFrames(10);
  expect(captureView).not.toHaveBeenCalled();
});

test("captures two whole frames after layout and loading", async () => {
  const { captureView } = startCapture();
  reportLayout();
  reportReady();
  await advanceFrames(2);
  expect(captureView).not.toHaveBeenCalled();
  await advanceFrames(1);
  expect(captureView).toHaveBeenCalledTimes(1);
});

test("unmounts the element after the capture", async () => {
  startCapture();
  reportLayout();
  reportReady();
  await advanceFrames(3);
  expect(queryView("element")).toBeNull();
});

test("rejects when the element fails to load", async () => {
  const { onSettled } = startCapture();
  fireEvent(queryView("element"), "error");
  await advanceFrames(3);
  expect(onSettled).toHaveBeenCalledWith(expect.stringContaining("failed to load"));
});

test("rejects when the element never loads", async () => {
  const { onSettled } = startCapture();
  await advanceFrames(1800);
  expect(onSettled).toHaveBeenCalledWith(expect.stringContaining("timed out"));
});

test("stops waiting when the signal aborts", async () => {
  const { onSettled, abortController } = startCapture();
  abortController.abort();
  await advanceFrames(1);
  expect(onSettled).toHaveBeenCalledWith(expect.stringContaining("aborted"));
});
