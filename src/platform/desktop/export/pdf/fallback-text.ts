import type { TextItem } from "./page-layout";
import { getLineText, locateCharacters } from "../text-lines";

/** Bitmap pixels per CSS pixel: 384 dpi. */
const BITMAP_SCALE = 4;
/** Room for glyphs that extend beyond the line box. */
const BITMAP_PADDING_PX = 4;
const BLOCK_LENGTH = 256;

/**
 * Draws lines in scripts that the bundled fonts lack. A page cannot read system fonts to embed them,
 * so the browser draws the line as a bitmap, under invisible characters that select and search as text.
 */
export class FallbackTextPainter {
  private readonly fontReferences = new Map<number, PDFKit.PDFKitReference>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  drawLine(item: TextItem, baselineY: number): void {
    this.drawBitmap(item, baselineY);
    const fontSize = parseFloat(item.style.fontSize);
    this.pdf.addContent("BT");
    for (const { character, rect } of locateCharacters(item.line)) {
      const codePoints = Array.from(character, (symbol) => symbol.codePointAt(0) ?? 0);
      const matrix = [rect.width / codePoints.length, 0, 0, -fontSize, rect.x, baselineY];
      this.pdf.addContent(`${matrix.map((value) => value.toFixed(3)).join(" ")} Tm`);
      for (const codePoint of codePoints) {
        const fontName = this.addBlockFont(Math.floor(codePoint / BLOCK_LENGTH));
        this.pdf.addContent(`/${fontName} 1 Tf <${formatHex(codePoint % BLOCK_LENGTH, 2)}> Tj`);
      }
    }
    this.pdf.addContent("ET");
  }

  private drawBitmap({ rect, line, style }: TextItem, baselineY: number): void {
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
    context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
    context.fillStyle = style.color;
    context.direction = style.direction as CanvasDirection;
    context.textAlign = "left";
    context.textRendering = "geometricPrecision";
    context.fillText(getLineText(line), BITMAP_PADDING_PX, baselineY - y, rect.width);
    this.pdf.image(canvas.toDataURL(), x, y, { width, height });
  }

  /** Adds to the current page the font for 256 code points, and returns its resource name. */
  private addBlockFont(blockIndex: number): string {
    const reference = this.fontReferences.get(blockIndex) ?? this.writeBlockFont(blockIndex);
    this.fontReferences.set(blockIndex, reference);
    const fontName = `Block${blockIndex}`;
    this.pdf.page.fonts[fontName] = reference;
    return fontName;
  }

  /** Writes a Type 3 font whose glyphs are empty, one em wide, and mapped to the block's code points. */
  private writeBlockFont(blockIndex: number): PDFKit.PDFKitReference {
    const firstCodeUnits = String.fromCodePoint(blockIndex * BLOCK_LENGTH)
      .split("")
      .map((codeUnit) => formatHex(codeUnit.charCodeAt(0), 4));
    const unicodeMap = [
      "/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapType 2 def /CMapName /Block def",
      "1 begincodespacerange <00> <ff> endcodespacerange",
      `1 beginbfrange <00> <ff> <${firstCodeUnits.join("")}> endbfrange`,
      "endcmap CMapName currentdict /CMap defineresource pop end end",
    ];
    return this.writeObject({
      Type: "Font",
      Subtype: "Type3",
      FontBBox: [0, -200, 1000, 800],
      FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
      FirstChar: 0,
      LastChar: BLOCK_LENGTH - 1,
      Widths: Array(BLOCK_LENGTH).fill(1000),
      Encoding: { Differences: [0, ...Array(BLOCK_LENGTH).fill("empty")] },
      CharProcs: { empty: this.writeObject({}, "1000 0 d0") },
      ToUnicode: this.writeObject({}, unicodeMap.join("\n")),
    });
  }

  private writeObject(dictionary: object, stream?: string): PDFKit.PDFKitReference {
    const reference = this.pdf.ref(dictionary);
    reference.end(stream);
    return reference;
  }
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, "0");
}
