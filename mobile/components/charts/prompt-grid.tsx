import {
  addDays,
  PERIODS,
  PROGRAMME_DAYS,
  PROMPTS_PER_DAY,
  PROMPTS_PER_PERIOD,
  promptStatus,
  weekdayOf,
  type Prompt,
  type PromptStatus,
  type SamplingAnswer,
} from "@focus/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Line, Pile } from "@/components/ui/layout";
import { Hint, Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";
import { textScale, useTheme } from "@/lib/theme/theme";
import { Key } from "./marks";

const STATUSES = ["answered", "missed", "open", "upcoming"] as const;
const DAYS = Array.from({ length: PROGRAMME_DAYS }, (_, day) => day);
const CELL = { width: 44, height: 26 };
const PERIOD_GAP = 10;
const HEIGHT = PROMPTS_PER_DAY * CELL.height + (PERIODS.length - 1) * PERIOD_GAP;

/** Each status has a shape of its own as well as a colour. */
function Cell({ status, x, y }: { status: PromptStatus; x: number; y: number }): ReactNode {
  const { colours } = useTheme();
  const fill = { answered: colours.teal, missed: colours.sunken, open: colours.accentTint, upcoming: "none" }[
    status
  ];
  const stroke = { answered: "none", missed: "none", open: colours.accent, upcoming: colours.outline }[
    status
  ];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={9} fill={fill} stroke={stroke} strokeWidth={status === "open" ? 4 : 1} />
      {status === "answered" && <Path d="M-4 0l3 3l5-6" fill="none" stroke={colours.card} strokeWidth={2} />}
      {status === "missed" && <Path d="M-3-3l6 6m0-6l-6 6" stroke={colours.quiet} strokeWidth={1.5} />}
    </G>
  );
}

interface Props {
  startDate: string;
  prompts: readonly Prompt[];
  answers: readonly SamplingAnswer[];
  now: number;
}

/** Seven days across, nine prompts down. */
export function PromptGrid({ startDate, prompts, answers, now }: Props): ReactNode {
  const { t, format } = useLanguage();
  const answered = new Set(answers.map(({ promptId }) => promptId));
  const cells = prompts.map((prompt) => {
    const period = PERIODS.indexOf(prompt.period);
    const row = period * PROMPTS_PER_PERIOD + prompt.slot - 0.5;
    const status = promptStatus(prompt, answered.has(prompt.id), now);
    return {
      id: prompt.id,
      status,
      x: (prompt.day - 0.5) * CELL.width,
      y: row * CELL.height + period * PERIOD_GAP,
    };
  });
  const counted = (status: PromptStatus): string =>
    t(`sampling.count.${status}`, { number: cells.filter((cell) => cell.status === status).length });

  return (
    <Pile gap={10}>
      <View
        role="img"
        accessible
        aria-label={t("sampling.grid", { number: cells.length })}
        style={styles.grid}
      >
        <View style={styles.days}>
          {DAYS.map((day) => (
            <Text key={day} kind="tiny" colour="quiet" centred grow>
              {textScale() > 1.3 ? day + 1 : format.weekday(weekdayOf(addDays(startDate, day)), "short")}
            </Text>
          ))}
        </View>
        <View style={styles.cells}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${PROGRAMME_DAYS * CELL.width} ${HEIGHT}`}>
            {cells.map(({ id, ...cell }) => (
              <Cell key={id} {...cell} />
            ))}
          </Svg>
        </View>
      </View>
      <Hint>{t("sampling.gridRows")}</Hint>
      <Line gap={12}>
        {STATUSES.map((status) => (
          <Key key={status} label={counted(status)}>
            <Svg width={18} height={18} viewBox="-12 -12 24 24" aria-hidden>
              <Cell status={status} x={0} y={0} />
            </Svg>
          </Key>
        ))}
      </Line>
    </Pile>
  );
}

const styles = StyleSheet.create({
  grid: { width: "100%", maxWidth: 400, alignSelf: "center", gap: 4 },
  days: { flexDirection: "row" },
  cells: { width: "100%", aspectRatio: (PROGRAMME_DAYS * CELL.width) / HEIGHT },
});
