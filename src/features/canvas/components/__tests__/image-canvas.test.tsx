import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Profiler, useState } from "react";
import { Image, Keyboard, PixelRatio, StyleSheet } from "react-native";
import { PointerType } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { fireCanvasTouch, layOutCanvas, tapCanvas } from "../../../../../dev/testing/canvas-events";
import { renderInScreen } from "../../../../../dev/testing/render-in-screen";
import { updatePreferences } from "../../../../core/preferences/preferences-repository";
import type { AppServices } from "../../../../core/services/app-services";
import type { ShapeGroup } from "../../domain/scene";
import { useViewport } from "../../hooks/use-viewport";
import { useStylusStore } from "../../store/stylus-store";
import { ImageCanvas, type ImageCanvasProps } from "../image-canvas";

const IMAGE = { filePath: "images/limb.jpg", widthPx: 1400, heightPx: 4096 };
const KNEE = { x: 700, y: 2000 };
const EMPTY_POSITION = { x: 100, y: 3500 };
const color = "#22D3EE";
const SAVED_GROUPS: ShapeGroup[] = [
  {
    id: "length",
    shapes: [
      { kind: "line", start: { x: 100, y: 100 }, end: { x: 500, y: 100 }, color },
      { kind: "label", anchor: { x: 300, y: 100 }, text: "50.0 mm", color },
    ],
  },
];

function KneeCanvas(overrides: Partial<ImageCanvasProps>) {
  const [position, setPosition] = useState(KNEE);
  return (
    <ImageCanvas
      image={IMAGE}
      viewport={useViewport()}
      savedGroups={SAVED_GROUPS}
      activeShapes={[{ kind: "label", anchor: position, text: `Knee at ${position.x}`, color }]}
      handles={[{ key: "knee", position, color }]}
      selectedHandleKey="knee"
      onDragHandle={(_, nextPosition) => setPosition(nextPosition)}
      {...overrides}
    />
  );
}

async function renderCanvas(overrides: Partial<ImageCanvasProps> = {}, services?: Partial<AppServices>) {
  const storage = await renderInScreen(<KneeCanvas {...overrides} />, services);
  await layOutCanvas(IMAGE);
  return storage;
}

async function startKneeDrag() {
  await fireCanvasTouch("down", KNEE);
  await fireCanvasTouch("move", { ...KNEE, x: 750 });
  await screen.findByText("Knee at 750");
}

beforeEach(() => useStylusStore.setState(useStylusStore.getInitialState()));

describe("resolution", () => {
  test("the radiograph and the loupe are laid out at one device pixel per image pixel, for iOS", async () => {
    await renderCanvas();
    const size = { width: 1400 / PixelRatio.get(), height: 4096 / PixelRatio.get() };
    const styles = screen.UNSAFE_getAllByType(Image).map(({ props }) => StyleSheet.flatten(props.style));
    expect(styles).toMatchObject([size, size]);
  });

  test("the radiograph and the loupe turn downsampling off, for Android", async () => {
    await renderCanvas();
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.resizeMethod)).toEqual([
      "none",
      "none",
    ]);
  });

  test("each Svg has the viewport's size", async () => {
    await renderCanvas();
    fireEvent(screen.getByTestId("canvas-viewport"), "layout", {
      nativeEvent: { layout: { width: 390, height: 500 } },
    });
    const overlays = screen.UNSAFE_getAllByType(Svg).filter(({ props }) => props.width === "100%");
    expect(overlays.map(({ props }) => props.viewBox)).toEqual(["0 0 390 500", "0 0 390 500"]);
  });
});

describe("renders", () => {
  test("a pan in progress renders nothing", async () => {
    const onRender = jest.fn();
    await renderInScreen(
      <Profiler id="canvas" onRender={onRender}>
        <KneeCanvas />
      </Profiler>,
    );
    await layOutCanvas(IMAGE);
    await fireCanvasTouch("down", EMPTY_POSITION);
    onRender.mockClear();
    for (const x of [150, 200, 250]) await fireCanvasTouch("move", { ...EMPTY_POSITION, x });
    expect(onRender).not.toHaveBeenCalled();
  });

  test("a drag in progress does not render the saved shapes", async () => {
    await renderCanvas();
    const getSavedSvgProps = () => screen.UNSAFE_getAllByType(Svg)[0]!.props;
    const propsBeforeDrag = getSavedSvgProps();
    await startKneeDrag();
    expect(getSavedSvgProps()).toBe(propsBeforeDrag);
  });
});

