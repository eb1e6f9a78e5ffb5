import type { Band, Subscale } from "@focus/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Hint } from "@/components/ui/text";
import { useTheme } from "@/lib/theme/theme";
import { TONES, type Colour, type Tone } from "@/lib/theme/tokens";

export const SUBSCALE_COLOURS = { inattention: "teal", hyperactivity: "accent" } as const satisfies Record<
  Subscale,
  Colour
>;

export const BAND_TONES = { typical: "good", elevated: "amber", high: "error" } as const satisfies Record<
  Band,
  Tone
>;

export const bandGround = (band: Band): Colour => TONES[BAND_TONES[band]].ground;

export const GRID_DASH = "4 4";

interface MarkProps {
  colour: Colour;
  /** The fill, when it differs from the edge. */
  fill?: Colour;
  square?: boolean;
  size?: number;
}

export function Mark({ colour, fill = colour, square, size = 12 }: MarkProps): ReactNode {
  const { colours } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: square ? 2 : size / 2,
    borderWidth: size > 12 ? 2.5 : 1.5,
  };
  return <View style={[shape, { borderColor: colours[colour], backgroundColor: colours[fill] }]} />;
}

/** One entry of a chart's legend. */
export function Key({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" }}>
      {children}
      <Hint>{label}</Hint>
    </View>
  );
}
