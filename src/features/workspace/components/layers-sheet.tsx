import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text";
import { Badge } from "../../../components/badge";
import { Banner } from "../../../components/banner";
import { IconButton } from "../../../components/icon-button";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { PagedItems } from "../../../components/paged-items";
import { RowGroup } from "../../../components/row-group";
import { Section } from "../../../components/section";
import { joinDetails } from "../../../core/i18n/join-details";
import { useAppNavigation } from "../../../navigation/routes";
import type { Annotation } from "../../annotation/domain/annotation";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { listResults } from "../../measurement/domain/newest-value";
import { describeLeadingValue } from "../domain/workspace-text";
import { useMeasurementCommands } from "../hooks/use-measurement-commands";
import {
  useDrafts,
  useImageRecords,
  useStoredValueContext,
  useWorkspaceActions,
  useWorkspaceState,
} from "../hooks/use-workspace";
import { AttemptList } from "./attempt-list";
import { LayerRow } from "./layer-row";

interface LayersSheetProps {
  /** Receives the id of a measurement or of an annotation. */
  onSelect: (id: string) => void;
  onOpenMenu: (measurementId: string) => void;
  onClosed: () => void;
}

const INITIAL_ROW_COUNT = 20;

function renderSection<Item>(
  title: string,
  items: readonly Item[],
  renderRow: (item: Item) => ReactElement,
): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <PagedItems items={items} initialCount={INITIAL_ROW_COUNT}>
        {(visibleItems) => <RowGroup>{visibleItems.map(renderRow)}</RowGroup>}
      </PagedItems>
    </Section>
  );
}

/** Lists everything stored on the image. Opens when it is mounted. */
export function LayersSheet({ onSelect, onOpenMenu, onClosed }: LayersSheetProps): ReactElement {
  const { t, i18n } = useTranslation(["workspace", "measurement", "annotation"]);
  const navigation = useAppNavigation();
  const { measurements } = useImageRecords();
  const annotations = useWorkspaceState((state) => state.history.committed.annotations);
  const hasDraft = useDrafts().length > 0;
  const isEmpty = measurements.length + annotations.length === 0;
  const context = useStoredValueContext();
  const { editSnapshot } = useWorkspaceActions();
  const [isOpen, setIsOpen] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { updateMeasurement, deleteMeasurements } = useMeasurementCommands(setErrorMessage);
  const deferredActionRef = useRef<() => void>(undefined);

  function closeSheet(deferredAction?: () => void): void {
    deferredActionRef.current = deferredAction;
    setIsOpen(false);
  }

  function handleClosed(): void {
    onClosed();
    deferredActionRef.current?.();
  }

  function openAttempt({ id, referenceId }: Measurement): void {
    if (referenceId !== null)
      closeSheet(() => navigation.navigate("Practice", { referenceId, attemptId: id }));
  }

  function toggleVisibility(measurement: Measurement): void {
    setErrorMessage(undefined);
    void updateMeasurement(measurement, { isHidden: !measurement.isHidden });
  }

  function renderMeasurement(measurement: Measurement): ReactElement {
    const { id, role, isHidden } = measurement;
    const name = getMeasurementTitle(measurement, i18n);
    return (
      <LayerRow
        key={id}
        title={name}
        description={joinDetails([
          describeLeadingValue(measurement, context),
          isHidden ? t("layers.hidden") : null,
        ])}
        trailing={role === "reference" && <Badge tone="followUp" label={t("measurement:roles.reference")} />}
        isDisabled={hasDraft}
        onPress={() => closeSheet(() => onSelect(id))}
      >
        <IconButton
          icon={isHidden ? EyeOff : Eye}
          color={isHidden ? "textSecondary" : "primary"}
          label={t(isHidden ? "layers.show" : "layers.hide", { name })}
          onPress={() => toggleVisibility(measurement)}
        />
        <IconButton
          icon={Ellipsis}
          label={t("layers.actions", { name })}
          isDisabled={hasDraft}
          onPress={() => closeSheet(() => onOpenMenu(id))}
        />
      </LayerRow>
    );
  }

  function renderAnnotation({ id, kind, text }: Annotation): ReactElement {
    const name = t(`annotation:tools.${kind}`);
    const deleteAnnotation = (): void =>
      editSnapshot({ annotations: annotations.filter((annotation) => annotation.id !== id) });
    return (
      <LayerRow
        key={id}
        title={name}
        description={text ?? undefined}
        isDisabled={hasDraft}
        onPress={() => closeSheet(() => onSelect(id))}
      >
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t("layers.delete", { name })}
          onPress={deleteAnnotation}
        />
      </LayerRow>
    );
  }

  return (
    <BottomSheet
      title={t("layers.title")}
      isOpen={isOpen}
      onClose={() => closeSheet()}
      onClosed={handleClosed}
      footer={errorMessage && <Banner tone="danger" message={errorMessage} />}
    >
      {isEmpty && <AppText color="textSecondary">{t("layers.empty")}</AppText>}
      {hasDraft && !isEmpty && <Banner tone="primary" message={t("layers.draftHint")} />}
      {renderSection(t("layers.measurements"), listResults(measurements), renderMeasurement)}
      <AttemptList
        attempts={measurements.filter(({ role }) => role === "practice")}
        onOpen={openAttempt}
        onDelete={(attempt) => deleteMeasurements([attempt])}
      />
      {renderSection(t("layers.annotations"), annotations, renderAnnotation)}
    </BottomSheet>
  );
}
