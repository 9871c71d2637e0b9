import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import type { BackupResult } from "../hooks/use-backup";

export function BackupResultBanners({ result }: { result: BackupResult }): ReactElement {
  const { t } = useTranslation("archive");
  if (typeof result === "string") return <Banner tone="danger" message={t(`backup.${result}`)} />;

  const { caseCount, fileCount, unreadableCaseCount, missingImageCount } = result;
  return (
    <>
      <Banner tone="success" message={t("backup.saved", { count: caseCount })} />
      {fileCount > 1 && <Banner tone="primary" message={t("backup.severalFiles", { fileCount })} />}
      {unreadableCaseCount > 0 && (
        <Banner tone="warning" message={t("backup.unreadableCases", { count: unreadableCaseCount })} />
      )}
      {missingImageCount > 0 && (
        <Banner tone="warning" message={t("backup.missingImages", { count: missingImageCount })} />
      )}
    </>
  );
}
