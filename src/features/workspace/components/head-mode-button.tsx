import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import type { Measurement } from "../../measurement/domain/measurement";
import { useDraftEditor } from "../hooks/use-draft-editor";

/** Switches between marking a femoral head by its center and by three points on its rim. */
export function HeadModeButton({ draft }: { draft: Measurement }): ReactElement {
  const { t } = useTranslation("workspace");
  const { changeDrafts } = useDraftEditor();
  const { usesHeadCircle } = draft.options;
  return (
    <Button
      variant="secondary"
      label={t(usesHeadCircle ? "draft.useCenter" : "draft.useCircle")}
      onPress={() => changeDrafts({ draftId: draft.id, options: { usesHeadCircle: !usesHeadCircle } })}
    />
  );
}
