import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { useAppNavigation } from "../../../navigation/routes";
import { AnnotationPanel } from "../../annotation/components/annotation-panel";
import type { AnnotationEditor } from "../../annotation/hooks/use-annotation-editor";
import { useImageRecords } from "../hooks/use-workspace";

export function AnnotatePanel({ editor }: { editor: AnnotationEditor }): ReactElement {
  const { t } = useTranslation("workspace");
  const navigation = useAppNavigation();
  const { id: imageId } = useImageRecords().image;
  return (
    <AnnotationPanel editor={editor}>
      <Button
        variant="link"
        icon={EyeOff}
        label={t("image.hideArea")}
        onPress={() => navigation.navigate("Redaction", { imageId })}
      />
    </AnnotationPanel>
  );
}
