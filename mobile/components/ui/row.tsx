import type { ReactNode } from "react";
import { View } from "react-native";
import { isCrowded, themedStyles } from "@/lib/theme/theme";
import { Glyph } from "./glyph";
import { Icon, type IconName } from "./icon";
import { Line, Pile } from "./layout";
import { Hint, Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Pick<TouchableProps, "role" | "aria-checked" | "disabled"> {
  title: string;
  detail?: string;
  icon?: IconName;
  glyph?: string;
  /** The accessible name, when it is not the title and detail. */
  name?: string;
  onPress?(): void;
  /** Stands in place of the chevron. */
  end?: ReactNode;
  /** Beside the text, or under it where there is no room. */
  children?: ReactNode;
}

/** One entry of a card's list: a tinted picture, its text, and a chevron if it leads somewhere. */
export function Row({
  title,
  detail,
  icon,
  glyph,
  name,
  onPress,
  end,
  children,
  ...state
}: Props): ReactNode {
  const styles = useStyles();
  const picture = icon ? <Icon name={icon} colour="accent" /> : glyph && <Glyph name={glyph} />;
  const content = (
    <>
      {picture && !isCrowded() && <View style={styles.square}>{picture}</View>}
      <Line style={styles.middle}>
        <Pile basis={90} gap={1}>
          <Text kind="strong">{title}</Text>
          {detail !== undefined && <Hint>{detail}</Hint>}
        </Pile>
        {children}
      </Line>
      {end ?? (onPress && <Icon name="forward" colour="quiet" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = name ?? (detail ? `${title}, ${detail}` : title);
  return (
    <Touchable {...state} label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, shape }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: shape.target, paddingVertical: 2 },
  middle: { flex: 1 },
  square: {
    padding: shape.icon * 0.4,
    minWidth: shape.icon * 1.8,
    minHeight: shape.icon * 1.8,
    borderRadius: shape.control,
    backgroundColor: colours.accentTint,
  },
}));
