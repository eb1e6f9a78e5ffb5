import {
  addDays,
  COLLECTIONS,
  DAY_MS,
  DEVICE_HISTORY,
  isRunning,
  latestOf,
  localDate,
  toInstant,
  type Collection,
  type Patient,
  type PatientChanges,
  type Records,
} from "@focus/core";

/** What the device holds of one patient, as the server last sent it. */
export interface PatientCopy extends Records {
  patient: Patient;
  /** Null when history was dropped to make room: the next sync brings the patient whole. */
  cursor: string | null;
}

/** The same collections, for code that treats every record alike. */
export type AnyRecords = Record<Collection, { id: string }[]>;

const noRecords = (): Records =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, []])) as unknown as Records;

/** Keeps the array itself when nothing is dropped, so that screens see no change. */
function keep<T>(records: T[], wanted: (record: T) => boolean): T[] {
  return records.every(wanted) ? records : records.filter(wanted);
}

function keepNewest<T>(records: T[], count: number, timeOf: (record: T) => string): T[] {
  if (records.length <= count) return records;
  return [...records].sort((a, b) => timeOf(b).localeCompare(timeOf(a))).slice(0, count);
}

function keepSampling(
  copy: PatientCopy,
  programmes: Records["programmes"],
): Pick<Records, "prompts" | "answers"> {
  const ids = new Set(programmes.map(({ id }) => id));
  const wanted = ({ programmeId }: { programmeId: string }): boolean => ids.has(programmeId);
  return { prompts: keep(copy.prompts, wanted), answers: keep(copy.answers, wanted) };
}

export const samplingKeptFrom = (now: number): string =>
  addDays(localDate(now), -DEVICE_HISTORY.samplingDays);

function bounded(copy: PatientCopy, now: number): PatientCopy {
  const firstDay = addDays(localDate(now), -DEVICE_HISTORY.completionDays);
  const decided = copy.redemptions.filter(({ state }) => state !== "requested");
  const recent = new Set(
    keepNewest(decided, DEVICE_HISTORY.decidedRedemptions, (each) => each.decidedAt ?? ""),
  );
  return {
    ...copy,
    ...keepSampling(
      copy,
      copy.programmes.filter(({ startDate }) => startDate >= samplingKeptFrom(now)),
    ),
    completions: keep(copy.completions, ({ occurrenceDate }) => occurrenceDate >= firstDay),
    notes: keepNewest(copy.notes, DEVICE_HISTORY.notes, ({ createdAt }) => createdAt),
    redemptions: keep(copy.redemptions, (each) => each.state === "requested" || recent.has(each)),
  };
}

export function applyChanges(
  held: PatientCopy | undefined,
  changes: PatientChanges,
  now: number,
): PatientCopy {
  const base = held && !changes.reset ? held : noRecords();
  const copy = { ...base, patient: changes.patient, cursor: changes.cursor };
  const records: AnyRecords = copy;
  for (const name of COLLECTIONS) {
    const changed = changes.records[name] ?? [];
    const deleted = changes.deleted.filter(({ collection }) => collection === name);
    if (changed.length + deleted.length === 0) continue;
    const byId = new Map([...records[name], ...changed].map((record) => [record.id, record]));
    for (const { id } of deleted) byId.delete(id);
    records[name] = [...byId.values()];
  }
  return bounded(copy, now);
}

/** What is kept when storage is full: enough for today, the reminders and the next comparison. */
export function essentialsOf(copy: PatientCopy, userId: string, now: number): PatientCopy {
  const own = copy.responses.filter(({ respondentId }) => respondentId === userId);
  const latest = latestOf(own);
  const lastWeek = toInstant(now - 8 * DAY_MS);
  return {
    ...copy,
    ...keepSampling(
      copy,
      copy.programmes.filter((programme) => isRunning(programme, now)),
    ),
    cursor: null,
    responses: own.filter((each) => each === latest || each.submittedAt > lastWeek),
    schedules: copy.schedules.filter(
      (each) => each.respondentId === userId && each.windowEnd > toInstant(now),
    ),
    completions: copy.completions.filter(({ occurrenceDate }) => occurrenceDate >= localDate(now)),
    notes: [],
  };
}
