import { itemText, type Wording } from "@focus/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
  type Text as NativeText,
} from "react-native";
import { Choices } from "@/components/ui/choices";
import { Rise } from "@/components/ui/rise";
import { Column } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { moveFocusTo } from "@/lib/platform/host";
import { textScale } from "@/lib/theme/theme";
import type { TypeStyle } from "@/lib/theme/tokens";

const ROOMY = { text: "question", example: "body" } as const;
const TIGHT = { text: "heading", example: "small" } as const;

interface Props {
  wording: Wording;
  index: number;
  position: string;
  answer: number | undefined;
  held: boolean;
  tight: boolean;
  onChoose(answer: number, how: "press" | "arrow"): void;
  /** Follows the answers. */
  children: ReactNode;
}

export function ItemPage({
  wording,
  index,
  position,
  answer,
  held,
  tight,
  onChoose,
  children,
}: Props): ReactNode {
  const { t } = useLanguage();
  const { view, me } = usePatient();
  const heading = useRef<NativeText>(null);
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const kinds = tight ? TIGHT : ROOMY;
  const [measured, setMeasured] = useState({ layout: "", tallest: 0 });
  const layout = `${width}/${kinds.text}/${textScale()}`;
  const name = me.isPatient ? undefined : view.patient.name;
  const { text, example } = itemText(wording, index, name);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (heading.current) moveFocusTo(heading.current);
  }, [index]);

  return (
    <Column ref={scroller}>
      <View style={[styles.top, tight && styles.tight]}>
        <Text kind="label" colour="quiet">
          {t("questionnaire.period")}
        </Text>
        <View style={{ minHeight: measured.tallest }}>
          <Rise key={index} style={styles.item}>
            <Text ref={heading} kind={kinds.text} level={2} accessibilityHint={position}>
              {text}
            </Text>
            <Text kind={kinds.example} colour="quiet">
              {example}
            </Text>
          </Rise>
          {measured.layout !== layout && (
            <Ruler
              key={layout}
              wording={wording}
              name={name}
              kinds={kinds}
              onMeasure={(tallest) => setMeasured({ layout, tallest })}
            />
          )}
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
      {children}
    </Column>
  );
}

/** Lays all items over one another, unseen, and reports the tallest, so that the answers never move. */
function Ruler({
  wording,
  name,
  kinds,
  onMeasure,
}: {
  wording: Wording;
  name?: string;
  kinds: Record<"text" | "example", TypeStyle>;
  onMeasure(height: number): void;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={styles.ruler}
      onLayout={({ nativeEvent }) => onMeasure(Math.floor(nativeEvent.layout.height) + 1)}
    >
      {wording.items.map(([label], index) => {
        const { text, example } = itemText(wording, index, name);
        return (
          <View key={label} style={[styles.item, styles.layer]}>
            <Text kind={kinds.text}>{text}</Text>
            <Text kind={kinds.example}>{example}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1, justifyContent: "center", gap: 10, paddingTop: 8, paddingHorizontal: 4 },
  tight: { gap: 4, paddingTop: 0 },
  item: { gap: 8 },
  ruler: { position: "absolute", left: 0, right: 0, flexDirection: "row", opacity: 0, pointerEvents: "none" },
  layer: { width: "100%", marginRight: "-100%" },
});
