import { useRoute } from "@react-navigation/native";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../navigation/routes";
import { Button } from "./button";
import { MessageState } from "./message-state";

/** The first screen reads the whole library. Every other screen reads one case or record. */
export function DamagedDataState(): ReactElement {
  const { t } = useTranslation("recovery");
  const navigation = useAppNavigation();
  const subject = useRoute().name === "CaseLibrary" ? "damagedList" : "damagedRecord";
  return (
    <MessageState
      icon={DatabaseZap}
      tone="danger"
      title={t(`${subject}.title`)}
      message={t(`${subject}.message`)}
    >
      <Button label={t("options.title")} onPress={() => navigation.navigate("LibraryRecovery")} />
    </MessageState>
  );
}
