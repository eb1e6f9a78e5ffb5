import { ITEM_COUNT, WORDINGS, type AssessmentResponse } from "@focus/core";
import { useEffect, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { Button } from "@/components/ui/button";
import { Line, Pile } from "@/components/ui/layout";
import { Problem } from "@/components/ui/notice";
import { Frame, Header, useScreenStyles } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/lib/hooks/use-action";
import { useAccount, useDeviceState } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { errorText } from "@/lib/language/messages";
import { feelChoice, feelSuccess } from "@/lib/platform/haptics";
import { isScreenReaderOn } from "@/lib/platform/host";
import { patientHref } from "@/lib/routes";
import type { Draft } from "@/lib/store/account-state";
import { textScale, themedStyles } from "@/lib/theme/theme";
import { ItemPage } from "./item-page";
import { ReviewPage } from "./review-page";
import { REVIEW, usePages } from "./use-pages";

/** In a lower window the item is set smaller and the buttons scroll with it, so that they hide no answer. */
const ROOMY_FROM = 700;

interface Props {
  first: Draft;
  /** Called on going back from the first item. */
  onLeave(): void;
  /** Called with the response that the reviewed answers would make. */
  onReview(response: AssessmentResponse): void;
  onSubmitted(responseId: string): void;
}

/** The 18 items and the review. */
export function Answering({ first, onLeave, onReview, onSubmitted }: Props): ReactNode {
  const styles = useStyles();
  const { column } = useScreenStyles();
  const { t, language } = useLanguage();
  const { questionnaires } = useAccount();
  const autoAdvance = useDeviceState(({ preferences }) => preferences.autoAdvance);
  const [draft, setDraft] = useState(first);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [screenReader, setScreenReader] = useState(false);
  const [fromReview, setFromReview] = useState(false);
  const pages = usePages(draft.answers.length);
  const tight = useWindowDimensions().height < ROOMY_FROM * textScale();
  const submitting = useAction();
  const { index } = pages;
  const wording = WORDINGS[draft.instrument][language];

  useEffect(() => void isScreenReaderOn().then(setScreenReader), [index]);
  useEffect(() => {
    if (index === REVIEW) onReview(questionnaires.responseOf(draft, wording.id));
  }, [index, draft, wording, questionnaires, onReview]);

  function choose(answer: number, how: "press" | "arrow"): void {
    const next = { ...draft, answers: Object.assign([...draft.answers], { [index]: answer }) };
    setDraft(next);
    feelChoice();
    questionnaires.save(next).then(
      () => saveError && setSaveError(null),
      (error: unknown) => setSaveError(errorText(t, error)),
    );
    if (how === "press" && pages.fresh && autoAdvance && !screenReader) pages.advanceSoon();
    else pages.stay();
  }

  function turn(to: number, toReturn = false): void {
    setFromReview(toReturn);
    if (to < 0) onLeave();
    else pages.go(to);
  }

  const revisit = useLatestCallback((item: number) => turn(item, true));

  async function submit(): Promise<void> {
    await questionnaires.submit(draft, wording.id);
    onSubmitted(draft.id);
    feelSuccess();
  }

  const title = t(index === REVIEW ? "questionnaire.review" : "questionnaire.title");
  const position = t("questionnaire.position", {
    number: Math.min(index + 1, ITEM_COUNT),
    total: ITEM_COUNT,
  });
  const problem = submitting.error ?? saveError;
  const pinned = index === REVIEW || !tight;
  const buttons = (
    <Line gap={12}>
      <Button grow label={t("questionnaire.back")} onPress={() => turn(index - 1)} />
      {index === REVIEW ? (
        <Button
          key="submit"
          grow
          kind="filled"
          label={t("questionnaire.submit")}
          disabled={pages.held}
          onPress={() => submitting.run(submit)}
        />
      ) : (
        <Button
          grow
          kind="filled"
          label={t("questionnaire.next")}
          disabled={index >= draft.answers.length}
          onPress={() => turn(fromReview ? REVIEW : index + 1)}
        />
      )}
    </Line>
  );
  return (
    <Frame title={title}>
      <Header
        title={title}
        back={patientHref(draft.patientId)}
        end={
          index < REVIEW && (
            <Text kind="strong" colour="quiet">
              {position}
            </Text>
          )
        }
      />
      <View style={[column, styles.edges]}>
        <View
          role="progressbar"
          aria-label={t("questionnaire.progress")}
          aria-valuemin={0}
          aria-valuemax={ITEM_COUNT}
          aria-valuenow={draft.answers.length}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${(100 * draft.answers.length) / ITEM_COUNT}%` }]} />
        </View>
      </View>
      {index === REVIEW ? (
        <ReviewPage wording={wording} answers={draft.answers} held={pages.held} onChange={revisit} />
      ) : (
        <ItemPage
          wording={wording}
          index={index}
          position={position}
          answer={draft.answers[index]}
          held={pages.held}
          tight={tight}
          onChoose={choose}
        >
          {tight && buttons}
        </ItemPage>
      )}
      {(pinned || problem) && (
        <Pile gap={8} style={[column, styles.edges, styles.footer]}>
          <Problem text={problem} />
          {pinned && buttons}
        </Pile>
      )}
    </Frame>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  edges: { paddingHorizontal: 16 },
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colours.sunken },
  done: { height: 6, backgroundColor: colours.accent },
  footer: { paddingTop: 8, paddingBottom: 12 },
}));
