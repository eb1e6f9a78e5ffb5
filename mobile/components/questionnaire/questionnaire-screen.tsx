import type { AssessmentResponse } from "@focus/core";
import { Activity, useState, type ReactNode } from "react";
import { ResultScreen } from "@/components/result/result-screen";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useRuntime } from "@/lib/hooks/use-runtime";
import type { Draft } from "@/lib/store/account-state";
import { draftFor, isStale } from "@/lib/store/drafts";
import { Answering } from "./answering";
import { StartPage } from "./start-page";

interface Props {
  /** A recent draft opens at its first unanswered item and not at the start page. */
  resume: boolean;
  onSubmitted(responseId: string): void;
}

export function QuestionnaireScreen({ resume, onSubmitted }: Props): ReactNode {
  const { view } = usePatient();
  const { store } = useAccount();
  const { clock } = useRuntime();
  // Read once, not followed: each answer changes the stored draft.
  const [draft, setDraft] = useState<Draft | null>(() => {
    const saved = draftFor(store.getState().drafts, view, clock.getState());
    return resume && saved && !isStale(saved, clock.getState()) ? saved : null;
  });
  const [preview, setPreview] = useState<AssessmentResponse>();
  const [submitted, setSubmitted] = useState(false);

  function finish(id: string): void {
    setSubmitted(true);
    onSubmitted(id);
  }

  if (!draft) return <StartPage onStart={setDraft} />;
  return (
    <>
      {!submitted && (
        <Answering first={draft} onLeave={() => setDraft(null)} onReview={setPreview} onSubmitted={finish} />
      )}
      {/* Drawn out of sight during the review, so that Submit only has to show it. */}
      {(preview || submitted) && (
        <Activity mode={submitted ? "visible" : "hidden"}>
          <ResultScreen responseId={draft.id} preview={submitted ? undefined : preview} />
        </Activity>
      )}
    </>
  );
}
