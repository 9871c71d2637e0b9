/** One rendered line of a text node, without its outer white space. */
export interface TextLine {
  node: Text;
  startOffset: number;
  endOffset: number;
}

export interface LocatedCharacter {
  character: string;
  rect: DOMRect;
}

const COLLAPSIBLE_SPACE_PATTERN = /[ \t\n\r]+/g;

// A document tracks each of its ranges until garbage collection, and a report has thousands of lines.
const ranges = new WeakMap<Document, Range>();

function getFragmentRects({ node, startOffset, endOffset }: TextLine): DOMRect[] {
  const range = ranges.get(node.ownerDocument) ?? node.ownerDocument.createRange();
  ranges.set(node.ownerDocument, range);
  range.setStart(node, startOffset);
  range.setEnd(node, endOffset);
  return [...range.getClientRects()].filter((rect) => rect.width > 0);
}

/** Returns null for a line that has no visible character. */
export function getLineRect(line: TextLine): DOMRect | null {
  const rects = getFragmentRects(line);
  if (rects[0] === undefined) return null;
  const left = Math.min(...rects.map((rect) => rect.left));
  const right = Math.max(...rects.map((rect) => rect.right));
  return new DOMRect(left, rects[0].top, right - left, rects[0].height);
}

export function getLineText({ node, startOffset, endOffset }: TextLine): string {
  return node.data.slice(startOffset, endOffset).replace(COLLAPSIBLE_SPACE_PATTERN, " ");
}

/** Returns the line's characters with their positions, from left to right whatever their direction. */
export function locateCharacters(line: TextLine): LocatedCharacter[] {
  const graphemes = new Intl.Segmenter().segment(line.node.data.slice(line.startOffset, line.endOffset));
  return [...graphemes]
    .flatMap(({ segment, index }) => {
      const startOffset = line.startOffset + index;
      const rect = getLineRect({ node: line.node, startOffset, endOffset: startOffset + segment.length });
      if (rect === null) return [];
      // The base character takes the grapheme's width, because PDF readers give combining marks none.
      const markRect = new DOMRect(rect.x, rect.y, 0, rect.height);
      return [...segment].map((character, characterIndex) => ({
        character,
        rect: characterIndex === 0 ? rect : markRect,
      }));
    })
    .sort((first, second) => first.rect.left - second.rect.left);
}

/** Finds by bisection the offset at which the line that starts at `startOffset` wraps. */
function findLineEnd(node: Text, startOffset: number): number {
  let lowOffset = startOffset + 1;
  let highOffset = node.length;
  let endOffset = highOffset;
  while (lowOffset < highOffset) {
    const tops = getFragmentRects({ node, startOffset, endOffset }).map((rect) => Math.round(rect.top));
    if (new Set(tops).size <= 1) lowOffset = endOffset;
    else highOffset = endOffset - 1;
    endOffset = Math.ceil((lowOffset + highOffset) / 2);
  }
  return lowOffset;
}

/** Splits `node` where the browser wrapped it. */
export function splitIntoLines(node: Text): TextLine[] {
  const lines: TextLine[] = [];
  let remainingText = node.data.trimStart();
  while (remainingText !== "") {
    const startOffset = node.length - remainingText.length;
    const text = node.data.slice(startOffset, findLineEnd(node, startOffset)).trimEnd();
    lines.push({ node, startOffset, endOffset: startOffset + text.length });
    remainingText = remainingText.slice(text.length).trimStart();
  }
  return lines;
}

/** Makes `context` draw a line from its left edge, as text with the computed style `style`. */
export function applyTextStyle(
  context: CanvasTextDrawingStyles & CanvasFillStrokeStyles,
  style: CSSStyleDeclaration,
): void {
  context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
  context.fillStyle = style.color;
  context.direction = style.direction as CanvasDirection;
  context.textAlign = "left";
  context.textRendering = "geometricPrecision";
}
