import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Database } from "../../../core/database/database";
import { DATABASE_QUERY_KEY, useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import { countCases } from "../../cases/data/case-repository";
import { listCaseSummaries, PAGE_SIZE, type PageCursor } from "../data/case-summary-repository";
import { EMPTY_FILTER, type CaseFilter } from "../domain/case-filter";
import type { CaseSummary } from "../domain/case-summary";

const COUNT_KEY = "caseCount";
const SUMMARIES_KEY = "caseSummaries";
/** Keeps a prefetched result until the first render reads it. */
const PREFETCH_GC_TIME_MS = 1000;

function flattenPages({ pages }: InfiniteData<CaseSummary[]>): CaseSummary[] {
  return pages.flat();
}

function findNextCursor(page: CaseSummary[]): PageCursor | undefined {
  return page[PAGE_SIZE - 1];
}

export function useCaseCount(): UseQueryResult<number> {
  return useDatabaseQuery([COUNT_KEY], countCases);
}

/** Loads the matching cases page by page. The previous rows stay on screen while a new filter loads. */
export function useCaseSummaries(filter: CaseFilter): UseInfiniteQueryResult<CaseSummary[]> {
  const { database } = useStorage();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, SUMMARIES_KEY, filter],
    queryFn: ({ pageParam }) => listCaseSummaries(database, filter, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: findNextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** Lets the library's first render show its rows. Never rejects: after a failure the screen reads again. */
export async function prefetchLibrary(queryClient: QueryClient, database: Database): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery({
      queryKey: [DATABASE_QUERY_KEY, COUNT_KEY],
      queryFn: () => countCases(database),
      gcTime: PREFETCH_GC_TIME_MS,
    }),
    queryClient.prefetchInfiniteQuery({
      queryKey: [DATABASE_QUERY_KEY, SUMMARIES_KEY, EMPTY_FILTER],
      queryFn: () => listCaseSummaries(database, EMPTY_FILTER),
      initialPageParam: null as PageCursor | null,
      getNextPageParam: findNextCursor,
      gcTime: PREFETCH_GC_TIME_MS,
    }),
  ]);
}
