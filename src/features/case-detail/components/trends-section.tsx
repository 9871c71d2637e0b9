import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import { useAppNavigation } from "../../../navigation/routes";
import { TrendCard } from "../../comparison/components/trend-card";
import { groupItems } from "../../comparison/domain/group-items";
import { buildCaseTrends } from "../../comparison/domain/trends";
import { useComparisonContext } from "../../comparison/hooks/use-comparison-context";
import type { CaseContents } from "../../report/domain/case-contents";

const INITIAL_CARD_COUNT = 4;

export function TrendsSection({ contents }: { contents: CaseContents }): ReactElement | null {
  const { t } = useTranslation("comparison");
  const navigation = useAppNavigation();
  const { trends, undatedImages } = buildCaseTrends(contents, useComparisonContext(contents.caseRecord.age));
  const [undatedImage] = undatedImages;
  if (trends.length === 0 && !undatedImage) return null;
  return (
    <Section title={t("trends.title")}>
      <PagedItems items={groupItems(trends, ({ groupId }) => groupId)} initialCount={INITIAL_CARD_COUNT}>
        {(groups) => groups.map((group) => <TrendCard key={group[0].groupId} trends={group} />)}
      </PagedItems>
      {undatedImage && (
        <Banner tone="primary" message={t("trends.undated", { count: undatedImages.length })}>
          <Button
            variant="link"
            label={t("trends.addDate")}
            onPress={() => navigation.navigate("ImageDetails", { imageId: undatedImage.id })}
          />
        </Banner>
      )}
    </Section>
  );
}
