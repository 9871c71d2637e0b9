import sharp, { type Sharp } from "sharp";
import type { Point } from "../../src/core/geometry/point";
import type { Size } from "../../src/core/geometry/rect";

/** Each dot has a color channel of its own, which identifies it after any flip or rotation. */
const DOTS = [
  { channel: "red", color: "#ff0000" },
  { channel: "green", color: "#00ff00" },
  { channel: "blue", color: "#0000ff" },
] as const;

/** Returns a black image with a dot at each of three `centers`. */
export function createDotImage({ width, height }: Size, centers: readonly Point[]): Sharp {
  const circles = centers.map(
    ({ x, y }, index) => `<circle cx="${x}" cy="${y}" r="12" fill="${DOTS[index]?.color}"/>`,
  );
  const shapes = `<rect width="100%" height="100%"/>${circles.join("")}`;
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

async function locateDot(bytes: Uint8Array, channel: (typeof DOTS)[number]["channel"]): Promise<Point> {
  const { data, info } = await sharp(bytes)
    .extractChannel(channel)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const indices = [...data.keys()].filter((index) => data.readUInt8(index) > 127);
  return {
    x: computeMean(indices.map((index) => (index % info.width) + 0.5)),
    y: computeMean(indices.map((index) => Math.floor(index / info.width) + 0.5)),
  };
}

/** Returns the centers of the dots of `createDotImage`, in their order. Ignores any EXIF orientation. */
export function locateDots(bytes: Uint8Array): Promise<Point[]> {
  return Promise.all(DOTS.map(({ channel }) => locateDot(bytes, channel)));
}
