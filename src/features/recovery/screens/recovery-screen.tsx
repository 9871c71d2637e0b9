import DatabaseZap from "lucide-react-native/icons/database-zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { Screen } from "../../../components/screen";

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown in place of the app when its storage cannot be opened. */
export function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation(["recovery", "common"]);
  return (
    <Screen header={null}>
      <MessageState
        icon={DatabaseZap}
        tone="danger"
        title={t("openFailed.title")}
        message={t("openFailed.message")}
      >
        <Button label={t("common:actions.retry")} onPress={onRetry} />
      </MessageState>
    </Screen>
  );
}
