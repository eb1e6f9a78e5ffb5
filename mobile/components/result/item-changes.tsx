import { ITEM_COUNT, itemLabel, movedItems, WORDINGS, type Answered } from "@focus/core";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";

export function ItemChanges({ response, previous }: { response: Answered; previous?: Answered }): ReactNode {
  const { t, language } = useLanguage();
  const [showAll, setShowAll] = useState(false);
  const wording = WORDINGS[response.instrument][language];
  const moved = previous ? movedItems(response, previous) : [];
  const all = response.answers.map((after, index) => ({
    index,
    after,
    before: previous?.answers[index] ?? after,
  }));

  return (
    <Card title={t(previous && !showAll ? "result.whatChanged" : "result.answers")} gap={8}>
      {previous && moved.length === 0 && !showAll && <Text colour="quiet">{t("result.nothingChanged")}</Text>}
      {(showAll ? all : moved).map(({ index, before, after }) => (
        <Row
          key={index}
          title={itemLabel(wording, index)}
          detail={
            before === after
              ? wording.answers[after]
              : `${wording.answers[before]} → ${wording.answers[after]}`
          }
          end={before !== after && <Icon name={after < before ? "down" : "up"} colour="quiet" />}
        />
      ))}
      <Button
        label={showAll ? t("result.showFewer") : t("result.showAll", { total: ITEM_COUNT })}
        onPress={() => setShowAll(!showAll)}
      />
    </Card>
  );
}
