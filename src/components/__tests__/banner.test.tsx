import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Banner } from "../banner";

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test("a failure is announced to screen readers", () => {
  render(<Banner tone="danger" message="Storage is full" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Storage is full");
});

test("a hint is not announced", () => {
  render(<Banner tone="primary" message="Drag a point to move it" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
