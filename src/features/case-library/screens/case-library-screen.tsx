import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { QueryState } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import type { ScreenProps } from "../../../navigation/routes";
import { CaseList } from "../components/case-list";
import { EmptyLibrary } from "../components/empty-library";
import { FilterBar } from "../components/filter-bar";
import { LibraryHeader } from "../components/library-header";
import { EMPTY_FILTER, isFilterEmpty } from "../domain/case-filter";
import { useCaseCount, useCaseSummaries } from "../hooks/library-queries";

export default function CaseLibraryScreen({ navigation }: ScreenProps<"CaseLibrary">): ReactElement {
  const { t } = useTranslation("cases");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const countQuery = useCaseCount();
  const listQuery = useCaseSummaries(filter);
  const caseCount = countQuery.data ?? 0;
  const openCaseEditor = (): void => navigation.navigate("CaseEditor");

  // The filter bar disappears with the last case, and a remaining filter would hide the next one.
  if (caseCount === 0 && filter !== EMPTY_FILTER) setFilter(EMPTY_FILTER);

  function renderBody(): ReactElement {
    if (!countQuery.isSuccess) return <QueryState query={countQuery} />;
    if (caseCount === 0) return <EmptyLibrary onCreate={openCaseEditor} />;
    if (!listQuery.isSuccess) return <QueryState query={listQuery} />;
    const noMatches = (
      <MessageState
        icon={SearchX}
        title={t("library.noMatches.title")}
        message={t("library.noMatches.message")}
      >
        <Button
          variant="secondary"
          label={t("library.noMatches.action")}
          onPress={() => setFilter(EMPTY_FILTER)}
        />
      </MessageState>
    );
    return (
      <CaseList
        filter={filter}
        summaries={listQuery.data}
        emptyState={isFilterEmpty(filter) ? null : noMatches}
        // Without `cancelRefetch: false` this would abort the reload that follows a commit.
        onEndReached={() => listQuery.hasNextPage && listQuery.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <Screen
      header={
        <LibraryHeader>
          {caseCount > 0 && <FilterBar caseCount={caseCount} filter={filter} onChange={setFilter} />}
        </LibraryHeader>
      }
      mainAction={
        caseCount > 0 && <Button icon={Plus} label={t("library.newCase")} onPress={openCaseEditor} />
      }
    >
      {renderBody()}
    </Screen>
  );
}
