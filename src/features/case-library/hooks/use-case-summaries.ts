import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { DATABASE_QUERY_KEY } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import { listCaseSummaries, PAGE_SIZE, type PageCursor } from "../data/case-summary-repository";
import type { CaseFilter } from "../domain/case-filter";
import type { CaseSummary } from "../domain/case-summary";

function flattenPages({ pages }: InfiniteData<CaseSummary[]>): CaseSummary[] {
  return pages.flat();
}

/** Loads the matching cases page by page. The previous rows stay on screen while a new filter loads. */
export function useCaseSummaries(filter: CaseFilter): UseInfiniteQueryResult<CaseSummary[]> {
  const { database } = useStorage();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, "caseSummaries", filter],
    queryFn: ({ pageParam }) => listCaseSummaries(database, filter, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
