import { renderHook, waitFor } from "@testing-library/react-native";
import { convertToImage } from "../../domain/view-transform";
import { useLinkedViewports } from "../../hooks/use-linked-viewports";
import { createViewport, type Viewport } from "../viewport";

const IMAGE = { widthPx: 1000, heightPx: 2000 };
const USER_TRANSFORM = { scale: 2, x: -500, y: -900 };

function resizeViewport(viewport: Viewport, width: number, height: number): void {
  viewport.setBounds({ image: IMAGE, viewport: { width, height } });
}

function createFittedViewport(): Viewport {
  const viewport = createViewport();
  resizeViewport(viewport, 400, 500);
  return viewport;
}

function getTransform(viewport: Viewport) {
  return viewport.settledView.getState()!.transform;
}

test("the first layout fits the image", () => {
  expect(getTransform(createFittedViewport())).toEqual({ scale: 0.25, x: 75, y: 0 });
});

test("a region requested before the first layout is the initial view", () => {
  const viewport = createViewport();
  viewport.focusRegion({ x: 100, y: 900, width: 200, height: 200 });
  resizeViewport(viewport, 400, 500);
  expect(viewport.liveTransform.get()).toEqual({ scale: 2, x: -200, y: -1750 });
});

test("a fitted image is fitted again when the panel grows", () => {
  const viewport = createFittedViewport();
  resizeViewport(viewport, 400, 400);
  expect(getTransform(viewport).scale).toBe(0.2);
});

test("a panel that grows under a finger does not move the image", () => {
  const viewport = createFittedViewport();
  viewport.isTouched.set(true);
  resizeViewport(viewport, 400, 400);
  expect(getTransform(viewport)).toEqual({ scale: 0.25, x: 75, y: 0 });
});

test("a prompt that is one line shorter does not move the image", () => {
  const viewport = createFittedViewport();
  resizeViewport(viewport, 400, 524);
  expect(getTransform(viewport)).toEqual({ scale: 0.25, x: 75, y: 0 });
});

test("a panel does not move a view that the user chose", () => {
  const viewport = createFittedViewport();
  viewport.endNavigation(USER_TRANSFORM);
  resizeViewport(viewport, 400, 300);
  expect(getTransform(viewport)).toEqual(USER_TRANSFORM);
});

test("rotating the device keeps the center of a view that the user chose", () => {
  const viewport = createFittedViewport();
  viewport.endNavigation(USER_TRANSFORM);
  resizeViewport(viewport, 600, 300);
  expect(convertToImage({ x: 300, y: 150 }, getTransform(viewport))).toEqual({ x: 350, y: 575 });
});

test.each([0, 1])("a linked viewport follows the zoom of viewport %d", async (leaderIndex) => {
  const viewports = [createFittedViewport(), createFittedViewport()] as const;
  const [leader, follower] = leaderIndex === 0 ? viewports : [viewports[1], viewports[0]];
  renderHook(() => useLinkedViewports(...viewports, true));
  await new Promise(requestAnimationFrame);

  leader.zoomAt({ x: 200, y: 250 }, 2);

  const expectedTransform = { scale: 0.5, x: -50, y: -250 };
  await waitFor(() => expect(getTransform(follower)).toEqual(expectedTransform));
  expect(follower.liveTransform.get()).toEqual(expectedTransform);
});

test("a linked viewport does not follow a refit of the other", () => {
  const [leader, follower] = [createFittedViewport(), createFittedViewport()];
  renderHook(() => useLinkedViewports(leader, follower, true));
  resizeViewport(leader, 400, 300);
  expect(getTransform(follower)).toEqual({ scale: 0.25, x: 75, y: 0 });
});
