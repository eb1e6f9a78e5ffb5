import { compareSubscale, SUBSCALES } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { changeText } from "@/components/result/summary";
import { Line, Pile } from "@/components/ui/layout";
import { LinkCard } from "@/components/ui/link-card";
import { Hint, Text } from "@/components/ui/text";
import { useLanguage } from "@/lib/language/language";
import { recordHref } from "@/lib/routes";
import type { HistoryEntry } from "./history";

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const tools = useLanguage();
  const { t, format } = tools;
  const date = format.date(entry.at);
  if (!entry.result) return <Hint style={styles.missed}>{`${date} · ${t("assessments.missed")}`}</Hint>;

  const { result, previous } = entry;
  const lines = SUBSCALES.map((subscale) => {
    const { now, change } = compareSubscale(result, previous, subscale);
    const score = [format.score(now.shown, result.instrument), now.band && t(`band.${now.band}`)]
      .filter(Boolean)
      .join(" ");
    return {
      name: t(`subscaleShort.${subscale}`),
      figures: change === null ? score : `${score} (${changeText(tools, change, result.instrument)})`,
    };
  });
  return (
    <LinkCard
      label={[date, ...lines.map(({ name, figures }) => `${name} ${figures}`)].join("; ")}
      onPress={() => router.push(recordHref(result.patientId, "result", result.id))}
    >
      <Text kind="strong">{date}</Text>
      <Line style={styles.figures}>
        {lines.map(({ name, figures }) => (
          <Pile key={name} basis={120} gap={0}>
            <Hint>{name}</Hint>
            <Text kind="small">{figures}</Text>
          </Pile>
        ))}
      </Line>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "flex-start" },
  missed: { marginTop: 10, paddingHorizontal: 15, paddingVertical: 8 },
});
