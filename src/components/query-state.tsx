import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CorruptDatabaseError, RecordNotFoundError } from "../core/errors";
import { Button } from "./button";
import { DamagedDataState } from "./damaged-data-state";
import { LoadingState } from "./loading-state";
import { MessageState } from "./message-state";
import { Screen } from "./screen";
import { ScreenHeader } from "./screen-header";

interface QueryStateProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** The loading or error state of a query that has no data. */
export function QueryState({ query }: QueryStateProps): ReactElement {
  const { t } = useTranslation();
  if (query.error === null) return <LoadingState />;
  if (query.error instanceof CorruptDatabaseError) return <DamagedDataState />;
  if (query.error instanceof RecordNotFoundError) {
    return (
      <MessageState
        icon={SearchX}
        title={t("errors.notFound.title")}
        message={t("errors.notFound.message")}
      />
    );
  }
  return (
    <MessageState
      icon={CircleAlert}
      tone="danger"
      title={t("errors.loadFailed.title")}
      message={t("errors.loadFailed.message")}
    >
      <Button label={t("actions.retry")} onPress={query.refetch} />
    </MessageState>
  );
}

/** What a screen renders until its query has data. */
export function QueryStateScreen({ query, title }: QueryStateProps & { title?: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryState query={query} />
    </Screen>
  );
}
