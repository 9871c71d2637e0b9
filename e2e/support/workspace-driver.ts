import { expect } from "@playwright/test";
import type { Point } from "../../src/core/geometry/point";
import messages from "../../src/core/i18n/locales/en/workspace.json";
import type { Case } from "../../src/features/cases/domain/case";
import type { CaseImage } from "../../src/features/images/domain/case-image";
import type { GuidedPassKey } from "../../src/features/measurement/domain/guided-passes";
import type { Measurement } from "../../src/features/measurement/domain/measurement";
import type { ToolKey } from "../../src/features/measurement/domain/tool-keys";
import { getTool } from "../../src/features/measurement/domain/tool-registry";
import type { PickerGroup } from "../../src/features/workspace/domain/picker-groups";
import type { AppDriver } from "./app-driver";
import { CanvasDriver, type InputDevice } from "./canvas-driver";

/** Operates the Measurement Workspace that is on screen. Positions are in image pixels. */
export class WorkspaceDriver {
  readonly canvas: CanvasDriver;

  constructor(
    readonly app: AppDriver,
    image: { widthPx: number },
    device?: InputDevice,
  ) {
    this.canvas = new CanvasDriver(app.page, image, device);
  }

  openGroup(group: PickerGroup) {
    return this.app.page.getByRole("tab", { name: messages.groups[group] }).tap();
  }

  async startTool(tool: ToolKey) {
    await this.openGroup(getTool(tool).group);
    await this.startPickerEntry(tool);
  }

  async startGuidedPass(pass: GuidedPassKey) {
    await this.openGroup("spine");
    await this.startPickerEntry(pass);
  }

  /** Ends with the saved measurement selected. */
  async saveDraft() {
    await this.app.tapButton("Save");
    await expect(this.app.getButton("Measurement actions")).toBeVisible();
  }

  /** For a tool that asks no question on this case. */
  async addMeasurement(tool: ToolKey, points: readonly Point[]) {
    await this.startTool(tool);
    await this.canvas.tapPoints(points);
    await this.saveDraft();
  }

  async tapMenuItem(menu: "Image actions" | "Measurement actions", item: string | RegExp) {
    await this.app.tapButton(menu);
    await this.app.page.getByRole("dialog").getByRole("button", { name: item }).tap();
  }

  /** Does nothing for the side panel, which always shows its details. */
  async expandPanel() {
    const button = this.app.getButton("Show details");
    if (await button.isVisible()) await button.tap();
  }

  /** `name` starts a tile's accessible name, as in "HKA" or "HKA, 17.2° varus". */
  getValueTile(name: string) {
    return this.app.page.locator(`[role=group][aria-label^="${name}"]`).filter({ visible: true }).first();
  }

  async listMeasurements(): Promise<Measurement[]> {
    const rows = await this.app.selectRows("SELECT * FROM measurements ORDER BY createdAt, rowid");
    return rows.map((row) => ({
      ...row,
      points: JSON.parse(row.points),
      values: JSON.parse(row.values),
      options: JSON.parse(row.options),
    }));
  }

  private async startPickerEntry(key: string) {
    await this.canvas.getElement(`tool-${key}`).tap();
    await expect(this.app.getButton("Cancel")).toBeVisible();
  }
}

/** Starts the app on `image`, and resolves once the canvas shows it. */
export async function openWorkspace(
  app: AppDriver,
  caseRecord: Case,
  image: CaseImage,
  { device, ...startOptions }: Parameters<AppDriver["startApp"]>[0] & { device?: InputDevice } = {},
) {
  await app.startApp({ cases: [caseRecord], images: [image], path: `/images/${image.id}`, ...startOptions });
  const workspace = new WorkspaceDriver(app, image, device);
  await workspace.canvas.getImageRect();
  return workspace;
}
