import {
  answeredWindowIds,
  byAnswerTime,
  groupSeries,
  latestOf,
  toInstant,
  type AssessmentResponse,
  type InstrumentId,
  type Schedule,
} from "@focus/core";

/** One respondent's results on one instrument, oldest first. */
export interface Series {
  key: string;
  respondentId: string;
  instrument: InstrumentId;
  results: AssessmentResponse[];
}

export type HistoryEntry =
  | { id: string; at: string; result: AssessmentResponse; previous: AssessmentResponse | undefined }
  | { id: string; at: string; result: null };

export function missedWindows(
  schedules: readonly Schedule[],
  responses: readonly AssessmentResponse[],
  now: number,
): Schedule[] {
  const answered = answeredWindowIds(responses);
  const instant = toInstant(now);
  return schedules.filter(({ id, windowEnd }) => windowEnd <= instant && !answered.has(id));
}

/** The user's own first, then by the latest result. Someone who has only missed windows comes last. */
export function listSeries(
  responses: readonly AssessmentResponse[],
  missed: readonly Schedule[],
  instrument: InstrumentId,
  userId: string,
): Series[] {
  const answered = [...groupSeries(responses)]
    .flatMap(([key, results]) => results.slice(-1).map((latest) => ({ key, results, latest })))
    .sort(
      (a, b) =>
        Number(b.latest.respondentId === userId) - Number(a.latest.respondentId === userId) ||
        byAnswerTime(b.latest, a.latest),
    )
    .map(({ key, results, latest }) => ({
      key,
      results,
      respondentId: latest.respondentId,
      instrument: latest.instrument,
    }));
  const silent = [...new Set(missed.map(({ respondentId }) => respondentId))]
    .filter((id) => !answered.some(({ respondentId }) => respondentId === id))
    .map((respondentId) => ({ key: respondentId, respondentId, instrument, results: [] }));
  return [...answered, ...silent];
}

/** Newest first. */
export function historyOf({ results, respondentId }: Series, missed: readonly Schedule[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    ...missed
      .filter((each) => each.respondentId === respondentId)
      .map(({ id, windowStart }) => ({ id, at: windowStart, result: null })),
    ...results.map((result, index) => ({
      id: result.id,
      at: result.submittedAt,
      result,
      previous: results[index - 1],
    })),
  ];
  return entries.reverse().sort((a, b) => (a.at === b.at ? 0 : a.at < b.at ? 1 : -1));
}

export function latestByRespondent(all: readonly Series[]): AssessmentResponse[] {
  const latest = all.flatMap(({ results }) => results.slice(-1));
  return latest.filter(
    (result) =>
      result === latestOf(latest.filter(({ respondentId }) => respondentId === result.respondentId)),
  );
}
