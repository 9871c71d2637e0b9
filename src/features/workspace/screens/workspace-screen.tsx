import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAndroidBack } from "../../../hooks/use-android-back";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import type { ScreenProps } from "../../../navigation/routes";
import { useAnnotationEditor } from "../../annotation/hooks/use-annotation-editor";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { AnnotationErrorBanner } from "../components/annotation-error-banner";
import { CanvasButtons } from "../components/canvas-buttons";
import { ImageMenu } from "../components/image-menu";
import { LayersSheet } from "../components/layers-sheet";
import { MeasurementCanvas } from "../components/measurement-canvas";
import { MeasurementMenu } from "../components/measurement-menu";
import { SelectionBadge } from "../components/selection-panel";
import { WorkspaceProvider } from "../components/workspace-provider";
import { loadWorkspaceSource } from "../data/workspace-source";
import { INITIAL_GROUPS, type PickerGroup } from "../domain/picker-groups";
import { listActiveMeasurements } from "../domain/snapshot";
import { getActiveSubtitle, getActiveTitle } from "../domain/workspace-text";
import { useDraftEditor } from "../hooks/use-draft-editor";
import { useHistoryControls } from "../hooks/use-history-controls";
import { useMeasurementCommands } from "../hooks/use-measurement-commands";
import { usePanelContent } from "../hooks/use-panel-content";
import { useRouteRequest } from "../hooks/use-route-request";
import { useSavedGroups } from "../hooks/use-saved-groups";
import { useImageRecords, useWorkspaceActions, useWorkspaceState } from "../hooks/use-workspace";

/** Subscribes to committed snapshots only. A drag renders `MeasurementCanvas` and the live values alone. */
function Workspace(screenProps: ScreenProps<"Workspace">): ReactElement {
  const { i18n } = useTranslation();
  const { hasSidePanel } = useWindowLayout();
  const { image, caseRecord, measurements } = useImageRecords();
  const snapshot = useWorkspaceState((state) => state.history.committed);
  const { editSnapshot, setSelection } = useWorkspaceActions();
  const { cancelDrafts, removeSelectedPoint } = useDraftEditor();
  const { deleteMeasurements } = useMeasurementCommands();
  const history = useHistoryControls();
  const [group, setGroup] = useState(INITIAL_GROUPS[caseRecord.region]);
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const [menu, setMenu] = useState<{ measurementId: string; isOpen: boolean } | null>(null);
  useRouteRequest(screenProps);

  const annotationEditor = useAnnotationEditor({
    image,
    annotations: snapshot.annotations,
    onChange: (annotations) => editSnapshot({ annotations }),
  });
  const savedGroups = useSavedGroups(annotationEditor.savedGroups);

  const hasDraft = snapshot.drafts.length > 0;
  const activeMeasurements = listActiveMeasurements(snapshot, measurements);
  const selectedMeasurement = hasDraft
    ? undefined
    : measurements.find(({ id }) => id === snapshot.selectedId);
  const menuMeasurement = measurements.find(({ id }) => id === menu?.measurementId);
  const isAnnotating = group === "annotate" && activeMeasurements.length === 0;
  // The selected annotation is drawn only while annotating, and an undo can end that mode.
  if (!isAnnotating && annotationEditor.selectedId !== null) annotationEditor.selectAnnotation(null);

  function selectRecord(recordId: string | null): void {
    const isAnnotation = snapshot.annotations.some(({ id }) => id === recordId);
    setSelection({ selectedId: isAnnotation ? null : recordId, selectedPointKey: null });
    annotationEditor.selectAnnotation(isAnnotation ? recordId : null);
    if (isAnnotation) setGroup("annotate");
  }

  const hasSelection = selectedMeasurement !== undefined || annotationEditor.selectedId !== null;
  useAndroidBack(hasSelection, () => selectRecord(null));

  function selectGroup(nextGroup: PickerGroup): void {
    selectRecord(null);
    setGroup(nextGroup);
  }

  function deleteSelection(): void {
    if (hasDraft) removeSelectedPoint();
    else if (selectedMeasurement) void deleteMeasurements(activeMeasurements);
    else annotationEditor.deleteSelection();
  }

  const openMenu = (measurementId: string): void => setMenu({ measurementId, isOpen: true });
  const { panel, ...panelSlots } = usePanelContent({
    group,
    selectedMeasurement,
    annotationEditor,
    onSelectGroup: selectGroup,
    onOpenMenu: openMenu,
  });
  const buttons = useMemo(() => <CanvasButtons onOpenLayers={() => setIsLayersOpen(true)} />, []);

  return (
    <>
      <CanvasScreen
        title={getActiveTitle(activeMeasurements, i18n, hasSidePanel ? "name" : "short") ?? caseRecord.label}
        subtitle={getActiveSubtitle(activeMeasurements, image, i18n)}
        history={history}
        headerActions={<ImageMenu />}
        onDeleteKey={deleteSelection}
        onCancelKey={hasDraft ? cancelDrafts : () => selectRecord(null)}
        panel={
          <>
            <AnnotationErrorBanner />
            {panel}
          </>
        }
        contentKey={activeMeasurements[0]?.id ?? group}
        {...panelSlots}
      >
        <MeasurementCanvas
          savedGroups={savedGroups}
          buttons={buttons}
          topLeft={selectedMeasurement && <SelectionBadge role={selectedMeasurement.role} />}
          onSelectGroup={hasDraft ? undefined : selectRecord}
          {...(isAnnotating && annotationEditor.canvasProps)}
        />
      </CanvasScreen>
      {isLayersOpen && (
        <LayersSheet onSelect={selectRecord} onOpenMenu={openMenu} onClosed={() => setIsLayersOpen(false)} />
      )}
      {menu && menuMeasurement && (
        <MeasurementMenu
          measurement={menuMeasurement}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

export default function WorkspaceScreen(screenProps: ScreenProps<"Workspace">): ReactElement {
  const { imageId } = screenProps.route.params;
  return (
    <WorkspaceProvider key={imageId} loadSource={(executor) => loadWorkspaceSource(executor, imageId)}>
      <Workspace {...screenProps} />
    </WorkspaceProvider>
  );
}
