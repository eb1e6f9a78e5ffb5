import { itemText, type Wording } from "@focus/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type ScrollView, type Text as NativeText } from "react-native";
import { Choices } from "@/components/ui/choices";
import { Rise } from "@/components/ui/rise";
import { Column } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { moveFocusTo } from "@/lib/platform/host";

interface Props {
  wording: Wording;
  index: number;
  position: string;
  answer: number | undefined;
  held: boolean;
  onChoose(answer: number, how: "press" | "arrow"): void;
}

export function ItemPage({ wording, index, position, answer, held, onChoose }: Props): ReactNode {
  const { t } = useLanguage();
  const { view, me } = usePatient();
  const heading = useRef<NativeText>(null);
  const scroller = useRef<ScrollView>(null);
  const [tallest, setTallest] = useState<number | null>(null);
  const name = me.isPatient ? undefined : view.patient.name;
  const { text, example } = itemText(wording, index, name);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (heading.current) moveFocusTo(heading.current);
  }, [index]);

  return (
    <Column ref={scroller}>
      <View style={styles.top}>
        <Text kind="label" colour="quiet">
          {t("questionnaire.period")}
        </Text>
        <View style={{ minHeight: tallest }}>
          <Rise key={index} style={styles.item}>
            <Text ref={heading} kind="question" level={2} accessibilityHint={position}>
              {text}
            </Text>
            <Text colour="quiet">{example}</Text>
          </Rise>
          {tallest === null && <Ruler wording={wording} name={name} onMeasure={setTallest} />}
        </View>
      </View>
      <Choices
        look="answers"
        label={text}
        options={wording.answers.map((label, value) => ({ label, value }))}
        value={answer}
        held={held}
        onChange={onChoose}
      />
    </Column>
  );
}

/** Lays all items over one another, unseen, and reports the tallest, so that the answers never move. */
function Ruler({
  wording,
  name,
  onMeasure,
}: {
  wording: Wording;
  name?: string;
  onMeasure(height: number): void;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={styles.ruler}
      onLayout={({ nativeEvent }) => onMeasure(Math.ceil(nativeEvent.layout.height))}
    >
      {wording.items.map(([label], index) => {
        const { text, example } = itemText(wording, index, name);
        return (
          <View key={label} style={[styles.item, styles.layer]}>
            <Text kind="question">{text}</Text>
            <Text>{example}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1, justifyContent: "center", gap: 10, paddingTop: 8, paddingHorizontal: 4 },
  item: { gap: 10 },
  ruler: { position: "absolute", left: 0, right: 0, flexDirection: "row", opacity: 0, pointerEvents: "none" },
  layer: { width: "100%", marginRight: "-100%" },
});
