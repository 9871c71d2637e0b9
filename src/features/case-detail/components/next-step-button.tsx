import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { useAppNavigation } from "../../../navigation/routes";
import type { CaseContents } from "../../report/domain/case-contents";
import { sortByImport } from "../domain/case-records";
import type { NextStep } from "../domain/next-step";

export function NextStepButton({ step, contents }: { step: NextStep; contents: CaseContents }): ReactElement {
  const { t } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  const caseId = contents.caseRecord.id;
  const [newestImage] = sortByImport(contents.images);
  const stepHandlers: Record<NextStep, () => void> = {
    addImage: () => navigation.navigate("ImageImport", { caseId }),
    measure: () => newestImage && navigation.navigate("Workspace", { imageId: newestImage.id }),
    plan: () => navigation.navigate("Planner", { caseId }),
    recordOperation: () => navigation.navigate("FindingsEditor", { caseId }),
    recordFollowUp: () => navigation.navigate("FollowUpEditor", { caseId }),
  };
  return <Button label={t(`nextSteps.${step}`)} onPress={stepHandlers[step]} />;
}
