import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Colour } from "@/lib/theme/tokens";
import { useCardStyles } from "./card";
import { Line, Pile } from "./layout";
import { Hint, Text } from "./text";

interface Props {
  label: string;
  value: string;
  colour: Colour;
  /** Beside the value. */
  unit?: string;
  children?: ReactNode;
}

/** One figure. Two sit side by side in a `Tiles`. */
export function Tile({ label, value, colour, unit, children }: Props): ReactNode {
  const { card } = useCardStyles();
  return (
    <Pile basis={130} gap={6} role="group" aria-label={label} style={[card, styles.tile]}>
      <Hint style={styles.label}>{label}</Hint>
      <Line gap={6} style={styles.figure}>
        <Text kind="figure" colour={colour}>
          {value}
        </Text>
        {unit !== undefined && <Hint>{unit}</Hint>}
      </Line>
      {children}
    </Pile>
  );
}

export const Tiles = ({ children }: { children: ReactNode }): ReactNode => (
  <Line gap={12} style={styles.tiles}>
    {children}
  </Line>
);

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: { padding: 14, alignItems: "flex-start" },
  label: { flexGrow: 1 },
  figure: { alignItems: "baseline" },
});
