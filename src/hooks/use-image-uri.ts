import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../core/services/services-context";

/** Resolves a store path to a URI for `Image`. */
export function useImageUri(path: string): UseQueryResult<string> {
  const { resolveImageUri } = useServices();
  return useQuery({ queryKey: ["imageUri", path], queryFn: () => resolveImageUri(path) });
}
