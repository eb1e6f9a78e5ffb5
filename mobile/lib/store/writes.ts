import type { Completion, ErrorBody, RecordOf } from "@focus/core";
import type { Call } from "../api/client";
import type { AnyRecords, PatientCopy } from "./patient-copy";

export type QueuedCollection = "completions" | "tasks" | "responses" | "answers" | "notes";

export type Entry = {
  [C in QueuedCollection]: {
    collection: C;
    action: "create" | "update" | "delete";
    /** The record as this device shows it. */
    record: RecordOf<C>;
    /** What is sent: the body, or the query of a delete. */
    fields?: object;
  };
}[QueuedCollection];

/** One item of the queue. */
export type Write = Entry & { id: string; order: number; refusal?: ErrorBody };

export const inOrder = (a: Write, b: Write): number => a.order - b.order || a.id.localeCompare(b.id);

export function callFor({ collection, action, record, fields }: Write): Call {
  const url = `/patients/${record.patientId}/${collection}`;
  if (action === "create") return { method: "POST", url, data: { ...fields, id: record.id } };
  if (action === "update") return { method: "PATCH", url: `${url}/${record.id}`, data: fields };
  return { method: "DELETE", url: `${url}/${record.id}`, params: fields };
}

/** Ticks are matched by occurrence, since another phone may have ticked the same one under another id. */
function applyTick(view: PatientCopy, action: Write["action"], tick: Completion): PatientCopy {
  const held = view.completions.find(
    (each) => each.taskId === tick.taskId && each.occurrenceDate === tick.occurrenceDate,
  );
  const withTicks = (completions: Completion[], points: number): PatientCopy => {
    const pointsBalance = Math.max(0, view.patient.pointsBalance + points);
    return { ...view, completions, patient: { ...view.patient, pointsBalance } };
  };
  if (action === "create") return held ? view : withTicks([...view.completions, tick], tick.points);
  if (!held) return view;
  return withTicks(
    view.completions.filter((each) => each !== held),
    -held.points,
  );
}

function applyWrite(view: PatientCopy, write: Write): PatientCopy {
  if (write.collection === "completions") return applyTick(view, write.action, write.record);
  const { collection, action, record, fields } = write;
  const records = (view as AnyRecords)[collection];
  const held = records.find(({ id }) => id === record.id);
  if (action === "create") return held ? view : { ...view, [collection]: [...records, record] };
  const changed =
    action === "delete"
      ? records.filter((each) => each !== held)
      : records.map((each) => (each === held ? { ...each, ...fields } : each));
  return { ...view, [collection]: changed };
}

/** What screens show: the server's copy with the waiting writes laid over it. */
export const withWrites = (copy: PatientCopy, queue: readonly Write[]): PatientCopy =>
  queue
    .filter((write) => write.record.patientId === copy.patient.id && !write.refusal)
    .reduce(applyWrite, copy);
