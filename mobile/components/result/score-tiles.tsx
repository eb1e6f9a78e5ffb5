import { INSTRUMENTS, type InstrumentId, type SubscaleComparison } from "@focus/core";
import type { ReactNode } from "react";
import { BAND_TONES, SUBSCALE_COLOURS } from "@/components/charts/marks";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Line, Pile } from "@/components/ui/layout";
import { Hint, Text } from "@/components/ui/text";
import { Tile, Tiles } from "@/components/ui/tile";
import { useLanguage } from "@/lib/language/language";
import { changeText } from "./summary";

export interface ComparedProps {
  instrument: InstrumentId;
  comparisons: readonly SubscaleComparison[];
  previousDate: string | null;
}

export function ScoreTiles({ instrument, comparisons, previousDate }: ComparedProps): ReactNode {
  const tools = useLanguage();
  const { t, format } = tools;
  return (
    <Tiles>
      {comparisons.map(({ subscale, now, change }) => (
        <Tile
          key={subscale}
          label={t(`subscale.${subscale}`)}
          value={format.score(now.shown, instrument)}
          unit={`/ ${INSTRUMENTS[instrument].maxScore}`}
          colour={SUBSCALE_COLOURS[subscale]}
        >
          {now.band && <Badge tone={BAND_TONES[now.band]} text={t(`band.${now.band}`)} />}
          {change !== null && (
            <Pile gap={0}>
              <Line gap={4}>
                {change !== 0 && <Icon name={change < 0 ? "down" : "up"} size={16} />}
                <Text kind="strong">{changeText(tools, change, instrument)}</Text>
              </Line>
              <Hint>{t("result.since", { date: previousDate })}</Hint>
            </Pile>
          )}
        </Tile>
      ))}
    </Tiles>
  );
}
