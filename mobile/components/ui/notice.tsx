import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/lib/theme/theme";
import { TONES, type Tone } from "@/lib/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Line } from "./layout";
import { Text } from "./text";

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A tinted card with one message. The amber one carries a screen's main sentence. */
export function Notice({ tone = "plain", icon, title, text, children }: Props): ReactNode {
  const { colours, shape } = useTheme();
  const { ground, text: colour } = TONES[tone];
  const edge = {
    borderWidth: 1,
    borderColor: colours[tone === "card" ? "hairline" : ground],
    borderRadius: shape.card - 2,
  };
  return (
    <View style={[edge, { backgroundColor: colours[ground], padding: title ? 16 : 12, gap: 8 }]}>
      {title !== undefined && (
        <Line>
          {icon && <Icon name={icon} colour={colour} />}
          <Text kind="strong" colour={colour} grow>
            {title}
          </Text>
        </Line>
      )}
      <Text
        kind={title ? "lead" : "body"}
        colour={title ? "text" : colour}
        role={tone === "error" ? "alert" : undefined}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

export const Problem = ({ text }: { text: string | null }): ReactNode =>
  text && <Notice tone="error" text={text} />;
