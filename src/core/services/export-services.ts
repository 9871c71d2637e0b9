import type { View } from "react-native";
import type { Size } from "../geometry/rect";

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 40 } as const;

/** Replaces `src` on the `img` elements of a PDF's HTML. Its value is the store path of a JPEG. */
export const PDF_IMAGE_ATTRIBUTE = "data-store-path";

/** Font families that only the desktop renderer provides. Phones fall back to system fonts. */
export const PDF_FONT_FAMILIES = { heading: "Lexend", body: "Source Sans 3" } as const;

export interface CaptureTarget {
  /** The store path of the file to create. */
  path: string;
  /** In pixels. */
  size: Size;
  format: "png" | "jpg";
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface ImageInspection extends Size {
  /** True when the whole image is transparent, black or white. */
  isBlank: boolean;
}

export interface ViewCapture {
  /** Returns the number of captured pixels per layout point. */
  getPixelRatio(): number;
  /** Replaces the core service of this name inside a view that is mounted only to be captured. */
  resolveImageUri(path: string): Promise<string>;
  /** `view` must measure `target.size` divided by the pixel ratio. */
  captureView(view: View, target: CaptureTarget): Promise<void>;
  /** Decodes the image at the store path `path`. A capture can succeed and still be wrong. */
  inspectImage(path: string): Promise<ImageInspection>;
}

export interface PdfRenderer {
  /** Prints `html` on `PDF_PAGE` pages to the store path `destinationPath`. A failure leaves no file. */
  renderPdf(html: string, destinationPath: string): Promise<void>;
}

export interface ShareSheet {
  /** Hands over the file at the store path `path`. Resolves on cancellation too; rejects on refusal. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface ExportServices {
  viewCapture: ViewCapture;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
}
