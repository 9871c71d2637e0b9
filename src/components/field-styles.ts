import { createStylesHook } from "../theme/surface";
import { radii, sizes, spacing, typography } from "../theme/tokens";

/** The filled box and the text of every input control. */
export const useFieldStyles = createStylesHook((palette) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: palette.field,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.field,
  },
  focused: {
    borderColor: palette.primary,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: palette.primary,
  },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
}));
