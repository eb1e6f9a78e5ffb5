import type { InstrumentId, SubscaleComparison } from "@focus/core";
import type { LanguageTools } from "@/lib/language/language";

/** The result in one sentence, by rule. It describes; it never praises, blames or advises. */
export function summaryOf(
  { t }: LanguageTools,
  comparisons: readonly SubscaleComparison[],
  previousDate: string | null,
): string {
  const [attention, activity] = comparisons.map(({ subscale, now, before, change }) => {
    if (change === null) return now.band && t(`band.${now.band}`);
    const phrase = t(`summary.${subscale}.${change < 0 ? "down" : change > 0 ? "up" : "same"}`);
    if (!now.band || !before?.band || now.band === before.band) return phrase;
    return t("summary.withBand", { phrase, from: t(`band.${before.band}`), to: t(`band.${now.band}`) });
  });
  if (previousDate) return t("summary.compared", { date: previousDate, attention, activity });
  return attention ? t("summary.firstWithBands", { attention, activity }) : t("summary.first");
}

export const changeText = ({ t, format }: LanguageTools, change: number, instrument: InstrumentId): string =>
  change === 0 ? t("result.noChange") : format.change(change, instrument);
