import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import { useAppNavigation } from "../../../navigation/routes";
import type { CaseContents } from "../../report/domain/case-contents";
import { listMeasurementRecords, sortByImport } from "../domain/case-records";
import { EmptySection } from "./empty-section";
import { MeasurementEntry } from "./measurement-entry";

/** Enough for the measurements of one guided pass. */
const INITIAL_MEASUREMENT_COUNT = 6;

export function MeasurementsSection({ contents }: { contents: CaseContents }): ReactElement {
  const { t } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  const [newestImage] = sortByImport(contents.images);

  function startMeasurement(): void {
    if (newestImage) navigation.navigate("Workspace", { imageId: newestImage.id });
    else navigation.navigate("ImageImport", { caseId: contents.caseRecord.id });
  }

  return (
    <Section title={t("measurements.title")}>
      {contents.measurements.length === 0 && (
        <EmptySection
          icon={Ruler}
          message={t(newestImage ? "measurements.empty" : "measurements.needsImage")}
          onPress={startMeasurement}
        />
      )}
      <PagedItems items={listMeasurementRecords(contents)} initialCount={INITIAL_MEASUREMENT_COUNT}>
        {(visibleRecords) =>
          visibleRecords.map((records) => (
            <MeasurementEntry key={records.measurement.id} records={records} contents={contents} />
          ))
        }
      </PagedItems>
    </Section>
  );
}
