import { PDF_IMAGE_ATTRIBUTE, PDF_PAGE } from "../../../../core/services/export-services";
import type { PdfFonts } from "./pdf-fonts";
import { getLineRect, splitIntoLines, type TextLine } from "../text-lines";

export const POINTS_PER_CSS_PIXEL = 0.75;
/** Pages lie side by side as CSS columns, this many CSS pixels apart. */
export const PAGE_PITCH_PX = 1000;

const CONTENT_WIDTH_PX = Math.floor((PDF_PAGE.width - 2 * PDF_PAGE.margin) / POINTS_PER_CSS_PIXEL);
const CONTENT_HEIGHT_PX = Math.floor((PDF_PAGE.height - 2 * PDF_PAGE.margin) / POINTS_PER_CSS_PIXEL);
const TRANSPARENT_COLOR = "rgba(0, 0, 0, 0)";

export interface TextItem {
  kind: "text";
  rect: DOMRect;
  line: TextLine;
  style: CSSStyleDeclaration;
}

/** Something to paint. `rect` is in the CSS pixels of the layout frame. */
export type PageItem =
  | { kind: "fill"; rect: DOMRect; color: string; cornerRadius: number }
  | { kind: "image"; rect: DOMRect; path: string }
  | TextItem;

/** Loads `html` into `frame` and lets the browser break it into one column per page. */
export async function layOutDocument(
  frame: HTMLIFrameElement,
  html: string,
  pdfFonts: PdfFonts,
): Promise<Document> {
  frame.ariaHidden = "true";
  frame.style.cssText = `position: fixed; visibility: hidden; width: ${PAGE_PITCH_PX}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const frameDocument = frame.contentDocument;
  if (frameDocument === null) throw new Error("The layout frame has no contentDocument");

  for (const { family, bytes, weight } of Object.values(pdfFonts)) {
    frameDocument.fonts.add(await new FontFace(family, bytes, { weight: String(weight) }).load());
  }
  // `geometricPrecision` turns hinting off, so that a line is as wide here as in the PDF.
  frameDocument.body.style.cssText = `
    width: ${CONTENT_WIDTH_PX}px; height: ${CONTENT_HEIGHT_PX}px; text-rendering: geometricPrecision;
    column-width: ${CONTENT_WIDTH_PX}px; column-gap: ${PAGE_PITCH_PX - CONTENT_WIDTH_PX}px; column-fill: auto`;
  const pageStarts = [...frameDocument.body.querySelectorAll<HTMLElement>("*")].filter(
    (element) => getComputedStyle(element).breakBefore === "page",
  );
  for (const element of pageStarts) element.style.breakBefore = "column";
  return frameDocument;
}

/** Supports what the report uses: backgrounds, bottom borders and images. */
function listBoxItems(element: Element, style: CSSStyleDeclaration): PageItem[] {
  const path = element.getAttribute(PDF_IMAGE_ATTRIBUTE);
  const borderWidth = parseFloat(style.borderBottomWidth);
  const hasBackground = style.backgroundColor !== TRANSPARENT_COLOR;
  if (!hasBackground && borderWidth === 0 && path === null) return [];
  const items: PageItem[] = [];
  for (const rect of element.getClientRects()) {
    if (hasBackground) {
      const cornerRadius = parseFloat(style.borderTopLeftRadius);
      items.push({ kind: "fill", rect, color: style.backgroundColor, cornerRadius });
    }
    if (borderWidth > 0) {
      const borderRect = new DOMRect(rect.x, rect.bottom - borderWidth, rect.width, borderWidth);
      items.push({ kind: "fill", rect: borderRect, color: style.borderBottomColor, cornerRadius: 0 });
    }
    if (path !== null) items.push({ kind: "image", rect, path });
  }
  return items;
}

function listTextItems(node: Text, style: CSSStyleDeclaration): PageItem[] {
  return splitIntoLines(node).flatMap((line) => {
    const rect = getLineRect(line);
    return rect === null ? [] : [{ kind: "text", rect, line, style }];
  });
}

function listItems(element: Element): PageItem[] {
  const style = getComputedStyle(element);
  const childItems = [...element.childNodes].flatMap((child) =>
    child.nodeType === Node.TEXT_NODE ? listTextItems(child as Text, style) : listItems(child as Element),
  );
  return [...listBoxItems(element, style), ...childItems];
}

/** Returns the items of each page in painting order. */
export function listPages(frameDocument: Document): PageItem[][] {
  const pages: PageItem[][] = [];
  for (const item of listItems(frameDocument.body)) {
    const pageIndex = Math.floor((item.rect.x + item.rect.width / 2) / PAGE_PITCH_PX);
    (pages[pageIndex] ??= []).push(item);
  }
  return Array.from(pages, (items = []) => items);
}
