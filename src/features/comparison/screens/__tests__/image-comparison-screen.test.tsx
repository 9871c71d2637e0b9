import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import {
  buildCalibratedImage,
  buildHka,
  caseRecord,
  postopImage,
  preopImage,
} from "../../domain/__tests__/fixtures";

beforeEach(async () => {
  await renderApp({
    cases: [caseRecord],
    images: [preopImage, postopImage, buildCalibratedImage("followup", "2026-12-01")],
    measurements: [buildHka(preopImage, -8), buildHka(postopImage, 2)],
  });
  await pressButtons(/^Right knee HTO/, "Compare images");
});

test("opens on the change between the measured images", async () => {
  await pressButtons("Show details");

  expect(
    screen.getByLabelText("HKA: Pre-op 8.0° varus (below −3), Post-op 2.0° valgus, Change +10.0°"),
  ).toBeOnTheScreen();
});

test("selecting an unmeasured image explains why nothing is compared", async () => {
  await pressButtons(/^Post-op.*Change image$/);
  await pressControl("radio", /Follow-up/);

  expect(await screen.findByText(/^No values to compare/)).toBeOnTheScreen();
});
