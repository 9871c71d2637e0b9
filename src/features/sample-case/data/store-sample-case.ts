import type { TFunction } from "i18next";
import { createUuid } from "../../../core/database/create-uuid";
import type { CoreServices } from "../../../core/services/core-services";
import type { AppStorage } from "../../../core/storage/app-storage";
import { runFileTransaction } from "../../../core/storage/file-transaction";
import { insertRecords } from "../../archive/data/insert-records";
import { buildSampleCase } from "../domain/build-sample-case";

/** Stores the whole sample case or none of it, and returns its id. */
export async function storeSampleCase(
  storage: AppStorage,
  services: Pick<CoreServices, "copyBundledAsset">,
  t: TFunction<"sample">,
): Promise<string> {
  const { caseRecord, measuredImages, plan, findings, followUps } = await buildSampleCase({
    t,
    currentTime: storage.clock.getCurrentTime(),
    createId: () => createUuid(storage.database),
  });
  const files = measuredImages.flatMap((measuredImage) => measuredImage.files);

  return runFileTransaction(storage, {
    filePaths: files.map((file) => file.storePath),
    async writeFiles() {
      for (const { assetPath, storePath } of files) await services.copyBundledAsset(assetPath, storePath);
    },
    async writeRows(transaction) {
      await insertRecords(transaction, {
        cases: [caseRecord],
        images: measuredImages.map(({ image }) => image),
        measurements: measuredImages.map(({ measurement }) => measurement),
        plans: [plan],
        findings: [findings],
        followUps,
      });
      return caseRecord.id;
    },
  });
}
