import { QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Database } from "../database/database";
import { useStorage } from "./storage-context";

/** Every commit reloads the queries whose key starts with this. */
export const DATABASE_QUERY_KEY = "database";

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    // `gcTime` 0 discards a result with its last reader, so a form never starts from outdated values.
    defaultOptions: { queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 } },
  });
  database.subscribeToCommits(async () => {
    const filter = { queryKey: [DATABASE_QUERY_KEY] };
    // Invalidation alone keeps a first load that is in progress, and that load may predate the commit.
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  });
  return queryClient;
}

/** Reads from the database, and again after every commit. `key` must hold every input of `loadData`. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  loadData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useStorage();
  return useQuery({ queryKey: [DATABASE_QUERY_KEY, ...key], queryFn: () => loadData(database) });
}
