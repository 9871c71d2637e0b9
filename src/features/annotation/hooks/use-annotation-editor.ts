import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";
import { showToast } from "../../../components/toast";
import { createUuid } from "../../../core/database/create-uuid";
import type { Point } from "../../../core/geometry/point";
import { useStorage } from "../../../core/storage/storage-context";
import type { ImageCanvasProps } from "../../canvas/components/image-canvas";
import type { EditPhase } from "../../canvas/domain/history";
import type { Drawing, ShapeGroup } from "../../canvas/domain/scene";
import { useStableCallback } from "../../canvas/hooks/use-stable-callback";
import type { CaseImage } from "../../images/domain/case-image";
import type { Annotation, AnnotationContent, AnnotationKind } from "../domain/annotation";
import { DEFAULT_ANNOTATION_STYLE, type AnnotationStyle } from "../domain/annotation-style";
import { buildAnnotationShapes } from "../domain/build-annotation-shapes";
import {
  buildAnnotationHandles,
  buildSelectedShapes,
  moveAnnotationHandle,
  replaceAnnotation,
} from "../domain/edit-annotation";

export type AnnotationTool = AnnotationKind | "select";

interface EditorOptions {
  image: Pick<CaseImage, "id" | "widthPx" | "heightPx">;
  annotations: readonly Annotation[];
  /** Called once per user action: a drag in progress stays inside the editor. */
  onChange: (annotations: Annotation[]) => void;
}

/** The text being typed. `position` is null for the selected annotation's text. */
interface TextRequest {
  position: Point | null;
  initialText: string;
}

export interface AnnotationEditor {
  /** Every annotation but the selected one. A group's id is its annotation's id. */
  savedGroups: readonly ShapeGroup[];
  canvasProps: Omit<ImageCanvasProps, "image" | "viewport" | "savedGroups">;
  tool: AnnotationTool;
  /** The selected annotation's style, or that of the next one. */
  style: AnnotationStyle;
  selectedId: string | null;
  selectedKind: AnnotationKind | null;
  textRequest: TextRequest | null;
  selectTool: (tool: AnnotationTool) => void;
  selectAnnotation: (id: string | null) => void;
  changeStyle: (changes: Partial<AnnotationStyle>) => void;
  deleteSelection: () => void;
  editSelectedText: () => void;
  submitText: (text: string) => void;
  closeTextRequest: () => void;
}

export function useAnnotationEditor({ image, annotations, onChange }: EditorOptions): AnnotationEditor {
  const { t } = useTranslation();
  const { database, clock } = useStorage();
  const [tool, setTool] = useState<AnnotationTool>("arrow");
  const [nextStyle, setNextStyle] = useState(DEFAULT_ANNOTATION_STYLE);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [selectedHandleKey, setSelectedHandleKey] = useState<string | null>(null);
  const [draggedAnnotation, setDraggedAnnotation] = useState<Annotation | null>(null);
  const [textRequest, setTextRequest] = useState<TextRequest | null>(null);
  const selectedAnnotation = annotations.find(({ id }) => id === selectedId);
  const displayedAnnotation = selectedAnnotation && (draggedAnnotation ?? selectedAnnotation);

  const savedGroups = useMemo(
    () =>
      annotations
        .filter(({ id }) => id !== selectedId)
        .map((annotation) => ({ id: annotation.id, shapes: buildAnnotationShapes(annotation, image) })),
    [annotations, selectedId, image],
  );

  const buildPreview = useCallback(
    (points: readonly Point[]) =>
      tool === "select"
        ? []
        : buildAnnotationShapes(
            { kind: tool, geometry: { points: [...points] }, text: null, ...nextStyle },
            image,
          ),
    [tool, nextStyle, image],
  );

  // The list can change while the id is being generated.
  const appendAnnotation = useStableCallback((annotation: Annotation) =>
    onChange([...annotations, annotation]),
  );

  function addAnnotation(content: Omit<AnnotationContent, keyof AnnotationStyle>): void {
    const createdAt = clock.getCurrentTime().toISOString();
    createUuid(database).then(
      (id) => appendAnnotation({ id, imageId: image.id, ...content, ...nextStyle, createdAt }),
      () => showToast({ tone: "danger", message: t("errors.commandFailed") }),
    );
  }

  function updateSelection(changes: Partial<Annotation>): void {
    if (!selectedAnnotation) return;
    const updatedAnnotation = { ...selectedAnnotation, ...changes };
    if (!shallow(updatedAnnotation, selectedAnnotation))
      onChange(replaceAnnotation(annotations, updatedAnnotation));
  }

  function selectTool(nextTool: AnnotationTool): void {
    setTool(nextTool);
    setSelectedId(null);
  }

  function selectAnnotation(id: string | null): void {
    if (annotations.some((annotation) => annotation.id === id)) setTool("select");
    setSelectedId(id);
    setSelectedHandleKey(null);
  }

  function dragHandle(key: string, position: Point, phase: EditPhase): void {
    const movedAnnotation = selectedAnnotation
      ? moveAnnotationHandle(selectedAnnotation, key, position, image)
      : null;
    setSelectedHandleKey(key);
    setDraggedAnnotation(phase === "move" ? movedAnnotation : null);
    if (movedAnnotation && phase === "end") updateSelection(movedAnnotation);
  }

  function changeStyle(changes: Partial<AnnotationStyle>): void {
    setNextStyle({ ...nextStyle, ...changes });
    updateSelection(changes);
  }

  function deleteSelection(): void {
    if (selectedAnnotation) onChange(annotations.filter((annotation) => annotation !== selectedAnnotation));
    setSelectedId(null);
  }

  function submitText(text: string): void {
    const position = textRequest?.position;
    if (position) addAnnotation({ kind: "text", geometry: { points: [position] }, text });
    else updateSelection({ text });
    setTool("select");
  }

  function getDrawing(): Drawing | undefined {
    if (tool === "select" || tool === "text") return undefined;
    return {
      kind: tool === "freehand" ? "stroke" : "span",
      buildPreview,
      onDraw: (points) => addAnnotation({ kind: tool, geometry: { points }, text: null }),
    };
  }

  return {
    savedGroups,
    canvasProps: {
      activeShapes: displayedAnnotation && buildSelectedShapes(displayedAnnotation, image),
      handles: displayedAnnotation && buildAnnotationHandles(displayedAnnotation, image),
      selectedHandleKey,
      placementColor: nextStyle.color,
      drawing: getDrawing(),
      onPlacePoint: tool === "text" ? (position) => setTextRequest({ position, initialText: "" }) : undefined,
      onDragHandle: dragHandle,
      onSelectHandle: setSelectedHandleKey,
      // In handwriting, a short stroke beside an earlier one must not select it.
      onSelectGroup: tool === "freehand" ? undefined : selectAnnotation,
    },
    tool,
    style: selectedAnnotation ?? nextStyle,
    selectedId: selectedAnnotation?.id ?? null,
    selectedKind: selectedAnnotation?.kind ?? null,
    textRequest,
    selectTool,
    selectAnnotation,
    changeStyle,
    deleteSelection,
    editSelectedText: () => setTextRequest({ position: null, initialText: selectedAnnotation?.text ?? "" }),
    submitText,
    closeTextRequest: () => setTextRequest(null),
  };
}
