import { render, screen } from "@testing-library/react-native";
import { Suspense, useLayoutEffect } from "react";
import { Text } from "react-native";
import { createI18n } from "../../core/i18n/create-i18n";
import { createLazyScreen } from "../lazy-screen";

test("shows the screen without mounting the Suspense fallback", async () => {
  await createI18n("en");
  const LazyScreen = createLazyScreen(async () => ({ default: () => <Text>Loaded</Text> }));
  const recordMount = jest.fn();
  function Fallback() {
    useLayoutEffect(() => recordMount(), []);
    return null;
  }

  render(
    <Suspense fallback={<Fallback />}>
      <LazyScreen />
    </Suspense>,
  );

  await screen.findByText("Loaded");
  expect(recordMount).not.toHaveBeenCalled();
});
