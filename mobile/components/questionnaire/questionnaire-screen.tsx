import { useState, type ReactNode } from "react";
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
  return draft ? (
    <Answering first={draft} onLeave={() => setDraft(null)} onSubmitted={onSubmitted} />
  ) : (
    <StartPage onStart={setDraft} />
  );
}
