import FileX from "lucide-react-native/icons/file-x";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { MAX_DICOM_MEGAPIXELS, MAX_FILE_MEGABYTES, MAX_PHOTOGRAPH_MEGAPIXELS } from "../domain/import-error";
import type { Refusal } from "../store/import-session";

const LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  photographMegapixels: MAX_PHOTOGRAPH_MEGAPIXELS,
  dicomMegapixels: MAX_DICOM_MEGAPIXELS,
};

/** Returns one paragraph per file. */
function useRefusalText(refusals: readonly Refusal[]): { title: string; message: string } {
  const { t } = useTranslation("images");
  const message = refusals
    .map(({ fileName, reason, detail }) => {
      const cause = t(`refusal.reasons.${reason}`, { ...LIMITS, detail });
      return fileName === null ? cause : t("refusal.namedCause", { fileName, cause });
    })
    .join("\n\n");
  return { title: t("refusal.title", { count: refusals.length }), message };
}

/** Fills the frame when no file could be loaded. */
export function RefusalState({ refusals }: { refusals: readonly Refusal[] }): ReactElement {
  const { title, message } = useRefusalText(refusals);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <MessageState icon={FileX} tone="danger" title={title} message={message} />;
}

/** Accompanies the review of the files that could be loaded. */
export function RefusalBanner({
  refusals,
  onDismiss,
}: {
  refusals: readonly Refusal[];
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useRefusalText(refusals);
  return (
    <Banner tone="danger" message={`${title}\n${message}`}>
      <Button variant="link" label={t("actions.close")} onPress={onDismiss} />
    </Banner>
  );
}
