import { ageOn } from "../dates";
import { LIMITS } from "../limits";

export const INSTRUMENT_IDS = ["SNAP", "ASRS"] as const;
export type InstrumentId = (typeof INSTRUMENT_IDS)[number];

export const SUBSCALES = ["inattention", "hyperactivity"] as const;
export type Subscale = (typeof SUBSCALES)[number];

export const ITEM_COUNT = 18;
export const SUBSCALE_SIZE = 9;

export type Band = "typical" | "elevated" | "high";

export interface Instrument {
  maxAnswer: number;
  maxScore: number;
  /** A subscale's sum is divided by this: 9 for a mean, 1 for a sum. */
  divisor: number;
  /** Item numbers, from 1. */
  items: Record<Subscale, readonly number[]>;
  /** Each band with the score that it starts from, ascending. Empty where none is published. */
  bands: readonly { band: Band; from: number }[];
}

export const INSTRUMENTS: Record<InstrumentId, Instrument> = {
  SNAP: {
    maxAnswer: 3,
    maxScore: 3,
    divisor: SUBSCALE_SIZE,
    items: {
      inattention: [1, 2, 3, 4, 5, 6, 7, 8, 9],
      hyperactivity: [10, 11, 12, 13, 14, 15, 16, 17, 18],
    },
    bands: [
      { band: "typical", from: 0 },
      { band: "elevated", from: 1.5 },
      { band: "high", from: 2 },
    ],
  },
  ASRS: {
    maxAnswer: 4,
    maxScore: 36,
    divisor: 1,
    items: {
      inattention: [1, 2, 3, 4, 7, 8, 9, 10, 11],
      hyperactivity: [5, 6, 12, 13, 14, 15, 16, 17, 18],
    },
    bands: [],
  },
};

/** What a new patient gets unless the owner chooses otherwise. */
export function proposeFor(
  birthDate: string,
  today: string,
): { instrument: InstrumentId; childMode: boolean } {
  const age = ageOn(birthDate, today);
  return { instrument: age >= LIMITS.adultAge ? "ASRS" : "SNAP", childMode: age <= LIMITS.childAge };
}
