import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { Text } from "./text";

export function Card({
  title,
  gap = 16,
  children,
}: {
  title?: string;
  gap?: number;
  children: ReactNode;
}): ReactNode {
  const styles = useCardStyles();
  return (
    <View style={[styles.card, { gap }]}>
      {title !== undefined && (
        <Text kind="heading" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export const useCardStyles = themedStyles(({ colours, shape }) => ({
  card: {
    padding: 20,
    borderRadius: shape.card,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
}));
