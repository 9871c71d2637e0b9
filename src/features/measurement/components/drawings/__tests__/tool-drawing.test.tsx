import { render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import Svg, { G } from "react-native-svg";
import { ToolDrawing } from "../tool-drawing";

function renderDrawing(props: Omit<ComponentProps<typeof ToolDrawing>, "size">) {
  render(<ToolDrawing {...props} size={80} />);
  return {
    frameSize: Number(screen.UNSAFE_getByType(Svg).props.viewBox.split(" ")[2]),
    isMirrored: screen.UNSAFE_getAllByType(G).some((group) => group.props.transform?.includes("scale(-1 1)")),
  };
}

test("zooms in on the active landmark", () => {
  const overview = renderDrawing({ tool: "coronalLimb" });
  const prompt = renderDrawing({ tool: "coronalLimb", activeLandmark: "plateauMedial" });
  expect(prompt.frameSize).toBeLessThan(overview.frameSize / 3);
});

test("mirrors a frontal view for the left side only", () => {
  expect(renderDrawing({ tool: "mpta", side: "L" }).isMirrored).toBe(true);
  expect(renderDrawing({ tool: "mpta", side: "R" }).isMirrored).toBe(false);
});

test("mirrors a lateral view by its anterior direction, not by its side", () => {
  expect(renderDrawing({ tool: "sagittalKneeAngle", anteriorDirection: "left" }).isMirrored).toBe(true);
  expect(renderDrawing({ tool: "sagittalKneeAngle", side: "L" }).isMirrored).toBe(false);
});
