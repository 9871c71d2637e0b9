import PDFDocument from "pdfkit";
import { PDF_PAGE } from "../../../../core/services/export-services";
import { palettes } from "../../../../theme/tokens";
import { getStoreFile, writeStoreFile } from "../../core/desktop-file-store";
import { drawFallbackLine } from "./fallback-text";
import {
  layOutDocument,
  listPages,
  PAGE_PITCH_PX,
  POINTS_PER_CSS_PIXEL,
  type PageItem,
  type TextItem,
} from "./page-layout";
import { hasAllGlyphs, loadPdfFonts, selectFont, type PdfFonts } from "./pdf-fonts";
import { getLineText } from "../text-lines";

const PAGE_NUMBER_FONT_SIZE = 8;

interface Painter {
  pdf: PDFKit.PDFDocument;
  pdfFonts: PdfFonts;
}

/** `cssColor` is a computed color: "rgb(22, 78, 99)". */
function parseColor(cssColor: string): [number, number, number] {
  const [red = 0, green = 0, blue = 0] = cssColor.match(/\d+/g)?.map(Number) ?? [];
  return [red, green, blue];
}

function drawText({ pdf, pdfFonts }: Painter, item: TextItem): void {
  const font = selectFont(pdfFonts, item.style);
  const text = getLineText(item.line);
  const { ascent, descent } = font.glyphs;
  const baselineY = item.rect.y + (item.rect.height * ascent) / (ascent - descent);
  if (!hasAllGlyphs(font, text)) return drawFallbackLine(pdf, item, baselineY);
  pdf.font(font.name, parseFloat(item.style.fontSize)).fillColor(parseColor(item.style.color));
  pdf.text(text, item.rect.x, baselineY, { lineBreak: false, baseline: "alphabetic" });
}

async function drawItem(painter: Painter, item: PageItem): Promise<void> {
  const { x, y, width, height } = item.rect;
  switch (item.kind) {
    case "fill":
      if (item.cornerRadius === 0) painter.pdf.rect(x, y, width, height);
      else painter.pdf.roundedRect(x, y, width, height, item.cornerRadius);
      painter.pdf.fill(parseColor(item.color));
      break;
    case "image":
      painter.pdf.image(await (await getStoreFile(item.path)).arrayBuffer(), x, y, { width, height });
      break;
    case "text":
      drawText(painter, item);
  }
}

function drawPageNumber({ pdf, pdfFonts }: Painter, text: string): void {
  pdf.font(pdfFonts.body.name, PAGE_NUMBER_FONT_SIZE).fillColor(palettes.light.textMuted);
  const x = PDF_PAGE.width - PDF_PAGE.margin - pdf.widthOfString(text);
  pdf.text(text, x, PDF_PAGE.height - PDF_PAGE.margin / 2, { lineBreak: false, baseline: "middle" });
}

async function drawPage(painter: Painter, items: readonly PageItem[], pageIndex: number): Promise<void> {
  const { pdf } = painter;
  pdf.addPage({ size: [PDF_PAGE.width, PDF_PAGE.height], margin: 0 }).save();
  pdf.translate(PDF_PAGE.margin, PDF_PAGE.margin).scale(POINTS_PER_CSS_PIXEL);
  pdf.translate(-pageIndex * PAGE_PITCH_PX, 0);
  for (const item of items) await drawItem(painter, item);
  pdf.restore();
}

/** Draws each page only when the reader has consumed the previous one, so that memory stays constant. */
function createPdfStream(frameDocument: Document, pdfFonts: PdfFonts): ReadableStream<Uint8Array> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // The browser build of PDFKit has no default font.
    font: "",
    pdfVersion: "1.4",
    lang: frameDocument.documentElement.lang,
    info: { Title: frameDocument.title, Creator: "Osteaxis" },
  });
  for (const { name, bytes } of Object.values(pdfFonts)) pdf.registerFont(name, bytes);
  const painter = { pdf, pdfFonts };
  const pages = listPages(frameDocument);
  let pageIndex = 0;

  return new ReadableStream({
    start(controller) {
      pdf.on("data", (chunk: Uint8Array) => controller.enqueue(chunk));
      pdf.on("end", () => controller.close());
    },
    async pull() {
      const items = pages[pageIndex];
      if (items === undefined) return;
      await drawPage(painter, items, pageIndex);
      pageIndex += 1;
      drawPageNumber(painter, `${pageIndex} / ${pages.length}`);
      pdf.flushPages();
      if (pageIndex === pages.length) pdf.end();
    },
    cancel: () => void pdf.pause(),
  });
}

/** The browser lays `html` out, as a phone's web view does, and PDFKit paints the resulting boxes and lines. */
export async function renderPdf(html: string, destinationPath: string): Promise<void> {
  const pdfFonts = await loadPdfFonts();
  const frame = document.createElement("iframe");
  try {
    const frameDocument = await layOutDocument(frame, html, pdfFonts);
    await writeStoreFile(destinationPath, createPdfStream(frameDocument, pdfFonts));
  } finally {
    frame.remove();
  }
}
