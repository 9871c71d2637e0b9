import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { NativeDateField } from "../native-date-field";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

/** Opens the picker of the Findings editor, and returns the props that the library received. */
async function openPicker() {
  await renderApp({ cases: [buildCase({ label: "Knee" })] }, { DateField: NativeDateField });
  await pressButton(/^Knee/);
  await pressButton("Add findings");
  await pressButton("Procedure date");
  return Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType("DateTimePicker").props;
}

test("opens the picker at local noon", async () => {
  expect((await openPicker()).value.getHours()).toBe(12);
});

// Jest runs 9 hours ahead of UTC, where the first of these instants is still 13 December.
test.each([0, 23])("keeps the local day of a date picked at hour %d", async (hour) => {
  const { onValueChange } = await openPicker();

  act(() => onValueChange({}, new Date(2026, 11, 14, hour, 30)));
  if (Platform.OS === "ios") await pressButton("Done");

  expect(await screen.findByText("14 Dec 2026")).toBeOnTheScreen();
});
