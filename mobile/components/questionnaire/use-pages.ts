import { ITEM_COUNT } from "@focus/core";
import { useEffect, useRef, useState } from "react";

const ADVANCE_AFTER_MS = 300;

/**
 * A new page ignores presses for a moment, so that the second half of a double tap cannot land on it.
 * Counted from the first tap, that is 500 ms after a choice and 350 ms after a button.
 */
const HOLD_MS = { choice: 200, button: 350 };

export const REVIEW = ITEM_COUNT;

export interface Pages {
  /** An item's index, or `REVIEW`. */
  index: number;
  /** Whether the item had no answer when its page opened. */
  fresh: boolean;
  held: boolean;
  go(index: number): void;
  advanceSoon(): void;
  stay(): void;
}

/** Which page of the questionnaire is shown. `answered` is how many items have an answer. */
export function usePages(answered: number): Pages {
  const [page, setPage] = useState({ index: answered, fresh: true, holdMs: HOLD_MS.button });
  const [released, setReleased] = useState<object | null>(null);
  const advance = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stay = (): void => clearTimeout(advance.current);

  useEffect(() => {
    const hold = setTimeout(() => setReleased(page), page.holdMs);
    return () => {
      clearTimeout(hold);
      clearTimeout(advance.current);
    };
  }, [page]);

  return {
    index: page.index,
    fresh: page.fresh,
    held: released !== page,
    stay,
    go(index) {
      stay();
      setPage({ index, fresh: index >= answered, holdMs: HOLD_MS.button });
    },
    advanceSoon() {
      stay();
      const next = { index: page.index + 1, fresh: true, holdMs: HOLD_MS.choice };
      advance.current = setTimeout(() => setPage(next), ADVANCE_AFTER_MS);
    },
  };
}
