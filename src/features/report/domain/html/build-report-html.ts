import escapeHtml from "escape-html";
import { PDF_IMAGE_ATTRIBUTE } from "../../../../core/services/export-services";
import {
  PAGE_CONTENT_WIDTH,
  type BlockOfKind,
  type Report,
  type ReportBlock,
  type ReportCell,
  type ReportField,
  type ReportFigure,
} from "../report";
import { REPORT_STYLES } from "./report-styles";

/** The store path of each figure's JPEG. */
export type FigurePaths = ReadonlyMap<ReportFigure, string>;

// The phones' web views have scripts and network access enabled.
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** All text of the body is escaped here. */
function renderText(tag: string, className: string, text: string): string {
  return `<${tag} class="${className}" dir="auto">${escapeHtml(text)}</${tag}>`;
}

function renderGroup(tag: string, className: string, children: readonly string[]): string {
  return `<${tag} class="${className}">${children.join("")}</${tag}>`;
}

function renderLabeledText(label: string, className: string, text: string): string[] {
  return [renderText("p", "label", label), renderText("p", className, text)];
}

function renderField({ label, value, isLarge }: ReportField): string {
  return renderGroup("div", "", renderLabeledText(label, isLarge ? "strong large" : "strong", value));
}

function renderCell({ text, color, isStrong }: ReportCell): string {
  return renderText("td", [color, isStrong && "strong"].filter(Boolean).join(" "), text);
}

function renderTable({ columns, rows }: BlockOfKind<"table">): string {
  const headerCells = columns.map(({ title }) => renderText("th", "", title));
  const bodyRows = rows.map((cells) => renderGroup("tr", "", cells.map(renderCell)));
  return renderGroup("table", "", [
    ...columns.map(({ widthPct }) => `<col style="width: ${widthPct}%">`),
    renderGroup("thead", "", [renderGroup("tr", "", headerCells)]),
    renderGroup("tbody", "", bodyRows),
  ]);
}

function renderFigure(figure: ReportFigure, figurePaths: FigurePaths): string {
  const { width, height, caption, userTexts } = figure;
  const path = figurePaths.get(figure);
  if (path === undefined)
    throw new Error(`figurePaths lacks the figure with width=${width}, height=${height}`);
  const image = `<img ${PDF_IMAGE_ATTRIBUTE}="${path}" style="aspect-ratio: ${width} / ${height}">`;
  const captionHtml = renderGroup("figcaption", "", [
    renderText("p", "strong", caption),
    ...userTexts.map((text) => renderText("p", "user-text", text)),
  ]);
  // Under a chart, the caption reads as the title of the next chart.
  const content = figure.trend ? captionHtml + image : image + captionHtml;
  return `<figure style="width: ${((100 * width) / PAGE_CONTENT_WIDTH).toFixed(2)}%">${content}</figure>`;
}

function renderBlock(block: ReportBlock, figurePaths: FigurePaths): string {
  switch (block.kind) {
    case "masthead":
      return renderGroup("header", "", [
        renderText("p", "app-name", block.appName),
        renderText("p", "details", block.details),
      ]);
    case "title":
      return renderText("h1", "", block.userText);
    case "heading":
      return renderText("h2", "", block.text);
    case "subheading":
      return renderGroup("div", "subheading", [
        renderText("h3", "", block.text),
        renderText("p", "details", block.details),
      ]);
    case "banner":
      return renderGroup("div", "banner", [
        renderText("p", "headline", block.headline),
        renderText("p", "procedure", block.text),
        renderText("p", "", block.userText),
      ]);
    case "fields":
      return renderGroup("div", "fields", block.fields.map(renderField));
    case "userText":
      return renderGroup("div", "text-block", renderLabeledText(block.label, "user-text", block.userText));
    case "note":
      return renderText("p", "note", block.text);
    case "warning":
      return renderText("p", "alert strong", block.text);
    case "table":
      return renderTable(block);
    case "figures":
      return renderGroup(
        "div",
        "figures",
        block.figures.map((figure) => renderFigure(figure, figurePaths)),
      );
  }
}

/** Returns the document that every platform prints. */
export function buildReportHtml({ title, language, sections }: Report, figurePaths: FigurePaths): string {
  const body = sections.map(({ blocks, hasOwnPage }, index) => {
    const startsPage = hasOwnPage || sections[index - 1]?.hasOwnPage;
    const children = blocks.map((block) => renderBlock(block, figurePaths));
    return renderGroup("section", startsPage ? "new-page" : "", children);
  });
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>${body.join("")}</body>
</html>`;
}
