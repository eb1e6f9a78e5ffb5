import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import useLatestCallback from "use-latest-callback";
import { themedStyles, useTheme } from "@/lib/theme/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const LABEL_COLOURS = { filled: "onAction", plain: "text", link: "action", danger: "error" } as const;

interface Props {
  label: string;
  /** A fuller accessible name, where the label alone would be ambiguous. */
  name?: string;
  onPress(): void;
  kind?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** In a row: shares the width. */
  grow?: boolean;
}

export function Button({
  label,
  name,
  onPress,
  kind = "plain",
  icon,
  disabled,
  busy,
  grow,
}: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const colour = LABEL_COLOURS[kind];
  const press = useLatestCallback(onPress);
  return (
    <Touchable
      label={name ?? label}
      onPress={press}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow, disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator color={colours[colour]} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <Text kind="strong" colour={colour} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.square}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, shape }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: shape.target + 4,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: shape.control,
  },
  filled: { backgroundColor: colours.action },
  plain: { backgroundColor: colours.sunken, borderWidth: 1, borderColor: colours.hairline },
  link: { minHeight: shape.target, paddingHorizontal: 4 },
  danger: { backgroundColor: colours.errorGround },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  square: { width: shape.target, height: shape.target, alignItems: "center", justifyContent: "center" },
}));
