import { useEffect, useState } from "react";
import { useServices } from "../core/services/services-context";

interface ImageUriState {
  /** Undefined until it is resolved, and when the file is missing. */
  data: string | undefined;
  isError: boolean;
  refetch: () => void;
}

/** Resolves a store path to a URI for `Image`. Plain state lets React batch the thumbnails of a list. */
export function useImageUri(path: string): ImageUriState {
  const { resolveImageUri } = useServices();
  const [resolution, setResolution] = useState<{ path: string; uri?: string } | null>(null);
  const isResolved = resolution?.path === path;

  useEffect(() => {
    if (isResolved) return;
    let isCurrent = true;
    void resolveImageUri(path)
      .catch(() => undefined)
      .then((uri) => isCurrent && setResolution({ path, uri }));
    return () => {
      isCurrent = false;
    };
  }, [isResolved, path, resolveImageUri]);

  return {
    data: isResolved ? resolution.uri : undefined,
    isError: isResolved && resolution.uri === undefined,
    refetch: () => setResolution(null),
  };
}
