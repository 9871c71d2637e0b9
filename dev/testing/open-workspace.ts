import { screen, userEvent } from "@testing-library/react-native";
import type { Point } from "../../src/core/geometry/point";
import type { CaseImage } from "../../src/features/images/domain/case-image";
import { loadImageRecords } from "../../src/features/workspace/data/load-image-records";
import type { ImageRecords } from "../../src/features/workspace/domain/image-records";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import type { Switches } from "../switches/switches";
import { layOutCanvas, tapCanvas } from "./canvas-events";
import { renderApp } from "./render-app";
import { pressButtons } from "./screen-actions";

interface OpenWorkspace {
  switches: Switches;
  loadRecords: () => Promise<ImageRecords>;
}

/** Starts the app and opens `image`, the only image of the only case in `records`. */
export async function openWorkspace(image: CaseImage, records: RecordSet): Promise<OpenWorkspace> {
  const { storage, switches } = await renderApp({ ...records, images: [image] });
  await pressButtons(new RegExp(`^${records.cases?.[0]?.label}`), "Pre-op image 1");
  await layOutCanvas(image);
  return { switches, loadRecords: () => loadImageRecords(storage.database, image.id) };
}

export async function openToolGroup(groupName: string): Promise<void> {
  await userEvent.press(await screen.findByRole("tab", { name: groupName }));
}

export async function tapPoints(points: readonly Point[]): Promise<void> {
  for (const point of points) await tapCanvas(point);
}

export async function startTool(
  groupName: string,
  toolName: string,
  points: readonly Point[] = [],
): Promise<void> {
  await openToolGroup(groupName);
  await pressButtons(toolName);
  await screen.findByRole("button", { name: "Cancel" });
  await tapPoints(points);
}
