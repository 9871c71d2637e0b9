import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import type { CaseContents } from "../../report/domain/case-contents";
import { listMeasurementRecords } from "../domain/case-records";
import { EmptySection } from "./empty-section";
import { MeasurementEntry } from "./measurement-entry";

/** Enough for the measurements of one guided pass. */
const INITIAL_MEASUREMENT_COUNT = 6;

export function MeasurementsSection({ contents }: { contents: CaseContents }): ReactElement {
  const { t } = useTranslation("caseDetail");
  return (
    <Section title={t("measurements.title")}>
      {contents.measurements.length === 0 && (
        <EmptySection
          icon={Ruler}
          message={t(contents.images.length === 0 ? "measurements.needsImage" : "measurements.empty")}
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
