import type { AppStorage } from "../../../core/storage/app-storage";
import { markCaseUpdated } from "../../cases/data/case-repository";
import { deleteMeasurementRow } from "../../measurement/data/measurement-repository";

/** The deletion cascades to the measurement's plans and practice attempts. */
export function deleteMeasurement(
  { database, clock }: AppStorage,
  caseId: string,
  measurementId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteMeasurementRow(transaction, measurementId);
    await markCaseUpdated(transaction, caseId, clock.getCurrentTime());
  });
}
