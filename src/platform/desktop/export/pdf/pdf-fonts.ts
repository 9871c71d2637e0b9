import { create as parseFont, type Font } from "fontkit";
import { PDF_FONT_FAMILIES } from "../../../../core/services/export-services";
import { fonts } from "../../../../theme/tokens";

export interface PdfFont {
  name: string;
  family: string;
  weight: number;
  bytes: Uint8Array<ArrayBuffer>;
  glyphs: Font;
}

export type PdfFonts = Record<"heading" | "body" | "bodyStrong", PdfFont>;

const REGULAR_WEIGHT = 400;
const STRONG_WEIGHT = 600;

async function loadPdfFont(name: string, family: string, weight: number): Promise<PdfFont> {
  const response = await fetch(`/assets/fonts/${name}.ttf`);
  if (!response.ok) throw new Error(`Font request failed: name=${name}, status=${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { name, family, weight, bytes, glyphs: parseFont(bytes as Buffer) as Font };
}

export async function loadPdfFonts(): Promise<PdfFonts> {
  const [heading, body, bodyStrong] = await Promise.all([
    loadPdfFont(fonts.heading, PDF_FONT_FAMILIES.heading, STRONG_WEIGHT),
    loadPdfFont(fonts.body, PDF_FONT_FAMILIES.body, REGULAR_WEIGHT),
    loadPdfFont(fonts.bodyStrong, PDF_FONT_FAMILIES.body, STRONG_WEIGHT),
  ]);
  return { heading, body, bodyStrong };
}

/** Returns the font that the browser chose for text with the computed style `style`. */
export function selectFont(pdfFonts: PdfFonts, style: CSSStyleDeclaration): PdfFont {
  if (style.fontFamily.includes(PDF_FONT_FAMILIES.heading)) return pdfFonts.heading;
  return Number(style.fontWeight) >= STRONG_WEIGHT ? pdfFonts.bodyStrong : pdfFonts.body;
}

export function hasAllGlyphs(font: PdfFont, text: string): boolean {
  return [...text].every((character) => font.glyphs.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}
