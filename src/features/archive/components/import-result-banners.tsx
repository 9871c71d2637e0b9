import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import type { ImportResult } from "../hooks/use-archive-import";

export function ImportResultBanners({
  result: { outcomes, failure },
}: {
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation("archive");
  const importedCount = outcomes.filter(({ status }) => status === "imported").length;
  const presentCount = outcomes.filter(({ status }) => status === "alreadyPresent").length;
  const imageCount = outcomes.reduce(
    (sum, outcome) => sum + (outcome.status === "imagesRestored" ? outcome.imageCount : 0),
    0,
  );
  const reasons = outcomes.flatMap((outcome) => (outcome.status === "refused" ? [outcome.reason] : []));

  return (
    <>
      {failure !== null && <Banner tone="danger" message={t(`refusals.${failure}`)} />}
      {[...new Set(reasons)].map((reason) => {
        const count = reasons.filter((otherReason) => otherReason === reason).length;
        return (
          <Banner
            key={reason}
            tone="danger"
            message={t("import.refused", { count, reason: t(`refusals.${reason}`) })}
          />
        );
      })}
      {importedCount > 0 && <Banner tone="success" message={t("import.added", { count: importedCount })} />}
      {imageCount > 0 && (
        <Banner tone="success" message={t("import.imagesRestored", { count: imageCount })} />
      )}
      {presentCount > 0 && (
        <Banner tone="primary" message={t("import.alreadyPresent", { count: presentCount })} />
      )}
    </>
  );
}
