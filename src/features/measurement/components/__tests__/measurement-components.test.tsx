import { screen, within } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { renderInScreen } from "../../../../../dev/testing/render-in-screen";
import { pressButtons } from "../../../../../dev/testing/screen-actions";
import { DraftOptions } from "../draft-options";
import { MeasurementCard } from "../measurement-card";

const image = buildImage(buildCase());
const limb = buildMeasurement(image);
let context;

beforeAll(async () => {
  context = { ...(await createTestValueContext()), isCalibrated: false };
});

test("a card reads out a value with its direction, status and range", async () => {
  await renderInScreen(<MeasurementCard measurement={limb} context={context} />);

  expect(
    await screen.findByLabelText("Hip–knee–ankle angle, 9.2° varus, below −3, normal −3 to 3°"),
  ).toBeOnTheScreen();
});

test("a card offers calibration once it shows a length in pixels", async () => {
  const handleCalibrate = jest.fn();
  await renderInScreen(
    <MeasurementCard measurement={limb} context={context} onCalibrate={handleCalibrate} />,
  );

  await pressButtons("Show all values", "Calibrate to get millimetres");

  expect(handleCalibrate).toHaveBeenCalledTimes(1);
});

test("the lower end vertebra is chosen among the levels below the upper one", async () => {
  const draft = buildMeasurement(image, { tool: "cobbAngle", options: { upperLevel: "L3" } });
  await renderInScreen(<DraftOptions draft={draft} onChange={jest.fn()} />);

  const lowerLevels = within(await screen.findByLabelText("Lower end vertebra"));

  expect(lowerLevels.getByText("L4")).toBeOnTheScreen();
  expect(lowerLevels.queryByText("L3")).toBeNull();
});
