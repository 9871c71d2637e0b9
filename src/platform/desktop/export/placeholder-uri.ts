const PLACEHOLDER_PREFIX = "data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7#";

/**
 * Returns the URI of a one-pixel image that names the store path `path`. The browser caches the
 * bitmap of every image in the DOM, up to 500 MB, so a capture decodes the file itself and frees it.
 */
export function createPlaceholderUri(path: string): string {
  return PLACEHOLDER_PREFIX + path;
}

export function getPlaceholderPath(uri: string): string {
  if (!uri.startsWith(PLACEHOLDER_PREFIX)) throw new Error("uri must come from createPlaceholderUri");
  return uri.slice(PLACEHOLDER_PREFIX.length);
}
