import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/tokens";
import { AppText } from "../app-text";
import { Button } from "../button";
import { ModalFrame } from "./modal-frame";
import { useModalStore, type DialogRequest } from "./modal-store";

function ChoiceDialog({ request }: { request: DialogRequest }): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<{ value: string | null } | null>(null);
  const cancelDialog = (): void => setAnswer({ value: null });

  function resolveRequest(): void {
    useModalStore.setState({ dialogRequest: null });
    request.resolveChoice(answer?.value ?? null);
    setAnswer(null);
  }

  return (
    <ModalFrame
      label={request.title}
      isOpen={answer === null}
      placement="center"
      maxWidth={sizes.dialogMaxWidth}
      onRequestClose={cancelDialog}
      onClosed={resolveRequest}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} variant="heading">
          {request.title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {request.message}
        </AppText>
        {request.choices.map(({ value, label, variant }) => (
          <Button key={value} label={label} variant={variant} onPress={() => setAnswer({ value })} />
        ))}
        <Button
          variant="secondary"
          label={request.cancelLabel ?? t("actions.cancel")}
          onPress={cancelDialog}
        />
      </ScrollView>
    </ModalFrame>
  );
}

/**
 * Shows the dialog of `requestChoice`. iOS presents a modal only from the topmost one, so the focused
 * screen (no `sheetId`) and every sheet have an outlet, and the topmost outlet shows the dialog.
 */
export function DialogOutlet({ sheetId }: { sheetId?: string }): ReactElement | null {
  const request = useModalStore((state) => (state.sheetIds.at(-1) === sheetId ? state.dialogRequest : null));
  return request && <ChoiceDialog request={request} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  message: { marginBottom: spacing.md },
});
