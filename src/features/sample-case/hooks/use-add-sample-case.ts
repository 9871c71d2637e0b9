import { useTranslation } from "react-i18next";
import { useServices } from "../../../core/services/services-context";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useAppNavigation } from "../../../navigation/routes";

interface AddSampleCaseCommand {
  /** Stores the sample case and opens it. A failure is shown in a toast. */
  addSampleCase: () => Promise<void>;
  isAdding: boolean;
}

export function useAddSampleCase(): AddSampleCaseCommand {
  const { t } = useTranslation("sample");
  const storage = useStorage();
  const services = useServices();
  const navigation = useAppNavigation();

  const { runCommand, isRunning } = useCommand(async () => {
    // A static import would load the tool registry and the planner at start-up.
    const { storeSampleCase } = await import("../data/store-sample-case");
    navigation.navigate("CaseDetail", { caseId: await storeSampleCase(storage, services, t) });
  });
  return { addSampleCase: runCommand, isAdding: isRunning };
}
