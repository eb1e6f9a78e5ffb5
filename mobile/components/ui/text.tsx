import type { ReactNode, Ref } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useTheme } from "@/lib/theme/theme";
import { growthLimit, type Colour, type TypeStyle } from "@/lib/theme/tokens";

interface Props extends TextProps {
  kind?: TypeStyle;
  colour?: Colour;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
  centred?: boolean;
  /** In a row: takes the room that is left. */
  grow?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ kind = "body", colour, level, centred, grow, style, ...rest }: Props): ReactNode {
  const { type, colours } = useTheme();
  const heading = level && ({ role: "heading", "aria-level": level } as const);
  const tinted = colour && { color: colours[colour] };
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit(kind)}
      {...heading}
      {...rest}
      style={[styles.fit, type[kind], tinted, centred && styles.centred, grow && styles.grow, style]}
    />
  );
}

export const Hint = (props: Props): ReactNode => <Text kind="small" colour="quiet" {...props} />;

const styles = StyleSheet.create({
  fit: { maxWidth: "100%", minWidth: 0, flexShrink: 1 },
  centred: { textAlign: "center" },
  grow: { flex: 1 },
});
