import { RATINGS, type PeriodSummary } from "@focus/core";
import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { Line, Pile } from "@/components/ui/layout";
import { Hint, Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";

const BAR_COLOURS = { mood: "amber", focus: "teal", restlessness: "accent" } as const;
const HIGHEST = 5;

/** The mean of each rating, for the morning, the afternoon and the evening. */
export function PeriodChart({ periods }: { periods: readonly PeriodSummary[] }): ReactNode {
  const { t, format } = useLanguage();
  const { colours } = useTheme();
  return periods.map(({ period, count, means }) => (
    <Pile key={period} gap={6} role="group" aria-label={t(`period.${period}`)}>
      <Line spread>
        <Text kind="strong">{t(`period.${period}`)}</Text>
        <Hint>{t("sampling.count.answered", { number: count })}</Hint>
      </Line>
      {means &&
        RATINGS.map((rating) => (
          <Pile key={rating} gap={2}>
            <Line spread>
              <Hint>{t(`rating.${rating}`)}</Hint>
              <Text kind="label">{`${format.number(Math.round(means[rating] * 10) / 10)} / ${HIGHEST}`}</Text>
            </Line>
            <Svg width="100%" height={8} aria-hidden>
              <Rect width="100%" height={8} rx={4} fill={colours.sunken} />
              <Rect
                width={`${(100 * means[rating]) / HIGHEST}%`}
                height={8}
                rx={4}
                fill={colours[BAR_COLOURS[rating]]}
              />
            </Svg>
          </Pile>
        ))}
    </Pile>
  ));
}
