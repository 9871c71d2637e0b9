import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { createHistory, getCommittedState } from "../../canvas/domain/history";
import type { EditedImage } from "../domain/edited-image";
import type { RedactionState } from "../domain/redaction";
import { RedactionEditor } from "./redaction-editor";

interface RedactionStepProps {
  image: EditedImage;
  onDone: (image: EditedImage) => void;
}

/** Hides areas of an image that is not stored yet. Going back keeps them, and the review can undo them. */
export function RedactionStep({ image, onDone }: RedactionStepProps): ReactElement {
  const { t } = useTranslation();
  const [history, setHistory] = useState(() =>
    createHistory<RedactionState>({ redactions: image.redactions, selection: null }),
  );
  const finishStep = (): void => onDone({ ...image, redactions: getCommittedState(history).redactions });
  usePreventRemove(true, finishStep);
  return (
    <RedactionEditor
      image={image.file}
      history={history}
      setHistory={setHistory}
      mainAction={<Button label={t("actions.done")} onPress={finishStep} />}
    />
  );
}
