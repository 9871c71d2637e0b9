import { cancelDialogRequest, useModalStore, type DialogChoice } from "./modal-store";

interface Question {
  title: string;
  message: string;
  cancelLabel?: string;
}

/** Shows a dialog, and resolves with the chosen value once it has closed, or with null when cancelled. */
export function requestChoice<Value extends string>(
  question: Question & { choices: readonly DialogChoice<Value>[] },
): Promise<Value | null> {
  cancelDialogRequest();
  return new Promise((resolve) => {
    const resolveChoice = (value: string | null): void => resolve(value as Value | null);
    useModalStore.setState({ dialogRequest: { ...question, resolveChoice } });
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...question
}: Question & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const choice = {
    value: "confirm",
    label: confirmLabel,
    variant: isDestructive ? "danger" : "primary",
  } as const;
  return (await requestChoice({ ...question, choices: [choice] })) !== null;
}
