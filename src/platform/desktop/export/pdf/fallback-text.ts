import { applyTextStyle, getLineText, locateCharacters, type LocatedCharacter } from "../text-lines";
import type { TextItem } from "./page-layout";

/** Bitmap pixels per CSS pixel: 384 dpi. */
const BITMAP_SCALE = 4;
/** Room for glyphs that extend beyond the line box. */
const BITMAP_PADDING_PX = 4;
const MAX_GLYPH_COUNT = 256;
const UNITS_PER_EM = 1000;

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, "0");
}

function drawBitmap(pdf: PDFKit.PDFDocument, { rect, line, style }: TextItem, baselineY: number): void {
  const x = rect.x - BITMAP_PADDING_PX;
  const y = rect.y - BITMAP_PADDING_PX;
  const width = Math.ceil(rect.width) + 2 * BITMAP_PADDING_PX;
  const height = Math.ceil(rect.height) + 2 * BITMAP_PADDING_PX;
  const canvas = line.node.ownerDocument.createElement("canvas");
  canvas.width = width * BITMAP_SCALE;
  canvas.height = height * BITMAP_SCALE;
  const context = canvas.getContext("2d");
  if (context === null) throw new Error("The text canvas has no 2d context");
  context.scale(BITMAP_SCALE, BITMAP_SCALE);
  applyTextStyle(context, style);
  context.fillText(getLineText(line), BITMAP_PADDING_PX, baselineY - y, rect.width);
  pdf.image(canvas.toDataURL(), x, y, { width, height });
}

function writeObject(pdf: PDFKit.PDFDocument, dictionary: object, stream?: string): PDFKit.PDFKitReference {
  const reference = pdf.ref(dictionary);
  reference.end(stream);
  return reference;
}

function buildUnicodeMap(characters: readonly LocatedCharacter[]): string {
  const mappings = characters.map(({ character }, code) => {
    const codeUnits = character.split("").map((codeUnit) => formatHex(codeUnit.charCodeAt(0), 4));
    return `1 beginbfchar <${formatHex(code, 2)}> <${codeUnits.join("")}> endbfchar`;
  });
  return [
    "/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapType 2 def /CMapName /Line def",
    "1 begincodespacerange <00> <ff> endcodespacerange",
    ...mappings,
    "endcmap CMapName currentdict /CMap defineresource pop end end",
  ].join("\n");
}

/** Writes a Type 3 font with one empty glyph per character, and shows each glyph once. */
function drawInvisibleText(
  pdf: PDFKit.PDFDocument,
  characters: readonly LocatedCharacter[],
  fontSize: number,
  baselineY: number,
): void {
  const font = writeObject(pdf, {
    Type: "Font",
    Subtype: "Type3",
    FontBBox: [0, 0, UNITS_PER_EM, UNITS_PER_EM],
    FontMatrix: [1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0],
    FirstChar: 0,
    LastChar: characters.length - 1,
    Widths: characters.map(({ rect }) => (UNITS_PER_EM * rect.width) / fontSize),
    Encoding: { Differences: [0, ...characters.map(() => "empty")] },
    CharProcs: { empty: writeObject(pdf, {}, "0 0 d0") },
    ToUnicode: writeObject(pdf, {}, buildUnicodeMap(characters)),
  });
  const fontName = `Line${font.id}`;
  const codes = characters.map((_character, code) => formatHex(code, 2)).join("");
  pdf.page.fonts[fontName] = font;
  pdf.addContent(
    `BT /${fontName} ${fontSize} Tf 1 0 0 -1 ${characters[0]?.rect.x} ${baselineY} Tm <${codes}> Tj ET`,
  );
}

/**
 * Draws a line in a script that the bundled fonts lack. A page cannot read system fonts to embed them,
 * so the browser draws the line as a bitmap, under invisible characters that select and search as text.
 */
export function drawFallbackLine(pdf: PDFKit.PDFDocument, item: TextItem, baselineY: number): void {
  drawBitmap(pdf, item, baselineY);
  const characters = locateCharacters(item.line);
  const fontSize = parseFloat(item.style.fontSize);
  for (let index = 0; index < characters.length; index += MAX_GLYPH_COUNT) {
    drawInvisibleText(pdf, characters.slice(index, index + MAX_GLYPH_COUNT), fontSize, baselineY);
  }
}
