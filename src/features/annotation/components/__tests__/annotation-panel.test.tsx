import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { buildAnnotation } from "../../../../../dev/seed/annotation-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { dragOnCanvas, layOutCanvas, tapCanvas } from "../../../../../dev/testing/canvas-events";
import { renderInScreen } from "../../../../../dev/testing/render-in-screen";
import { ImageCanvas } from "../../../canvas/components/image-canvas";
import { useViewport } from "../../../canvas/hooks/use-viewport";
import type { Annotation } from "../../domain/annotation";
import { useAnnotationEditor } from "../../hooks/use-annotation-editor";
import { AnnotationPanel } from "../annotation-panel";

const image = buildImage(buildCase());
const START = { x: 200, y: 400 };
const END = { x: 600, y: 800 };
const arrow = buildAnnotation(image, { geometry: { points: [START, END] } });

async function renderEditor(initialAnnotations: Annotation[] = []) {
  const onChange = jest.fn();
  function Editor() {
    const [annotations, setAnnotations] = useState(initialAnnotations);
    const editor = useAnnotationEditor({
      image,
      annotations,
      onChange: onChange.mockImplementation((list) => setAnnotations(list)),
    });
    return (
      <>
        <ImageCanvas
          image={image}
          viewport={useViewport()}
          savedGroups={editor.savedGroups}
          {...editor.canvasProps}
        />
        <AnnotationPanel editor={editor} />
      </>
    );
  }
  await renderInScreen(<Editor />);
  await layOutCanvas(image);
  return { listChanges: () => onChange.mock.calls.map(([annotations]) => annotations) };
}

function pressOption(name: string) {
  fireEvent.press(screen.getByRole("radio", { name }));
}

async function typeNewText(text: string) {
  pressOption("Text");
  await tapCanvas(END);
  fireEvent.changeText(screen.getByLabelText("Text on the image"), text);
}

test.each([
  ["Freehand", "freehand"],
  ["Line", "line"],
  ["Arrow", "arrow"],
  ["Circle", "circle"],
])("%s draws in the chosen color and width", async (toolName, kind) => {
  const { listChanges } = await renderEditor();
  [toolName, "White", "Thick"].forEach(pressOption);
  await dragOnCanvas(START, END);
  const expected = { kind, color: "#FFFFFF", width: 6, geometry: { points: [START, END] } };
  await waitFor(() => expect(listChanges()).toMatchObject([[expected]]));
});

test("a text is added where the user tapped", async () => {
  const { listChanges } = await renderEditor();
  await typeNewText(" Osteophyte ");
  fireEvent.press(screen.getByText("Add text"));
  await waitFor(() =>
    expect(listChanges()).toMatchObject([[{ text: "Osteophyte", geometry: { points: [END] } }]]),
  );
});

test("a text that is too long shows its limit", async () => {
  await renderEditor();
  await typeNewText("a".repeat(201));
  expect(screen.getByText(/at most 200 characters/)).toBeOnTheScreen();
});

test("closing the sheet asks before it discards typed text", async () => {
  await renderEditor();
  await typeNewText("Cyst");
  fireEvent.press(screen.getByLabelText("Close"));
  fireEvent.press(await screen.findByText("Keep editing"));
  expect(await screen.findByDisplayValue("Cyst")).toBeOnTheScreen();
});

test("a selected text can be edited", async () => {
  const text = buildAnnotation(image, { kind: "text", text: "Cyst", geometry: { points: [END] } });
  const { listChanges } = await renderEditor([text]);
  await tapCanvas(END);
  fireEvent.press(screen.getByLabelText("Edit text"));
  fireEvent.changeText(screen.getByDisplayValue("Cyst"), "Geode");
  fireEvent.press(screen.getByText("Save text"));
  expect(listChanges()).toEqual([[{ ...text, text: "Geode" }]]);
});

test("dragging a selected annotation is one change", async () => {
  const { listChanges } = await renderEditor([arrow]);
  await tapCanvas(START);
  await dragOnCanvas({ x: 300, y: 500 }, { x: 350, y: 500 });
  expect(listChanges()).toMatchObject([[{ geometry: { points: [{ x: 250 }, { x: 650 }] } }]]);
});

test("a color applies to the selected annotation", async () => {
  const { listChanges } = await renderEditor([arrow]);
  await tapCanvas(START);
  pressOption("White");
  expect(listChanges()).toEqual([[{ ...arrow, color: "#FFFFFF" }]]);
});

test("the selected annotation can be deleted", async () => {
  const { listChanges } = await renderEditor([arrow]);
  await tapCanvas(START);
  fireEvent.press(screen.getByLabelText("Delete annotation"));
  expect(listChanges()).toEqual([[]]);
});
