import { getStoreFile } from "../core/desktop-file-store";
import { getPlaceholderPath } from "./placeholder-uri";
import { applyTextStyle, getLineRect, getLineText, splitIntoLines } from "./text-lines";

interface Painter {
  context: OffscreenCanvasRenderingContext2D;
  transforms: ReadonlyMap<Element, DOMMatrix>;
  pictures: ReadonlyMap<Element, CanvasImageSource>;
}

function drawText({ context }: Painter, node: Text, style: CSSStyleDeclaration): void {
  applyTextStyle(context, style);
  for (const line of splitIntoLines(node)) {
    const rect = getLineRect(line);
    const text = getLineText(line);
    if (rect) context.fillText(text, rect.x, rect.y + context.measureText(text).fontBoundingBoxAscent);
  }
}

function createBoxPath({ x, y, width, height }: DOMRect, style: CSSStyleDeclaration, inset = 0): Path2D {
  const path = new Path2D();
  const radius = Math.max(0, parseFloat(style.borderTopLeftRadius) - inset);
  path.roundRect(x + inset, y + inset, width - 2 * inset, height - 2 * inset, radius);
  return path;
}

function drawBox({ context }: Painter, rect: DOMRect, style: CSSStyleDeclaration): void {
  context.fillStyle = style.backgroundColor;
  context.fill(createBoxPath(rect, style));
  const borderWidth = parseFloat(style.borderTopWidth);
  if (borderWidth === 0) return;
  context.lineWidth = borderWidth;
  context.strokeStyle = style.borderTopColor;
  context.stroke(createBoxPath(rect, style, borderWidth / 2));
}

function applyTransform(
  { context }: Painter,
  matrix: DOMMatrix,
  rect: DOMRect,
  style: CSSStyleDeclaration,
): void {
  const [originX = 0, originY = 0] = style.transformOrigin.split(" ").map(parseFloat);
  context.translate(rect.x + originX, rect.y + originY);
  context.transform(matrix.a, matrix.b, matrix.c, matrix.d, matrix.e, matrix.f);
  context.translate(-rect.x - originX, -rect.y - originY);
}

function drawElement(painter: Painter, element: Element): void {
  const { context, transforms, pictures } = painter;
  const style = getComputedStyle(element);
  const rect = element.getBoundingClientRect();
  const picture = pictures.get(element);
  context.save();
  context.globalAlpha *= Number(style.opacity);
  applyTransform(painter, transforms.get(element) ?? new DOMMatrix(), rect, style);
  drawBox(painter, rect, style);
  if (style.overflow === "hidden") context.clip(createBoxPath(rect, style));
  if (picture) {
    context.drawImage(picture, rect.x, rect.y, rect.width, rect.height);
  } else {
    for (const child of element.childNodes) {
      if (child instanceof Text) drawText(painter, child, style);
      if (child instanceof Element) drawElement(painter, child);
    }
  }
  context.restore();
}

async function loadSvg(svg: SVGSVGElement): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(
    new Blob([new XMLSerializer().serializeToString(svg)], { type: "image/svg+xml" }),
  );
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

/** Decodes every `Svg` and `Image` under `root`. The copies of an image in a simulation share one bitmap. */
async function loadPictures(root: HTMLElement): Promise<Map<Element, CanvasImageSource>> {
  const pictures = new Map<Element, CanvasImageSource>();
  const bitmaps = new Map<string, ImageBitmap>();
  for (const svg of root.querySelectorAll("svg")) pictures.set(svg, await loadSvg(svg));
  for (const element of root.querySelectorAll("div")) {
    // react-native-web shows an `Image` as a background.
    const url = /^url\("(.+)"\)$/.exec(element.style.backgroundImage)?.[1];
    if (url === undefined) continue;
    const bitmap = bitmaps.get(url) ?? (await createImageBitmap(await getStoreFile(getPlaceholderPath(url))));
    bitmaps.set(url, bitmap);
    pictures.set(element, bitmap);
  }
  return pictures;
}

/** Removes and returns the transforms under `root`, after which the browser reports exact layout boxes. */
function extractTransforms(root: HTMLElement): Map<Element, DOMMatrix> {
  const elements = [...root.querySelectorAll("*")].filter((element) => element instanceof HTMLElement);
  const transforms = new Map(
    elements.map((element) => [element, new DOMMatrix(getComputedStyle(element).transform)]),
  );
  for (const element of elements) element.style.transform = "none";
  return transforms;
}

/**
 * Paints the DOM of `View`, `Text`, `Svg` and stretched `Image` components. DOM screenshot libraries
 * pass each radiograph through a data URL, which is slow and stays in the browser's memory cache.
 */
export async function paintElement(
  context: OffscreenCanvasRenderingContext2D,
  element: HTMLElement,
): Promise<void> {
  const copy = element.cloneNode(true) as HTMLElement;
  const pictures = await loadPictures(copy);
  // Nothing below awaits: a change of layout between two boxes would shift a mask against its image.
  element.after(copy);
  try {
    const transforms = extractTransforms(copy);
    const { x, y } = copy.getBoundingClientRect();
    context.imageSmoothingQuality = "medium";
    context.translate(-x, -y);
    drawElement({ context, transforms, pictures }, copy);
  } finally {
    copy.remove();
    for (const picture of pictures.values()) if (picture instanceof ImageBitmap) picture.close();
  }
}
