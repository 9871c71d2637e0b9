/** Every pattern in this directory is the source of a regular expression for the `u` flag. */

// Only cased letters continue a word, because scripts without case often have no spaces either.
export const WORD_START = String.raw`(?<![\p{Lu}\p{Ll}\p{M}])`;
export const WORD_END = String.raw`(?![\p{Lu}\p{Ll}\p{M}])`;
/** Optional spaces and dashes. */
export const GAP = String.raw`[ \t\u00a0\u2009\u202f\u2010-\u2014\-]{0,3}`;
/** Optional spaces and punctuation. */
export const SEPARATOR = String.raw`[ \t\u00a0\u202f,;:=(/_·\u2013\u2014\-]{0,3}`;
