import History from "lucide-react-native/icons/history";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement, type ReactNode } from "react";
import { Form, type FormRenderProps } from "react-final-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import type { DraftScope } from "../../core/drafts/draft-repository";
import type { FormErrors } from "../../core/forms/form-values";
import { useCommand } from "../../hooks/use-command";
import { useDraftAutosave } from "../../hooks/use-draft-autosave";
import { useExitGuard } from "../../hooks/use-exit-guard";
import { useAppNavigation } from "../../navigation/routes";
import { spacing } from "../../theme/tokens";
import { Banner } from "../banner";
import { Button } from "../button";
import { IconButton } from "../icon-button";
import { requestConfirmation } from "../modals/request-choice";
import { Screen } from "../screen";
import { ScreenHeader } from "../screen-header";
import { ScrollBody } from "../scroll-body";
import { FieldAnchorContext } from "./field-anchor";
import { useFormScroll } from "./use-form-scroll";

interface RecordFormProps<Values, Result> {
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** The stored values, or the defaults of a new record. Read on mount only. */
  savedValues: Values;
  /** The unsaved values of an earlier run. Read on mount only. */
  draftValues: Values | null;
  draftScope: DraftScope;
  /** Returns a message for each invalid field. */
  validateValues: (values: Values) => FormErrors<Values>;
  /** Its transaction also deletes the draft, as does that of `deleteRecord`. */
  saveValues: (values: Values) => Promise<Result>;
  /** Leaves the screen; by default it goes back. */
  onSaved?: (result: Result) => void;
  /** Adds a delete button. `deleteRecord` runs after the user confirms. */
  deletion?: { title: string; message: string; confirmLabel: string; deleteRecord: () => Promise<void> };
  children: ReactNode;
}

/** The screen of an editor: inline errors, a draft that survives a restart, an exit guard and one save. */
export function RecordForm<Values extends object, Result>(
  props: RecordFormProps<Values, Result>,
): ReactElement {
  // Every commit reloads the caller's query, which must not reset what the user has typed.
  const [{ savedValues, draftValues }] = useState(props);
  return (
    <Form<Values>
      initialValues={draftValues ?? savedValues}
      validate={props.validateValues}
      onSubmit={Keyboard.dismiss}
      subscription={{ values: true }}
    >
      {({ form }) => (
        <FormScreen {...props} savedValues={savedValues} draftValues={draftValues} form={form} />
      )}
    </Form>
  );
}

function hasChangedField<Values extends object>(values: Values, savedValues: Values): boolean {
  const names = Object.keys(savedValues) as (keyof Values)[];
  return names.some((name) => JSON.stringify(values[name]) !== JSON.stringify(savedValues[name]));
}

function FormScreen<Values extends object, Result>({
  form,
  title,
  subtitle,
  saveLabel,
  savedValues,
  draftValues,
  draftScope,
  saveValues,
  onSaved,
  deletion,
  children,
}: RecordFormProps<Values, Result> & Pick<FormRenderProps<Values>, "form">): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scrollRef, contentRef, scrollToView } = useFormScroll();
  const [anchors] = useState(() => new Map<string, View | null>());
  const [isDraftRestored, setIsDraftRestored] = useState(
    draftValues !== null && hasChangedField(draftValues, savedValues),
  );
  // The screen still takes taps while it slides out.
  const [isClosing, setIsClosing] = useState(false);

  const { values } = form.getState();
  const hasUnsavedWork = hasChangedField(values, savedValues);
  const { discardDraft, commitDraft } = useDraftAutosave(draftScope, hasUnsavedWork ? values : null);
  const { allowExit } = useExitGuard(hasUnsavedWork, discardDraft);

  function prepareExit(): void {
    setIsClosing(true);
    allowExit();
  }

  function revealFirstError(): void {
    const { errors = {} } = form.getState();
    const name = [...anchors.keys()].find((fieldName) => errors[fieldName] !== undefined);
    if (name === undefined) return;
    scrollToView(anchors.get(name));
    AccessibilityInfo.announceForAccessibility(errors[name]);
  }

  const saveCommand = useCommand(async () => {
    await form.submit();
    const state = form.getState();
    if (state.invalid) return revealFirstError();
    const result = await commitDraft(() => saveValues(state.values));
    prepareExit();
    if (onSaved) onSaved(result);
    else navigation.goBack();
  });

  const deleteCommand = useCommand(async () => {
    if (deletion === undefined) return;
    const { deleteRecord, ...question } = deletion;
    if (!(await requestConfirmation({ ...question, isDestructive: true }))) return;
    await commitDraft(deleteRecord);
    prepareExit();
    navigation.goBack();
  });

  function resetToSavedValues(): void {
    form.restart(savedValues);
    setIsDraftRestored(false);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle}>
          {deletion && (
            <IconButton
              icon={Trash}
              color="danger"
              label={deletion.confirmLabel}
              onPress={deleteCommand.runCommand}
            />
          )}
        </ScreenHeader>
      }
      mainAction={
        <Button
          label={saveLabel}
          isBusy={saveCommand.isRunning || isClosing}
          onPress={saveCommand.runCommand}
        />
      }
    >
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {isDraftRestored && (
            <Banner tone="primary" icon={History} message={t("form.draftRestored")}>
              <Button variant="link" label={t("form.discardDraft")} onPress={resetToSavedValues} />
            </Banner>
          )}
          <FieldAnchorContext value={anchors}>{children}</FieldAnchorContext>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
