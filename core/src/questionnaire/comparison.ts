import type { AssessmentResponse } from "../schemas/questionnaire";
import type { Subscale } from "./instruments";
import { scoreChange, scoreSubscale, type Answered, type SubscaleScore } from "./scoring";

type Timed = Pick<AssessmentResponse, "id" | "submittedAt">;

/** Oldest first, by the time of answering. The id settles ties, so every device agrees. */
export function byAnswerTime(a: Timed, b: Timed): number {
  if (a.submittedAt !== b.submittedAt) return a.submittedAt < b.submittedAt ? -1 : 1;
  return a.id === b.id ? 0 : a.id < b.id ? -1 : 1;
}

/** Results are compared only within one respondent and one instrument. */
export const seriesKey = ({ respondentId, instrument }: AssessmentResponse): string =>
  `${respondentId}/${instrument}`;

/** One patient's results by `seriesKey`, each series oldest first. */
export function groupSeries(responses: readonly AssessmentResponse[]): Map<string, AssessmentResponse[]> {
  const all = new Map<string, AssessmentResponse[]>();
  for (const response of responses) {
    const key = seriesKey(response);
    const series = all.get(key);
    if (series) series.push(response);
    else all.set(key, [response]);
  }
  for (const series of all.values()) series.sort(byAnswerTime);
  return all;
}

export const latestOf = <T extends Timed>(responses: readonly T[]): T | undefined =>
  responses.reduce<T | undefined>(
    (latest, each) => (latest && byAnswerTime(latest, each) > 0 ? latest : each),
    undefined,
  );

export function previousOf(
  response: AssessmentResponse,
  responses: readonly AssessmentResponse[],
): AssessmentResponse | undefined {
  const key = seriesKey(response);
  return latestOf(responses.filter((other) => byAnswerTime(other, response) < 0 && seriesKey(other) === key));
}

export interface SubscaleComparison {
  subscale: Subscale;
  now: SubscaleScore;
  before: SubscaleScore | null;
  change: number | null;
}

export function compareSubscale(
  response: Answered,
  previous: Answered | undefined,
  subscale: Subscale,
): SubscaleComparison {
  const now = scoreSubscale(response, subscale);
  const before = previous ? scoreSubscale(previous, subscale) : null;
  return { subscale, now, before, change: before && scoreChange(now, before) };
}

export interface ItemChange {
  /** From 0. */
  index: number;
  before: number;
  after: number;
}

/** The items that moved, largest move first. */
export const movedItems = (response: Answered, previous: Answered): ItemChange[] =>
  response.answers
    .map((after, index) => ({ index, before: previous.answers[index] ?? after, after }))
    .filter(({ before, after }) => before !== after)
    .sort((a, b) => Math.abs(b.after - b.before) - Math.abs(a.after - a.before) || a.index - b.index);

const FAR_APART = 2;

/** The indexes of the items on which two of these results, all of one instrument, are far apart. Widest first. */
export function itemsFarApart(results: readonly Answered[]): number[] {
  const spreads = (results[0]?.answers ?? []).map((first, index) => {
    const given = results.map(({ answers }) => answers[index] ?? first);
    return { index, spread: Math.max(...given) - Math.min(...given) };
  });
  return spreads
    .filter(({ spread }) => spread >= FAR_APART)
    .sort((a, b) => b.spread - a.spread || a.index - b.index)
    .map(({ index }) => index);
}
