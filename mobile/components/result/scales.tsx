import { SUBSCALE_SIZE, WORDINGS } from "@focus/core";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { BandKeys } from "@/components/charts/band-keys";
import { Key, Mark } from "@/components/charts/marks";
import { ScoreScale } from "@/components/charts/score-scale";
import { Card } from "@/components/ui/card";
import { Line, Pile } from "@/components/ui/layout";
import { Hint, Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";
import { textScale } from "@/lib/theme/theme";
import { COLUMN_WIDTH } from "@/lib/theme/tokens";
import type { ComparedProps } from "./score-tiles";

/** The narrowest window on which the five ASRS answer words fit under a scale. */
const WORDS_FIT_FROM = 388;

export function Scales({ instrument, comparisons, previousDate }: ComparedProps): ReactNode {
  const { t, format, language } = useLanguage();
  const wordsFit = Math.min(useWindowDimensions().width, COLUMN_WIDTH) >= WORDS_FIT_FROM * textScale();
  const averages = WORDINGS.ASRS[language].answers.map((word, answer) => ({
    word,
    sum: answer * SUBSCALE_SIZE,
  }));
  const ticks =
    instrument === "SNAP"
      ? ["0", "", "", format.number(1.5), format.number(2), "", "3"]
      : averages.map(({ word, sum }) => (wordsFit ? `${sum}\n${word}` : `${sum}`));

  return (
    <Card title={t("result.scale")}>
      {comparisons.map((comparison) => {
        const { subscale, now, before } = comparison;
        const marks = [
          `${t("result.thisResult")} ${format.score(now.shown, instrument)}`,
          before && `${previousDate} ${format.score(before.shown, instrument)}`,
        ];
        return (
          <Pile key={subscale} gap={2}>
            <Text kind="label">{t(`subscale.${subscale}`)}</Text>
            <ScoreScale
              instrument={instrument}
              comparison={comparison}
              ticks={ticks}
              label={`${t(`subscale.${subscale}`)}: ${marks.filter(Boolean).join(", ")}`}
            />
          </Pile>
        );
      })}
      <Pile gap={6}>
        <Line gap={12}>
          <Key label={t("result.thisResult")}>
            <Mark colour="quiet" />
          </Key>
          {previousDate && (
            <Key label={t("result.previous", { date: previousDate })}>
              <Mark colour="quiet" fill="card" />
            </Key>
          )}
        </Line>
        {instrument === "SNAP" ? (
          <Line gap={12}>
            <BandKeys instrument={instrument} />
          </Line>
        ) : (
          <Hint>
            {wordsFit
              ? t("result.wordsAreAverages")
              : t("result.averages", { list: averages.map(({ word, sum }) => `${sum} ${word}`).join(", ") })}
          </Hint>
        )}
      </Pile>
    </Card>
  );
}
