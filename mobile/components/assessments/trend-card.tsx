import { DAY_MS, SUBSCALES, toInstant } from "@focus/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { BandKeys } from "@/components/charts/band-keys";
import { Key, Mark, SUBSCALE_COLOURS } from "@/components/charts/marks";
import { TrendChart } from "@/components/charts/trend-chart";
import { Card } from "@/components/ui/card";
import { Choices } from "@/components/ui/choices";
import { Line, Pile } from "@/components/ui/layout";
import { Hint } from "@/components/ui/text";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { recordHref } from "@/lib/routes";
import type { Series } from "./history";

const RANGE_DAYS = { quarter: 92, year: 366, all: Infinity };
type Range = keyof typeof RANGE_DAYS;
const RANGES = Object.keys(RANGE_DAYS) as Range[];

/** A short history is not stretched over less than this. */
const SHORTEST_AXIS_MS = 14 * DAY_MS;

interface Props {
  all: readonly Series[];
  series: Series;
  onChoose(key: string): void;
}

export function TrendCard({ all, series, onChoose }: Props): ReactNode {
  const { t, format } = useLanguage();
  const nameOf = useMemberName();
  const now = useNow();
  const [chosen, setChosen] = useState<Range | null>(null);
  const { results, instrument } = series;
  const [first = now, last = now] = [results[0], results.at(-1)].map(
    (each) => each && Date.parse(each.submittedAt),
  );
  const to = Math.max(now, last);
  const range = chosen ?? RANGES.find((each) => to - last < RANGE_DAYS[each] * DAY_MS) ?? "all";
  const from = Math.max(to - RANGE_DAYS[range] * DAY_MS, Math.min(first, to - SHORTEST_AXIS_MS));
  const fromInstant = toInstant(from);
  const shown = results.filter(({ submittedAt }) => submittedAt >= fromInstant);

  const mixed = all.some((each) => each.instrument !== instrument);
  const respondents = all.map((each) => {
    const setting = each.results.at(-1)?.setting;
    const parts = [nameOf(each.respondentId), setting && t(`setting.${setting}`), mixed && each.instrument];
    return { value: each.key, label: parts.filter(Boolean).join(" · ") };
  });

  return (
    <Card title={t("assessments.overTime")}>
      {all.length > 1 && (
        <Choices
          label={t("assessments.respondent")}
          options={respondents}
          value={series.key}
          onChange={onChoose}
        />
      )}
      <TrendChart
        label={t("assessments.chart", { number: shown.length })}
        instrument={instrument}
        results={shown}
        from={from}
        to={to}
        formatTime={to - from > 300 * DAY_MS ? format.monthAndYear : format.shortDate}
        onOpen={({ patientId, id }) => router.push(recordHref(patientId, "result", id))}
      />
      {shown.length === 0 && <Hint>{t("assessments.noneInRange")}</Hint>}
      <Pile gap={6}>
        <Line gap={12}>
          {SUBSCALES.map((subscale) => (
            <Key key={subscale} label={t(`subscaleShort.${subscale}`)}>
              <Mark
                colour={SUBSCALE_COLOURS[subscale]}
                {...(subscale === "hyperactivity" && { square: true, fill: "card" })}
              />
            </Key>
          ))}
        </Line>
        <Line gap={12}>
          <BandKeys instrument={instrument} />
        </Line>
      </Pile>
      <Choices
        look="segments"
        label={t("assessments.range")}
        options={RANGES.map((value) => ({ value, label: t(`assessments.${value}`) }))}
        value={range}
        onChange={setChosen}
      />
    </Card>
  );
}
