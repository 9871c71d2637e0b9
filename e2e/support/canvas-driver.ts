import { expect, type CDPSession, type Locator, type Page } from "@playwright/test";
import { interpolatePoints, type Point } from "../../src/core/geometry/point";
import type { Rect } from "../../src/core/geometry/rect";

export type InputDevice = "touch" | "pen" | "mouse";

const TOUCH_EVENT_TYPES = { down: "touchStart", move: "touchMove", up: "touchEnd" } as const;
const MOUSE_EVENT_TYPES = { down: "mousePressed", move: "mouseMoved", up: "mouseReleased" } as const;
const DRAG_FRACTIONS = [0, 0.5, 0.75, 1];
const PINCH_RADIUS = 40;
/** Chromium treats a finger that lifts without resting as a fling, and then suppresses the next click. */
const REST_DURATION_MS = 100;

/** Resolves to the element's rectangle once it has been the same for several frames. */
function getSettledRect(locator: Locator): Promise<Rect> {
  return locator.evaluate(async (element) => {
    let previousJson = "";
    for (let stableFrameCount = 0; stableFrameCount < 3;) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const json = JSON.stringify(element.getBoundingClientRect());
      stableFrameCount = json === previousJson ? stableFrameCount + 1 : 0;
      previousJson = json;
    }
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x, y, width, height };
  });
}

/** Operates the visible canvas with real input events. Positions are in image pixels. */
export class CanvasDriver {
  private session?: Promise<CDPSession>;
  private pointerPosition: Point = { x: 0, y: 0 };

  constructor(
    readonly page: Page,
    readonly image: { widthPx: number },
    readonly device: InputDevice = "touch",
  ) {}

  getElement(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true }).last();
  }

  getImageRect() {
    return getSettledRect(this.getElement("canvas-image"));
  }

  /** In points per image pixel. */
  async getScale() {
    return (await this.getImageRect()).width / this.image.widthPx;
  }

  async getHandlePosition(key: string): Promise<Point> {
    const imageRect = await this.getImageRect();
    const { x, y, width, height } = await getSettledRect(this.getElement(`handle-${key}`));
    const scale = imageRect.width / this.image.widthPx;
    return { x: (x + width / 2 - imageRect.x) / scale, y: (y + height / 2 - imageRect.y) / scale };
  }

  async tapPoint(point: Point) {
    const position = await this.getReachablePosition(point);
    // Sent together, so that a busy machine cannot turn the tap into a hold.
    await Promise.all([this.dispatchPointer("down", position), this.dispatchPointer("up", position)]);
  }

  async tapPoints(points: readonly Point[]) {
    for (const point of points) await this.tapPoint(point);
  }

  /** Presses until the loupe shows. Follow with `movePointer` and `releasePointer`. */
  async holdPoint(point: Point) {
    await this.dispatchPointer("down", await this.getReachablePosition(point));
    await expect(this.getElement("canvas-loupe")).toBeVisible();
  }

  async movePointer(point: Point) {
    await this.dispatchPointer("move", this.convertToPage(point, await this.getImageRect()));
  }

  async releasePointer() {
    if (this.device === "touch") await this.page.waitForTimeout(REST_DURATION_MS);
    await this.dispatchPointer("up", this.pointerPosition);
  }

  /** Ends a touch as the system does when it takes the gesture over. */
  cancelTouch() {
    return this.dispatchTouches("touchCancel", []);
  }

  dragPoint(start: Point, end: Point) {
    return this.dragPath(DRAG_FRACTIONS.map((fraction) => interpolatePoints(start, end, fraction)));
  }

  async dragPath([start, ...points]: readonly Point[]) {
    const startPosition = await this.getReachablePosition(start!);
    const imageRect = await this.getImageRect();
    const [firstPosition, ...positions] = points.map((point) => this.convertToPage(point, imageRect));
    await Promise.all([
      this.dispatchPointer("down", startPosition),
      this.dispatchPointer("move", firstPosition!),
    ]);
    for (const position of positions) await this.dispatchPointer("move", position);
    await this.releasePointer();
  }

  /** Always uses two fingers, whatever the driver's device. */
  async pinchAt(point: Point, zoomFactor: number) {
    const { x, y } = await this.getReachablePosition(point);
    const getFingers = (radius: number) => [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
    const startRadius = PINCH_RADIUS / Math.sqrt(zoomFactor);
    await this.dispatchTouches("touchStart", getFingers(startRadius));
    await this.dispatchTouches("touchMove", getFingers(PINCH_RADIUS));
    await this.dispatchTouches("touchMove", getFingers(startRadius * zoomFactor));
    await this.page.waitForTimeout(REST_DURATION_MS);
    await this.dispatchTouches("touchEnd", []);
  }

  private convertToPage(point: Point, imageRect: Rect): Point {
    const scale = imageRect.width / this.image.widthPx;
    return { x: imageRect.x + point.x * scale, y: imageRect.y + point.y * scale };
  }

  private async getReachablePosition(point: Point) {
    const position = this.convertToPage(point, await this.getImageRect());
    const isOverGestureArea = () =>
      this.page.evaluate(
        ({ x, y }) => document.elementFromPoint(x, y)?.matches("[data-testid=canvas-viewport] [role=img]"),
        position,
      );
    const message = `image point (${point.x}, ${point.y}) is outside the viewport or under a control`;
    await expect.poll(isOverGestureArea, { message, timeout: 5000 }).toBe(true);
    return position;
  }

  private getSession() {
    this.session ??= this.page.context().newCDPSession(this.page);
    return this.session;
  }

  private async dispatchTouches(
    type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
    positions: Point[],
  ) {
    const touchPoints = positions.map((position, id) => ({ ...position, id }));
    await (await this.getSession()).send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  private async dispatchPointer(phase: "down" | "move" | "up", position: Point) {
    this.pointerPosition = position;
    if (this.device === "touch") {
      return this.dispatchTouches(TOUCH_EVENT_TYPES[phase], phase === "up" ? [] : [position]);
    }
    await (
      await this.getSession()
    ).send("Input.dispatchMouseEvent", {
      type: MOUSE_EVENT_TYPES[phase],
      ...position,
      pointerType: this.device,
      button: "left",
      buttons: phase === "up" ? 0 : 1,
      clickCount: phase === "move" ? 0 : 1,
    });
  }
}
