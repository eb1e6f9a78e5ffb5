import { memo, useRef, type ReactNode } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { moveFocusTo } from "@/lib/platform/host";
import { themedStyles } from "@/lib/theme/theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type KeyPress } from "./touchable";

export interface Option<T> {
  value: T;
  label: string;
  /** A picture. In the `boxes` look it stands in place of the label. */
  picture?: ReactNode;
}

export type Look = "chips" | "segments" | "answers" | "boxes" | "pictures";

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange(value: NoInfer<T>, how: "press" | "arrow"): void;
  look?: Look;
  /** Ignores presses without looking any different. */
  held?: boolean;
}

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** A radio group. One tab stop; arrow keys move the choice. */
export function Choices<T extends string | number>({
  label,
  options,
  value,
  onChange,
  look = "chips",
  held,
}: Props<T>): ReactNode {
  const styles = useChoiceStyles();
  const radios = useRef<(View | null)[]>([]);
  const chosen = options.findIndex((option) => option.value === value);

  const press = useLatestCallback((index: number) => {
    const option = options[index];
    if (option) onChange(option.value, "press");
  });
  const step = useLatestCallback((event: KeyPress, from: number) => {
    const by = STEPS[event.key];
    if (!by) return;
    event.preventDefault();
    const to = (from + by + options.length) % options.length;
    const [option, radio] = [options[to], radios.current[to]];
    if (!option || !radio) return;
    onChange(option.value, "arrow");
    moveFocusTo(radio);
  });
  const attach = (index: number, radio: View | null): void => void (radios.current[index] = radio);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[`${look}Group`]]}>
      {options.map((option, index) => (
        <Radio
          key={option.value}
          index={index}
          label={option.label}
          picture={option.picture}
          look={look}
          chosen={index === chosen}
          tabStop={index === Math.max(chosen, 0)}
          held={held}
          attach={attach}
          onPress={press}
          onKey={step}
        />
      ))}
    </View>
  );
}

interface FaceProps extends Omit<Option<unknown>, "value"> {
  look: Look;
  chosen: boolean;
}

interface RadioProps extends FaceProps {
  index: number;
  tabStop: boolean;
  held?: boolean;
  attach(index: number, radio: View | null): void;
  onPress(index: number): void;
  onKey(event: KeyPress, index: number): void;
}

/** A choice redraws only the radios that it changes. */
const Radio = memo(function Radio(props: RadioProps): ReactNode {
  const { index, label, picture, look, chosen, tabStop, held, attach, onPress, onKey } = props;
  const styles = useChoiceStyles();
  return (
    <Touchable
      ref={(radio) => attach(index, radio)}
      role="radio"
      label={label}
      aria-checked={chosen}
      tabIndex={tabStop ? 0 : -1}
      disabled={held}
      onPress={() => onPress(index)}
      onKey={(event) => onKey(event, index)}
      style={[styles.option, styles[look], chosen && (look === "segments" ? styles.raised : styles.chosen)]}
    >
      <OptionFace look={look} label={label} picture={picture} chosen={chosen} />
    </Touchable>
  );
});

export function OptionFace({ look, label, picture, chosen }: FaceProps): ReactNode {
  const styles = useChoiceStyles();
  if (look === "boxes" && picture) return picture;
  return (
    <>
      {look === "answers" && <View style={[styles.dot, chosen && styles.chosenDot]} />}
      {picture ?? (look === "chips" && chosen && <Icon name="check" size={14} />)}
      <Text kind={look === "answers" || look === "boxes" ? "strong" : "label"} centred={look !== "answers"}>
        {label}
      </Text>
    </>
  );
}

export const useChoiceStyles = themedStyles(({ colours, shape }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8, maxWidth: "100%" },
  option: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: 44,
    maxWidth: "100%",
    minHeight: shape.target,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: shape.control,
    backgroundColor: colours.sunken,
  },
  chosen: { backgroundColor: colours.accentTint, borderColor: colours.accent },
  raised: { backgroundColor: colours.card, borderColor: colours.outline },
  chipsGroup: {},
  chips: { paddingHorizontal: 14, borderRadius: shape.target / 2 },
  segmentsGroup: { gap: 0, padding: 3, borderRadius: shape.control + 2, backgroundColor: colours.sunken },
  segments: { flexGrow: 1, paddingHorizontal: 10, borderWidth: 1 },
  boxesGroup: { gap: 4 },
  boxes: { flexGrow: 1, flexBasis: "17%" },
  picturesGroup: {},
  pictures: { flexDirection: "column", flexGrow: 1, minWidth: "30%", padding: 8, paddingVertical: 12 },
  answersGroup: { flexDirection: "column", flexWrap: "nowrap", gap: 6 },
  answers: {
    justifyContent: "flex-start",
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 18,
    borderRadius: 14,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  dot: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, borderColor: colours.outline },
  chosenDot: { borderWidth: 7, borderColor: colours.accent },
}));
