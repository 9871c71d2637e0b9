import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import type { DraftIssue } from "../domain/draft-issues";
import type { DraftChange } from "../domain/placement";

interface IssueBannerProps {
  issue: DraftIssue;
  onChange: (change: DraftChange) => void;
}

/** Says what prevents saving, and offers each fix as a button. */
export function IssueBanner({ issue, onChange }: IssueBannerProps): ReactElement {
  const { t } = useTranslation("measurement");
  return (
    <Banner tone={issue.fixes.length === 0 ? "danger" : "warning"} message={t(`issues.${issue.key}`)}>
      {issue.fixes.map(({ key, change }) => (
        <Button key={key} variant="link" label={t(`fixes.${key}`)} onPress={() => onChange(change)} />
      ))}
    </Banner>
  );
}
