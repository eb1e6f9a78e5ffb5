import { useState, type ReactNode } from "react";
import { useDraft } from "@/lib/hooks/use-questionnaire";
import { useNow } from "@/lib/hooks/use-runtime";
import type { Draft } from "@/lib/store/account-state";
import { isStale } from "@/lib/store/drafts";
import { Answering } from "./answering";
import { StartPage } from "./start-page";

/** With `resume`, a recent draft opens at its first unanswered item and not at the start page. */
export function QuestionnaireScreen({ resume }: { resume: boolean }): ReactNode {
  const saved = useDraft();
  const now = useNow();
  const [draft, setDraft] = useState<Draft | null>(resume && saved && !isStale(saved, now) ? saved : null);
  return draft ? (
    <Answering first={draft} onLeave={() => setDraft(null)} />
  ) : (
    <StartPage saved={saved} onStart={setDraft} />
  );
}
