import Columns from "lucide-react-native/icons/columns-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { QueryStateScreen } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import type { ScreenProps } from "../../../navigation/routes";
import { getCase } from "../../cases/data/case-repository";
import { listCaseFollowUps } from "../../follow-ups/data/follow-up-repository";
import { listCaseImages } from "../../images/data/image-repository";
import { listCaseMeasurements } from "../../measurement/data/measurement-repository";
import { ComparisonViewer } from "../components/comparison-viewer";
import { findDefaultPair } from "../domain/compare-images";
import { listImageTimeline } from "../domain/comparison-source";
import { useComparisonContext } from "../hooks/use-comparison-context";

export default function ImageComparisonScreen({
  route,
  navigation,
}: ScreenProps<"ImageComparison">): ReactElement {
  const { caseId } = route.params;
  const { t } = useTranslation("comparison");
  const query = useDatabaseQuery(["imageComparison", caseId], async (database) => ({
    age: (await getCase(database, caseId)).age,
    timeline: listImageTimeline({
      images: await listCaseImages(database, caseId),
      followUps: await listCaseFollowUps(database, caseId),
    }),
    measurements: await listCaseMeasurements(database, caseId),
  }));
  const context = useComparisonContext(query.data?.age ?? null);

  if (query.data === undefined) return <QueryStateScreen query={query} title={t("images.title")} />;
  const { timeline, measurements } = query.data;
  const defaultPair = findDefaultPair(timeline, measurements, context);
  if (defaultPair !== null) {
    return (
      <ComparisonViewer
        timeline={timeline}
        measurements={measurements}
        defaultPair={defaultPair}
        context={context}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("images.title")} />}>
      <MessageState icon={Columns} title={t("images.tooFew.title")} message={t("images.tooFew.message")}>
        <Button
          label={t("images.tooFew.add")}
          onPress={() => navigation.navigate("ImageImport", { caseId })}
        />
      </MessageState>
    </Screen>
  );
}
