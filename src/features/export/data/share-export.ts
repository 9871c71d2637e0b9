import { throwIfAborted } from "../../../core/abort";
import { createUniquePath, EXPORT_DIRECTORY, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import { discardFiles } from "../../../core/storage/file-transaction";
import { getExportFileName, MIME_TYPES, type ExportRequest } from "../domain/export-request";
import { listExportSteps, type ExportEnvironment, type ExportStep } from "./export-steps";

export interface ExportProgress {
  phase: ExportStep["phase"];
  /** From 0 to 1. */
  fraction: number;
}

/**
 * Writes the file and hands it to the share sheet. A failure or an abort leaves no file.
 * A shared file stays until the next launch, because its receiver may read it later.
 */
export async function shareExport(
  request: ExportRequest,
  environment: ExportEnvironment,
  onProgress: (progress: ExportProgress) => void,
): Promise<void> {
  const { fileStore, shareSheet, signal } = environment;
  const workDirectory = createUniquePath(TEMPORARY_DIRECTORY);
  const outputDirectory = createUniquePath(EXPORT_DIRECTORY);
  const outputPath = `${outputDirectory}/${getExportFileName(request)}`;
  try {
    const steps = listExportSteps(request, { workDirectory, outputPath });
    for (const [index, step] of steps.entries()) {
      onProgress({ phase: step.phase, fraction: (index + 1) / (steps.length + 1) });
      await step.runStep(environment);
      throwIfAborted(signal);
    }
    await shareSheet.shareFile(outputPath, MIME_TYPES[request.format]);
  } catch (error) {
    await discardFiles(fileStore, [outputDirectory]);
    throw error;
  } finally {
    await discardFiles(fileStore, [workDirectory]);
  }
}
