import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { Icon } from "./icon";
import { Row } from "./row";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      name={label}
      detail={hint}
      onPress={() => onChange(!value)}
      end={track}
    />
  );
}

/** The box of a checkbox row. */
export function TickBox({ ticked }: { ticked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
      {ticked && <Icon name="check" colour="onAction" />}
    </View>
  );
}

const useStyles = themedStyles(({ colours, shape }) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colours.outline,
    alignItems: "flex-start",
  },
  on: { backgroundColor: colours.action, alignItems: "flex-end" },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colours.card },
  box: {
    width: shape.icon * 1.5,
    height: shape.icon * 1.5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: shape.control * 0.8,
    borderWidth: 2,
    borderColor: colours.outline,
  },
  ticked: { backgroundColor: colours.action, borderColor: colours.action },
}));
