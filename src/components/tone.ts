import type { PaletteColor } from "../theme/tokens";

export type Tone = "primary" | "success" | "warning" | "danger" | "followUp" | "neutral";

/** Pairs with a contrast of at least 4.5:1 on both surfaces. */
export const TONE_COLORS: Record<Tone, { content: PaletteColor; background: PaletteColor }> = {
  primary: { content: "primary", background: "primaryTint" },
  success: { content: "success", background: "successTint" },
  warning: { content: "onWarningTint", background: "warningTint" },
  danger: { content: "danger", background: "dangerTint" },
  followUp: { content: "followUp", background: "followUpTint" },
  neutral: { content: "textSecondary", background: "field" },
};