test("placing a point plays a light haptic impact", async () => {
  const haptics = { playLightImpact: jest.fn() };
  await renderCanvas({ onPlacePoint: jest.fn() }, { haptics });
  await tapCanvas(EMPTY_POSITION);
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test("a tap 5 points from a handle places the next point", async () => {
  const onPlacePoint = jest.fn();
  await renderCanvas({ onPlacePoint });
  await tapCanvas({ x: 705, y: 2000 });
  expect(onPlacePoint).toHaveBeenCalledWith({ x: 705, y: 2000 });
});

test("a tap far outside the image places nothing", async () => {
  const onPlacePoint = jest.fn();
  await renderCanvas({ onPlacePoint });
  await tapCanvas({ x: 1500, y: 2000 });
  expect(onPlacePoint).not.toHaveBeenCalled();
});

test("a tap that closes the keyboard places nothing", async () => {
  const onPlacePoint = jest.fn();
  await renderCanvas({ onPlacePoint });
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
  await tapCanvas(EMPTY_POSITION);
  expect(onPlacePoint).not.toHaveBeenCalled();
});

test.each([
  [{ x: 150, y: 115 }, "length"],
  [EMPTY_POSITION, null],
])("a tap at %j selects %s", async (position, expectedId) => {
  const onSelectGroup = jest.fn();
  await renderCanvas({ onSelectGroup });
  await tapCanvas(position);
  expect(onSelectGroup).toHaveBeenCalledWith(expectedId);
});

test("a drag that the system cancels restores the point", async () => {
  await renderCanvas();
  await startKneeDrag();
  await fireCanvasTouch("cancel", KNEE);
  expect(screen.getByText("Knee at 700")).toBeOnTheScreen();
});

test("a nudge button moves the selected point by one image pixel", async () => {
  await renderCanvas();
  fireEvent.press(screen.getByLabelText("Fine-tune the selected point"));
  fireEvent.press(screen.getByLabelText("Move point right"));
  expect(screen.getByText("Knee at 701")).toBeOnTheScreen();
});

describe("screen-reader actions", () => {
  function performAction(label: string) {
    const radiograph = screen.getByLabelText("Radiograph");
    const { name } = radiograph.props.accessibilityActions.find((action) => action.label === label);
    fireEvent(radiograph, "accessibilityAction", { nativeEvent: { actionName: name } });
  }

  test("place a point at the center of the view", async () => {
    const onPlacePoint = jest.fn();
    await renderCanvas({ onPlacePoint });
    performAction("Place the point at the centre of the view");
    expect(onPlacePoint).toHaveBeenCalledWith({ x: 700, y: 2048 });
  });

  test("select the next point", async () => {
    const onSelectHandle = jest.fn();
    await renderCanvas({ selectedHandleKey: null, onSelectHandle });
    performAction("Select the next point");
    expect(onSelectHandle).toHaveBeenCalledWith("knee");
  });

  test("move the selected point by one image pixel", async () => {
    await renderCanvas();
    performAction("Move point left");
    expect(screen.getByText("Knee at 699")).toBeOnTheScreen();
  });
});

describe("stylus mode", () => {
  test("after a stylus has placed a point, a finger places none", async () => {
    const onPlacePoint = jest.fn();
    await renderCanvas({ onPlacePoint });
    await tapCanvas({ x: 10, y: 10 }, PointerType.STYLUS);
    await tapCanvas({ x: 20, y: 20 });
    await tapCanvas({ x: 30, y: 30 }, PointerType.STYLUS);
    expect(onPlacePoint.mock.calls).toEqual([[{ x: 10, y: 10 }], [{ x: 30, y: 30 }]]);
  });

  test("the stylusOnly preference turns it on before any stylus is seen", async () => {
    const { database } = await renderCanvas();
    await act(() => updatePreferences(database, { stylusOnly: true }));
    await waitFor(() => expect(screen.getByLabelText("Stylus mode")).toBeChecked());
  });

  test("the toggle lets a finger place points again", async () => {
    const onPlacePoint = jest.fn();
    await renderCanvas({ onPlacePoint });
    await tapCanvas({ x: 10, y: 10 }, PointerType.STYLUS);
    fireEvent.press(screen.getByLabelText("Stylus mode"));
    await tapCanvas({ x: 20, y: 20 });
    expect(onPlacePoint).toHaveBeenLastCalledWith({ x: 20, y: 20 });
  });
});

describe("a missing file", () => {
  test("a path that cannot be resolved says what to do", async () => {
    await renderInScreen(<KneeCanvas />, { resolveImageUri: () => Promise.reject(new Error("ENOENT")) });
    expect(await screen.findByText(/Restore the case from a backup/)).toBeOnTheScreen();
  });

  test("an image that fails to load can be tried again", async () => {
    await renderCanvas();
    act(() => screen.getByTestId("canvas-image").props.onError());
    fireEvent.press(screen.getByText("Try again"));
    expect(await screen.findByTestId("canvas-image")).toBeOnTheScreen();
  });
});
