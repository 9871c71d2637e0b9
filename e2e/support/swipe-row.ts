import type { AppDriver } from "./app-driver";

const STEP_COUNT = 8;
const STEP_LENGTH = 20;
const REST_DURATION_MS = 150;

/** Swipes the first row of the library to the left. */
export async function swipeRow({ page }: AppDriver) {
  const bounds = (await page.getByTestId("swipe-to-delete").first().boundingBox())!;
  const x = bounds.x + bounds.width * 0.7;
  const y = bounds.y + bounds.height / 2;

  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x: x - step * STEP_LENGTH, y }],
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium discards the tap that stops a fling.
  await page.waitForTimeout(REST_DURATION_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
