import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { ListRow } from "../../../components/list-row";
import { RowGroup } from "../../../components/row-group";
import { Section } from "../../../components/section";
import { expandRect, getBoundingRect } from "../../../core/geometry/rect";
import { useAppNavigation } from "../../../navigation/routes";
import { overlayColors } from "../../../theme/tokens";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { ImageCanvas } from "../../canvas/components/image-canvas";
import { useViewport } from "../../canvas/hooks/use-viewport";
import { scoreAttempt, type LandmarkOffset } from "../../comparison/domain/score-attempt";
import { formatValue, type FormattedValue } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { getLandmarkName, getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { getAttemptNumber, listAttempts } from "../domain/image-records";
import { buildPracticeShapes } from "../domain/practice-shapes";
import { useMeasurementCommands } from "../hooks/use-measurement-commands";
import { useImageRecords, useStoredValueContext } from "../hooks/use-workspace";
import { AttemptList } from "./attempt-list";
import { ComparisonTable } from "./comparison-table";
import { PracticeLegend } from "./practice-legend";
import { ScaleNote } from "./scale-note";

interface PracticeResultProps {
  attempt: Measurement;
  reference: Measurement;
  /** Without `attemptId`, starts a new attempt. */
  onOpenAttempt: (attemptId?: string) => void;
}

const LEADING_VALUE_COUNT = 4;
/** The margin shown around a landmark, as a fraction of the image's longer edge. */
const FOCUS_MARGIN = 0.05;

/** Both sets of landmarks, the difference for each value, and the distance for each landmark. */
export function PracticeResult({ attempt, reference, onOpenAttempt }: PracticeResultProps): ReactElement {
  const { t, i18n } = useTranslation(["workspace", "common"]);
  const navigation = useAppNavigation();
  const viewport = useViewport();
  const { image, measurements } = useImageRecords();
  const context = useStoredValueContext();
  const { deleteMeasurements } = useMeasurementCommands();
  const { values, offsets } = scoreAttempt(attempt, reference);
  const [largestOffset] = offsets;

  const getName = ({ key }: LandmarkOffset): string => getLandmarkName(reference.tool, key, i18n);
  const formatDistance = ({ distancePx }: LandmarkOffset): FormattedValue =>
    formatValue("lineLength", distancePx / (image.pxPerMm ?? 1), context);

  function focusOffset({ position, referencePosition }: LandmarkOffset): void {
    const margin = FOCUS_MARGIN * Math.max(image.widthPx, image.heightPx);
    viewport.focusRegion(expandRect(getBoundingRect([position, referencePosition]), margin));
  }

  const shapes = [
    ...buildPracticeShapes(reference, "reference", image, context),
    ...buildPracticeShapes(attempt, "own", image, context),
  ];
  if (largestOffset) {
    shapes.push({
      kind: "label",
      anchor: largestOffset.position,
      text: formatDistance(largestOffset).text,
      color: overlayColors.warning,
    });
  }

  const panel = (
    <>
      {largestOffset && (
        <ListRow
          icon={Crosshair}
          title={t("practice.furthest", { landmark: getName(largestOffset) })}
          description={t("practice.distance", { distance: formatDistance(largestOffset).quantity })}
          onPress={() => focusOffset(largestOffset)}
        />
      )}
      <ComparisonTable comparisons={values.slice(0, LEADING_VALUE_COUNT)} />
    </>
  );

  const details = (
    <>
      {values.length > LEADING_VALUE_COUNT && (
        <ComparisonTable comparisons={values.slice(LEADING_VALUE_COUNT)} />
      )}
      <Section title={t("practice.landmarks")}>
        <RowGroup>
          {offsets.map((offset) => (
            <ListRow
              key={offset.key}
              title={getName(offset).replace(/^./, (letter) => letter.toUpperCase())}
              trailing={<AppText>{formatDistance(offset).quantity}</AppText>}
              onPress={() => focusOffset(offset)}
            />
          ))}
        </RowGroup>
        <ScaleNote />
      </Section>
      <AttemptList
        attempts={listAttempts(measurements, reference.id)}
        onOpen={({ id }) => onOpenAttempt(id)}
        onDelete={(deletedAttempt) => deleteMeasurements([deletedAttempt])}
      />
    </>
  );

  return (
    <CanvasScreen
      title={t("practice.attempt", { number: getAttemptNumber(measurements, attempt) })}
      subtitle={getMeasurementTitle(reference, i18n)}
      panel={panel}
      details={details}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("common:actions.done")} onPress={navigation.goBack} />
          <Button label={t("practice.again")} onPress={onOpenAttempt} />
        </ButtonRow>
      }
    >
      <ImageCanvas image={image} viewport={viewport} activeShapes={shapes} topLeft={<PracticeLegend />} />
    </CanvasScreen>
  );
}
