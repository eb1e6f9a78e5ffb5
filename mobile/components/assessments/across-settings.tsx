import {
  INSTRUMENT_IDS,
  itemLabel,
  itemsFarApart,
  scoreSubscale,
  SUBSCALES,
  WORDINGS,
  type AssessmentResponse,
} from "@focus/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { BAND_TONES } from "@/components/charts/marks";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Line, Pile } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { Hint, Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { Touchable } from "@/components/ui/touchable";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { useLanguage } from "@/lib/language/language";
import { recordHref } from "@/lib/routes";
import { themedStyles } from "@/lib/theme/theme";

const FIRST_ITEMS = 3;

/** Each respondent's latest result, and the items on which they disagree. */
export function AcrossSettings({ latest }: { latest: readonly AssessmentResponse[] }): ReactNode {
  const { t, language } = useLanguage();
  const nameOf = useMemberName();
  const [showAll, setShowAll] = useState(false);
  const comparable = INSTRUMENT_IDS.map((id) => latest.filter(({ instrument }) => instrument === id)).filter(
    (results) => results.length > 1,
  );
  const differences = comparable.flatMap((results) => {
    const wording = WORDINGS[results[0]?.instrument ?? "SNAP"][language];
    const who = results.map(
      ({ respondentId, setting }) => `${nameOf(respondentId)} (${t(`setting.${setting}`)})`,
    );
    return itemsFarApart(results).map((index) => ({
      key: `${wording.id}/${index}`,
      title: itemLabel(wording, index),
      detail: results
        .map(({ answers }, at) => `${who[at]}: ${wording.answers[answers[index] ?? 0]}`)
        .join("\n"),
    }));
  });

  return (
    <Card title={t("assessments.across")}>
      <Tiles>
        {latest.map((result) => (
          <Latest key={result.id} result={result} />
        ))}
      </Tiles>
      {comparable.length > 0 && (
        <Pile gap={8}>
          <Text kind="label" level={3}>
            {t("assessments.apart")}
          </Text>
          {differences.length === 0 && <Hint>{t("assessments.noneApart")}</Hint>}
          {differences.slice(0, showAll ? undefined : FIRST_ITEMS).map(({ key, title, detail }) => (
            <Row key={key} title={title} detail={detail} />
          ))}
          {differences.length > FIRST_ITEMS && (
            <Button
              label={
                showAll ? t("result.showFewer") : t("assessments.showApart", { number: differences.length })
              }
              onPress={() => setShowAll(!showAll)}
            />
          )}
        </Pile>
      )}
    </Card>
  );
}

function Latest({ result }: { result: AssessmentResponse }): ReactNode {
  const styles = useStyles();
  const { t, format } = useLanguage();
  const nameOf = useMemberName();
  const setting = t(`setting.${result.setting}`);
  const who = nameOf(result.respondentId);
  const when = `${format.date(result.submittedAt)} · ${result.instrument}`;
  const scores = SUBSCALES.map((subscale) => {
    const { shown, band } = scoreSubscale(result, subscale);
    return { name: t(`subscaleShort.${subscale}`), score: format.score(shown, result.instrument), band };
  });
  const spoken = scores.map(({ name, score, band }) =>
    [name, score, band && t(`band.${band}`)].filter(Boolean).join(" "),
  );

  return (
    <Pile basis={130}>
      <Touchable
        label={[setting, who, when, ...spoken].join("; ")}
        onPress={() => router.push(recordHref(result.patientId, "result", result.id))}
        style={styles.tile}
      >
        <Pile gap={0} style={styles.who}>
          <Text kind="strong">{setting}</Text>
          <Hint>{`${who}\n${when}`}</Hint>
        </Pile>
        {scores.map(({ name, score, band }) => (
          <Line key={name} gap={0}>
            <Hint style={styles.name}>{name}</Hint>
            <Text kind="heading">
              {`${score} `}
              {band && (
                <Text kind="label" colour={BAND_TONES[band]}>
                  {t(`band.${band}`)}
                </Text>
              )}
            </Text>
          </Line>
        ))}
      </Touchable>
    </Pile>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tile: { flexGrow: 1, gap: 8, padding: 12, borderRadius: 14, borderWidth: 1, borderColor: colours.hairline },
  who: { flexGrow: 1 },
  name: { width: "100%" },
}));
