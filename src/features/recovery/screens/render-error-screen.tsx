import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { useAppNavigation } from "../../../navigation/routes";

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(["recovery", "common"]);
  const navigation = useAppNavigation();
  return (
    <Screen header={navigation.canGoBack() && <ScreenHeader isTransparent />}>
      <MessageState
        icon={CircleAlert}
        tone="danger"
        title={t("renderError.title")}
        message={t("renderError.message")}
      >
        <Button label={t("common:actions.retry")} onPress={resetErrorBoundary} />
      </MessageState>
    </Screen>
  );
}
