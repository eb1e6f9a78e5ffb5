import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isCrowded } from "@/lib/theme/theme";
import { useCardStyles } from "./card";
import { Icon } from "./icon";
import { Pile } from "./layout";
import { Touchable } from "./touchable";

interface Props {
  /** The accessible name: all that the card shows. */
  label: string;
  onPress(): void;
  children: ReactNode;
}

/** One card of a list, which leads to its own screen. */
export function LinkCard({ label, onPress, children }: Props): ReactNode {
  const { card } = useCardStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[card, styles.card]}>
      <Pile gap={6} style={styles.content}>
        {children}
      </Pile>
      {!isCrowded() && <Icon name="forward" colour="quiet" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginTop: 10, padding: 14 },
  content: { flex: 1 },
});
