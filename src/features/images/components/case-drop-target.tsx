import type { ReactElement } from "react";
import type { PickedFile } from "../../../core/services/image-services";
import { useAppNavigation } from "../../../navigation/routes";
import { queueDroppedFiles } from "../store/dropped-files";
import { DropTarget } from "./drop-target";

/** Opens the import screen with the files that are dropped or pasted. Mount it after the screen's content. */
export function CaseDropTarget({ caseId }: { caseId: string }): ReactElement {
  const navigation = useAppNavigation();

  function openImport(files: PickedFile[]): void {
    queueDroppedFiles(files);
    navigation.navigate("ImageImport", { caseId });
  }

  return <DropTarget onFiles={openImport} />;
}
