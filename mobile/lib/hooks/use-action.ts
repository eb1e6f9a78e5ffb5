import { useRef, useState } from "react";
import { useLanguage } from "../language/language";
import { errorText } from "../language/messages";

export interface Action {
  /** Does nothing while an earlier job runs, so that a double tap acts once. */
  run(job: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last job failed, in the user's language. */
  error: string | null;
}

export function useAction(): Action {
  const { t } = useLanguage();
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: unknown }>({ busy: false });

  function run(job: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const finish = (failure?: unknown): void => {
      running.current = false;
      setState({ busy: false, failure });
    };
    job().then(() => finish(), finish);
  }

  return { run, busy: state.busy, error: state.failure ? errorText(t, state.failure) : null };
}
