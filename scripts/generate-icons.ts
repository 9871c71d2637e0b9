// Writes every app icon and the launch image from branding/icon.svg.
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import sharp from "sharp";
import { palettes } from "../src/theme/tokens";

interface IconFile {
  path: string;
  sizePx: number;
  /** The mark's share of the icon's width. */
  markFraction: number;
  isOpaque?: boolean;
}

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_DIRECTORY = "android/app/src/main/res";
const IOS_DIRECTORY = "ios/Osteaxis/Images.xcassets";

const ICON_FILES: IconFile[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      markFraction: 0.92,
    },
    // Launchers may mask an adaptive icon down to the central 66 of its 108 dp.
    {
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      markFraction: 0.54,
    },
  ]),
  { path: `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, sizePx: 1024, markFraction: 0.78, isOpaque: true },
  { path: `${IOS_DIRECTORY}/LaunchMark.imageset/mark.png`, sizePx: 336, markFraction: 1 },
  { path: "desktop/public/icon-192.png", sizePx: 192, markFraction: 1 },
  { path: "desktop/public/icon-512.png", sizePx: 512, markFraction: 1 },
  { path: "desktop/public/icon-maskable.png", sizePx: 512, markFraction: 0.72, isOpaque: true },
];

async function writeIcon({ path, sizePx, markFraction, isOpaque }: IconFile): Promise<void> {
  const mark = await sharp("branding/icon.svg")
    .resize(Math.round(sizePx * markFraction))
    .toBuffer();
  const background = isOpaque ? palettes.dark.background : "transparent";
  const icon = sharp({ create: { width: sizePx, height: sizePx, channels: 4, background } }).composite([
    { input: mark },
  ]);
  await mkdir(dirname(path), { recursive: true });
  // The App Store rejects an icon with an alpha channel.
  await (isOpaque ? icon.removeAlpha() : icon).png().toFile(path);
}

void Promise.all(ICON_FILES.map(writeIcon));
