import type { DateInputProps } from "./date-input.types";
import { radius, space, TARGET, typography, useTheme } from "../theme/theme";

export function DateInput({ mode, label, value, onChange, onSubmit }: DateInputProps) {
  const { colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => {
        if (event.key !== "Enter" || !onSubmit) return;
        event.preventDefault();
        onSubmit();
      }}
      style={{
        boxSizing: "border-box",
        minHeight: TARGET,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.line}`,
        borderRadius: radius.md,
        background: colors.card,
        color: colors.text,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
