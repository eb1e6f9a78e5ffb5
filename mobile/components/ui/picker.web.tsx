import type { ReactNode } from "react";
import { useTheme } from "@/lib/theme/theme";
import type { PickerProps } from "./picker-props";

export function Picker({ label, mode, value, onChange, min, max }: PickerProps): ReactNode {
  const { colours, shape, type } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: shape.target + 4,
        padding: "10px 12px",
        border: `1px solid ${colours.outline}`,
        borderRadius: shape.control,
        background: colours.card,
        color: colours.text,
        fontFamily: type.lead.fontFamily,
        fontSize: `min(${type.lead.fontSize}px, 8vw)`,
      }}
    />
  );
}
