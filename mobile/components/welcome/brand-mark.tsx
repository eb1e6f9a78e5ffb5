import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useTheme } from "@/lib/theme/theme";

/** Three arcs, for home, school and clinic, around one person. The same drawing as `assets/mark.svg`. */
export function BrandMark(): ReactNode {
  const { colours } = useTheme();
  return (
    <Svg width={56} height={56} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={18} fill={colours.accentTint} />
      <Path
        d="M32.1 13.6A15 15 0 0 1 42.5 31.6M38.4 38.8A15 15 0 0 1 17.6 38.8M13.5 31.6A15 15 0 0 1 23.9 13.6"
        fill="none"
        stroke={colours.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={28} cy={28} r={6} fill={colours.teal} />
    </Svg>
  );
}
