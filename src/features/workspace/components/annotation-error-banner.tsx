import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { StorageFullError } from "../../../core/errors";
import { useWorkspaceActions, useWorkspaceState } from "../hooks/use-workspace";

/** Shown from a failed write of the annotations until the next one succeeds. */
export function AnnotationErrorBanner(): ReactElement | null {
  const { t } = useTranslation(["workspace", "common"]);
  const error = useWorkspaceState((state) => state.annotationError);
  const { persistAnnotations } = useWorkspaceActions();
  if (error === null) return null;
  return (
    <Banner
      tone="danger"
      message={t(
        error instanceof StorageFullError ? "annotationErrors.storageFull" : "annotationErrors.other",
      )}
    >
      <Button variant="link" label={t("common:actions.retry")} onPress={persistAnnotations} />
    </Banner>
  );
}
