import { act, screen, waitFor } from "@testing-library/react-native";
import { Image, StyleSheet, View } from "react-native";
import { renderInScreen } from "../../../../../dev/testing/render-in-screen";
import { listRectCorners } from "../../domain/rect-queries";
import type { Scene } from "../../domain/scene";
import { ImageScene } from "../image-scene";

const SCENE: Scene = {
  image: { filePath: "images/limb.jpg", widthPx: 1400, heightPx: 4096 },
  layers: [
    {
      kind: "segment",
      polygon: listRectCorners({ x: 0, y: 2200, width: 1400, height: 1896 }),
      rotations: [{ center: { x: 500, y: 2200 }, angleDeg: 10 }],
    },
  ],
  masks: [{ x: 100.5, y: 3000.5, width: 200, height: 50 }],
};

async function renderScene(onReady?: () => void) {
  await renderInScreen(<ImageScene {...SCENE} width={700} height={2048} onReady={onReady} />);
  return waitFor(() => screen.UNSAFE_getAllByType(Image));
}

test("onReady waits for the image and for its rotated copy", async () => {
  const onReady = jest.fn();
  const [image, copy] = await renderScene(onReady);
  act(() => image!.props.onLoad());
  expect(onReady).not.toHaveBeenCalled();
  act(() => copy!.props.onLoad());
  expect(onReady).toHaveBeenCalledTimes(1);
});

test("a mask covers whole pixels of the image and of its rotated copy", async () => {
  await renderScene();
  const maskRects = screen.UNSAFE_getAllByProps({ color: "#000000" }).map(({ props }) => props.rect);
  expect(maskRects).toEqual(Array(2).fill({ x: 100, y: 3000, width: 201, height: 51 }));
});

describe("for an iOS capture", () => {
  test("no transform scales the z axis", async () => {
    await renderScene();
    const steps = screen
      .UNSAFE_getAllByType(View)
      .flatMap(({ props }) => StyleSheet.flatten(props.style)?.transform ?? []);
    expect(new Set(steps.flatMap(Object.keys))).toEqual(
      new Set(["translateX", "translateY", "scaleX", "scaleY", "rotate"]),
    );
  });

  test("a label clips, so that its background is drawn behind its text", async () => {
    const label = { kind: "label", anchor: { x: 700, y: 2000 }, text: "87.0°", color: "#FFFFFF" } as const;
    await renderInScreen(<ImageScene {...SCENE} shapes={[label]} width={700} height={2048} />);
    expect(await screen.findByTestId("canvas-label")).toHaveStyle({ overflow: "hidden" });
  });
});
