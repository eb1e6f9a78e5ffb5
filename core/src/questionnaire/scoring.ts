import { INSTRUMENTS, type Band, type InstrumentId, type Subscale } from "./instruments";

export interface Answered {
  instrument: InstrumentId;
  answers: readonly number[];
}

export interface SubscaleScore {
  /** Exact: a mean for SNAP, a sum for ASRS. */
  value: number;
  /** Rounded to the two decimals that people see. */
  shown: number;
  band: Band | null;
}

export function scoreSubscale({ instrument, answers }: Answered, subscale: Subscale): SubscaleScore {
  const { items, divisor, bands } = INSTRUMENTS[instrument];
  const sum = items[subscale].reduce((total, item) => total + (answers[item - 1] ?? 0), 0);
  const reached = bands.filter(({ from }) => sum >= from * divisor);
  return {
    value: sum / divisor,
    shown: Math.round((sum * 100) / divisor) / 100,
    band: reached[reached.length - 1]?.band ?? null,
  };
}

/** The two score fields of a stored response. */
export const scoreResponse = (
  answered: Answered,
): { inattentionScore: number; hyperactivityScore: number } => ({
  inattentionScore: scoreSubscale(answered, "inattention").value,
  hyperactivityScore: scoreSubscale(answered, "hyperactivity").value,
});

/** The difference of two scores as they are shown, so that the figures on a screen add up. */
export const scoreChange = (now: SubscaleScore, before: SubscaleScore): number =>
  (Math.round(now.shown * 100) - Math.round(before.shown * 100)) / 100;
