import { useContext, type ReactElement } from "react";
import type { DateFieldProps } from "../../../core/services/core-services";
import { SurfaceContext, usePalette } from "../../../theme/surface";
import { radii, sizes, spacing, typography } from "../../../theme/tokens";

export function DesktopDateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const palette = usePalette();
  const surface = useContext(SurfaceContext);
  return (
    <input
      type="date"
      aria-label={label}
      autoComplete="off"
      max="9999-12-31"
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: sizes.field,
        paddingInline: spacing.md,
        border: `1px solid ${palette.border}`,
        borderRadius: radii.field,
        background: palette.field,
        color: palette.text,
        colorScheme: surface,
        outlineColor: palette.primary,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
      }}
    />
  );
}
