import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { setI18n } from "react-i18next";
import { createI18n } from "../../../core/i18n/create-i18n";
import { DialogOutlet } from "../dialog-outlet";
import { MenuSheet } from "../menu-sheet";
import { requestConfirmation } from "../request-choice";

beforeAll(async () => setI18n(await createI18n("en")));

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation with %s", async (name, expected) => {
  render(<DialogOutlet />);
  let confirmation;
  act(() => {
    confirmation = requestConfirmation({ title: "Title", message: "Message", confirmLabel: "Delete" });
  });

  await userEvent.press(screen.getByRole("button", { name }));

  expect(await confirmation).toBe(expected);
});

test("runs a pressed menu item once", async () => {
  const onPress = jest.fn();
  function OpenMenu() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <MenuSheet
        title="Menu"
        items={[{ title: "Item", onPress }]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    );
  }
  render(<OpenMenu />);

  await userEvent.press(screen.getByRole("button", { name: "Item" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
