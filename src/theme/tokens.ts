/** Every color, typeface and dimension of the app. Free of imports, so that domain code may use it. */

const lightPalette = {
  background: "#ECFEFF",
  bar: "#FFFFFF",
  card: "#FFFFFF",
  field: "#E8F1F6",
  border: "#A5F3FC",
  divider: "#DDF2F7",
  text: "#164E63",
  textSecondary: "#35606F",
  textMuted: "#46707F",
  primary: "#0E7490",
  onPrimary: "#FFFFFF",
  primaryTint: "#D7F5FA",
  outline: "#0E7490",
  onOutline: "#0E7490",
  selection: "#0E7490",
  onSelection: "#FFFFFF",
  track: "#D5E4EC",
  success: "#047857",
  successTint: "#D9F2E5",
  rangeBand: "#A7E3C6",
  warning: "#B45309",
  onWarningTint: "#92510A",
  warningTint: "#FDF0DC",
  danger: "#B91C1C",
  onDanger: "#FFFFFF",
  dangerTint: "#FEE2E2",
  followUp: "#4338CA",
  followUpTint: "#E0E7FF",
  backdrop: "rgba(10, 32, 41, 0.5)",
};

export type Palette = typeof lightPalette;
export type PaletteColor = keyof Palette;

const darkPalette: Palette = {
  background: "#0A2029",
  bar: "#0A2029",
  card: "#12303C",
  field: "#12303C",
  border: "rgba(255, 255, 255, 0.16)",
  divider: "rgba(255, 255, 255, 0.12)",
  text: "#FFFFFF",
  textSecondary: "#9FBFCA",
  textMuted: "#9FBFCA",
  primary: "#22D3EE",
  onPrimary: "#06222B",
  primaryTint: "#134555",
  outline: "rgba(255, 255, 255, 0.36)",
  onOutline: "#FFFFFF",
  selection: "#2A5868",
  onSelection: "#FFFFFF",
  track: "#3A505A",
  success: "#34D399",
  successTint: "#11413B",
  rangeBand: "#2B7A68",
  warning: "#FBBF24",
  onWarningTint: "#FBBF24",
  warningTint: "#273328",
  danger: "#FCA5A5",
  onDanger: "#06222B",
  dangerTint: "#3A2A32",
  followUp: "#A5B4FC",
  followUpTint: "#232F5A",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

/** Record screens are light; screens that show a radiograph are dark. */
export type Surface = "light" | "dark";

export const palettes: Record<Surface, Palette> = { light: lightPalette, dark: darkPalette };

/** Colors of shapes drawn over a radiograph. */
export const overlayColors = {
  canvas: "#000000",
  femur: "#22D3EE",
  tibia: "#34D399",
  cut: "#F0ABFC",
  reference: "#FFFFFF",
  warning: "#FBBF24",
  halo: "#04141A",
  labelBackground: "#06181F",
} as const;

/** Each name is both the font's PostScript name (iOS) and its file name (Android). */
export const fonts = {
  headingBold: "Lexend-Bold",
  heading: "Lexend-SemiBold",
  body: "SourceSans3-Regular",
  bodyStrong: "SourceSans3-SemiBold",
} as const;

/** Numbers use Source Sans 3, whose digits have equal width. */
export const typography = {
  title: { fontFamily: fonts.headingBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  valueSmall: { fontFamily: fonts.bodyStrong, fontSize: 17, lineHeight: 22 },
  value: { fontFamily: fonts.bodyStrong, fontSize: 24, lineHeight: 30 },
  valueLarge: { fontFamily: fonts.bodyStrong, fontSize: 36, lineHeight: 42 },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const radii = { sheet: 24, card: 16, button: 14, field: 12, segment: 10, pill: 999 } as const;

export const sizes = {
  header: 56,
  button: 52,
  field: 48,
  search: 46,
  touchTarget: 44,
  chip: 36,
  icon: 22,
  iconSmall: 16,
  iconStroke: 1.75,
  dialogMaxWidth: 420,
  sheetMaxWidth: 560,
  formMaxWidth: 640,
  contentMaxWidth: 1200,
  sidePanel: 360,
  wideBreakpoint: 768,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const durationsMs = { short: 150, long: 250 } as const;

export const MAX_FONT_SCALE = 2;
