import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/theme/theme";
import { TONES, type Tone } from "@/lib/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export function Badge({
  text,
  tone = "plain",
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { colours } = useTheme();
  const { ground, text: colour } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colours[ground] }]}>
      {icon && <Icon name={icon} colour={colour} size={14} />}
      <Text kind="label" colour={colour}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
});
