import { PDF_FONT_FAMILIES, PDF_PAGE } from "../../../../core/services/export-services";
import { palettes } from "../../../../theme/tokens";
import { FIGURE_GAP } from "../report";

const palette = palettes.light;
const SYSTEM_FONTS = "-apple-system, Roboto, Arial, sans-serif";
const BODY_FONTS = `"${PDF_FONT_FAMILIES.body}", ${SYSTEM_FONTS}`;
const HEADING_FONTS = `"${PDF_FONT_FAMILIES.heading}", ${SYSTEM_FONTS}`;

/**
 * The desktop renderer paints opaque backgrounds, bottom borders, images and text in weights 400 and 600.
 * Widths are relative because iOS lays a page out narrower, and `vh` is zero there.
 */
export const REPORT_STYLES = `
@page {
  size: A4; margin: ${PDF_PAGE.margin}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt ${BODY_FONTS}; color: ${palette.textMuted}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 13px/18px ${BODY_FONTS}; color: ${palette.text}; overflow-wrap: break-word; -webkit-text-size-adjust: none; }
.new-page { page-break-before: always; }
h1, h2, h3, .app-name, .headline, .procedure { font-family: ${HEADING_FONTS}; font-weight: 600; }
h1 { margin: 16px 0 12px; font-size: 24px; line-height: 30px; }
h2 { margin: 22px 0 8px; padding-bottom: 4px; font-size: 16px; line-height: 22px; color: ${palette.primary}; border-bottom: 1px solid ${palette.border}; }
h3 { font-size: 13px; flex-shrink: 0; }
h2, h2 + .note, .subheading, .label { page-break-after: avoid; }
header, .subheading { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
header { padding-bottom: 6px; border-bottom: 2px solid ${palette.primary}; }
.app-name { font-size: 18px; line-height: 24px; color: ${palette.primary}; }
.subheading { margin: 14px 0 6px; }
.details, .label, .note { font-size: 11.5px; line-height: 16px; color: ${palette.textMuted}; }
.note { margin: 4px 0; }
.user-text { white-space: pre-line; }
.text-block { margin: 8px 0; }
.banner { margin: 10px 0 6px; padding: 10px 14px; border-radius: 8px; color: ${palette.onPrimary}; background: ${palette.primary}; }
.headline { font-size: 40px; line-height: 46px; }
.procedure { font-size: 17px; line-height: 24px; }
.fields { display: flex; gap: 12px; margin: 6px 0; padding: 8px 14px; border-radius: 8px; background: ${palette.background}; }
.fields > div { flex: 1; min-width: 0; }
.large { font-size: 28px; line-height: 34px; }
.strong, th { font-weight: 600; }
.alert { margin: 4px 0; padding: 4px 14px; border-radius: 6px; color: ${palette.onWarningTint}; background: ${palette.warningTint}; }
table { width: 100%; margin: 8px 0; border-spacing: 0; table-layout: fixed; font-size: 12.5px; }
th, td { padding: 3px 8px; text-align: left; vertical-align: top; }
th { color: ${palette.onPrimary}; background: ${palette.primary}; }
tbody tr:nth-child(even) { background: ${palette.field}; }
tbody tr:last-child td { border-bottom: 1px solid ${palette.track}; }
.onWarningTint { color: ${palette.onWarningTint}; }
.success { color: ${palette.success}; }
.textMuted { color: ${palette.textMuted}; }
.figures { display: flex; gap: ${FIGURE_GAP}px; margin: 8px 0; }
figure { min-width: 0; }
img { display: block; width: 100%; }
figcaption { margin-top: 3px; font-size: 11.5px; line-height: 16px; }
table, img, .fields, .figures, .alert, .banner, .subheading { page-break-inside: avoid; }
`;
