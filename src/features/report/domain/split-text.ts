export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around the matches of the global `patterns`. Overlapping matches form one segment. */
export function splitText(text: string, patterns: readonly RegExp[]): TextSegment[] {
  const matches = patterns
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .sort((first, second) => first.index - second.index);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of matches) {
    const endOffset = Math.max(offset, match.index + match[0].length);
    const previousMatch = segments[segments.length - 1];
    if (previousMatch && match.index < offset) {
      previousMatch.text += text.slice(offset, endOffset);
    } else {
      segments.push(
        { text: text.slice(offset, match.index), isMatch: false },
        { text: match[0], isMatch: true },
      );
    }
    offset = endOffset;
  }
  return [...segments, { text: text.slice(offset), isMatch: false }].filter((segment) => segment.text !== "");
}
