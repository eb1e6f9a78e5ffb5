import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { textScale } from "@/lib/theme/theme";

interface Props extends ViewProps {
  gap?: number;
}

/** Children one under another. With `basis`, it shares a `Line`, and drops below when narrower than that. */
export function Pile({ gap = 12, basis, style, ...rest }: Props & { basis?: number }): ReactNode {
  const sharing = basis !== undefined && [styles.sharing, { flexBasis: basis * textScale() }];
  return <View {...rest} style={[{ gap }, sharing, style]} />;
}

/** Children side by side, wrapping when the text is large or the screen narrow. */
export function Line({ gap = 8, spread, style, ...rest }: Props & { spread?: boolean }): ReactNode {
  return <View {...rest} style={[styles.line, { gap }, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  sharing: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", maxWidth: "100%" },
  spread: { justifyContent: "space-between" },
});
