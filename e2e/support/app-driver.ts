import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import type { Seed } from "../../dev/dev-controls";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import type { Switches } from "../../dev/switches/switches";
import type { CaseImage } from "../../src/features/images/domain/case-image";

interface StartOptions extends RecordSet {
  /** The address of the first screen. */
  path?: string;
  /** Returns an image's content, as a file path or as bytes. Images are plain gray by default. */
  getImageSource?: (image: CaseImage) => string | Buffer | undefined;
}

async function createImageFiles(image: CaseImage, source?: string | Buffer): Promise<Seed["files"]> {
  const create = {
    width: image.widthPx,
    height: image.heightPx,
    channels: 3,
    background: "#555555",
  } as const;
  const content = await (source === undefined ? sharp({ create }) : sharp(source))
    .jpeg({ quality: 92 })
    .toBuffer();
  const thumbnail = await sharp(content).resize(512, 512, { fit: "inside" }).toBuffer();
  return [
    { paths: [image.filePath], content: content.toString("base64") },
    { paths: [image.thumbPath], content: thumbnail.toString("base64") },
  ];
}

/** Starts the dev build on given records, and reads what it stored. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Call once per test. `page.reload()` then restarts the app on the same storage. */
  async startApp({ path = "/", getImageSource, ...records }: StartOptions = {}) {
    const files = await Promise.all(
      (records.images ?? []).map((image) => createImageFiles(image, getImageSource?.(image))),
    );
    const pendingSeeds: Seed[] = [{ records, files: files.flat() }];
    await this.page.exposeFunction("takeSeed", () => pendingSeeds.pop() ?? null);
    await this.page.goto(path);
    await expect(this.page.getByRole("button").first()).toBeVisible({ timeout: 60_000 });
  }

  /** Takes the last match, which is the one in the topmost dialog when a name occurs twice. */
  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).tap();
  }

  /** Ignores the screens under the current one, which stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  setSwitches(switches: Partial<Switches>) {
    return this.page.evaluate((changes) => Object.assign(window.osteaxis.switches, changes), switches);
  }

  selectRows(sql: string) {
    return this.page.evaluate((statement) => window.osteaxis.executeSql(statement), sql);
  }

  listFiles(directory: string) {
    return this.page.evaluate((path) => window.osteaxis.services.fileStore.listFiles(path), directory);
  }
}
