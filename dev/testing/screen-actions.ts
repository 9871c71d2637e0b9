import { fireEvent, screen, userEvent } from "@testing-library/react-native";

type Name = string | RegExp;

/** Takes the last match, which is the one in the topmost dialog when a name occurs twice. */
export async function pressControl(
  role: "button" | "radio" | "checkbox" | "switch",
  name: Name,
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1)!);
}

/** Presses the buttons in order, waiting for each to appear. */
export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl("button", name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
