import type { Size } from "../../../core/geometry/rect";
import type { Scene } from "../../canvas/domain/scene";
import type { Trend } from "../../comparison/domain/trends";

/** The width of a page's content. Report lengths are in CSS pixels. */
export const PAGE_CONTENT_WIDTH = 686;
export const FIGURE_GAP = 8;

interface FigureFrame extends Size {
  /** The scale of lines and labels at `width`. */
  overlayScale: number;
}

/** A radiograph or a chart that keeps its proportions, lines and labels included, at any size. */
export type Figure = FigureFrame & ({ scene: Scene; trend?: never } | { trend: Trend; scene?: never });

export type ReportFigure = Figure & {
  caption: string;
  /** What the user wrote about or on the picture. */
  userTexts: string[];
  /** A smaller file for the preview, which shows many figures at once. */
  previewPath?: string;
  /** Figures of the Images section lose resolution independently of plans and charts. */
  isGalleryImage?: boolean;
};

export interface ReportField {
  label: string;
  value: string;
  isLarge?: boolean;
  isUserText?: boolean;
}

export interface ReportCell {
  text: string;
  color?: "onWarningTint" | "success" | "textMuted";
  isStrong?: boolean;
}

/** The HTML builder and the preview render the same blocks, so the preview matches the file. */
export type ReportBlock =
  | { kind: "masthead"; appName: string; details: string }
  | { kind: "title"; userText: string }
  | { kind: "heading"; text: string }
  | { kind: "subheading"; text: string; details: string }
  | { kind: "banner"; headline: string; text: string; userText: string }
  | { kind: "fields"; fields: ReportField[] }
  | { kind: "userText"; label: string; userText: string }
  | { kind: "note"; text: string }
  | { kind: "warning"; text: string }
  | { kind: "table"; columns: { title: string; widthPct: number }[]; rows: ReportCell[][] }
  | { kind: "figures"; figures: ReportFigure[] };

export type BlockOfKind<Kind extends ReportBlock["kind"]> = Extract<ReportBlock, { kind: Kind }>;

export interface ReportSection {
  blocks: ReportBlock[];
  /** No other section shares this section's page. */
  hasOwnPage?: boolean;
}

export interface Report {
  /** Becomes the PDF's metadata, so it holds no patient text. */
  title: string;
  language: string;
  sections: ReportSection[];
}

export function listBlocks(report: Report): ReportBlock[] {
  return report.sections.flatMap((section) => section.blocks);
}

export function listFigures(report: Report): ReportFigure[] {
  return listBlocks(report).flatMap((block) => (block.kind === "figures" ? block.figures : []));
}

export function listUserTexts(block: ReportBlock): string[] {
  if (block.kind === "figures") return block.figures.flatMap((figure) => figure.userTexts);
  if (block.kind === "fields") return block.fields.flatMap((field) => (field.isUserText ? field.value : []));
  return "userText" in block ? [block.userText] : [];
}

/** Returns no block for an empty text. */
export function buildUserTextBlocks(label: string, userText: string | null): ReportBlock[] {
  return userText ? [{ kind: "userText", label, userText }] : [];
}
