import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useTheme } from "@/lib/theme/theme";

type GlyphName = keyof typeof Ionicons.glyphMap;

const isGlyph = (name: string): name is GlyphName => Object.hasOwn(Ionicons.glyphMap, name);

/** The picture of a task, reward or activity, by its Ionicons name. */
export function Glyph({ name, size }: { name: string; size?: number }): ReactNode {
  const { colours, shape } = useTheme();
  return (
    <Ionicons
      name={isGlyph(name) ? name : "star"}
      size={size ?? shape.icon}
      color={colours.accent}
      aria-hidden
    />
  );
}

/** Fetches the icon font ahead of its first use, which may come when the browser is offline. */
export function useGlyphFont(): void {
  useFonts(Ionicons.font);
}
