import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, DeviceEventEmitter, Platform, Text } from "react-native";
import { renderInScreen } from "../../../dev/testing/render-in-screen";
import { useAndroidBack } from "../use-android-back";

function Panel() {
  const [isExpanded, setIsExpanded] = useState(true);
  useAndroidBack(isExpanded, () => setIsExpanded(false));
  return <Text>{isExpanded ? "expanded" : "collapsed"}</Text>;
}

function pressBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

afterEach(() => jest.restoreAllMocks());

if (Platform.OS === "android") {
  test("back ends the active mode and keeps the screen", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    await renderInScreen(<Panel />);

    pressBack();

    expect(screen.getByText("collapsed")).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test("back has its default action once the mode has ended", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    await renderInScreen(<Panel />);

    pressBack();
    pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
} else {
  test("only the navigator subscribes outside Android", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");

    await renderInScreen(<Panel />);

    expect(addEventListener).toHaveBeenCalledTimes(1);
  });
}
