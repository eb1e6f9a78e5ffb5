import {
  availabilityOf,
  DAY_MS,
  scoreResponse,
  toInstant,
  type AssessmentResponse,
  type Setting,
} from "@focus/core";
import { draftKey, without, type AccountState, type Draft } from "./account-state";
import type { AccountContext } from "./context";
import type { PatientCopy } from "./patient-copy";
import { newId } from "./ports";
import type { Queue } from "./queue";

const DRAFT_STALE_MS = 2 * DAY_MS;
const DRAFT_EXPIRED_MS = 7 * DAY_MS;

/** Old enough that a fresh start is offered too. */
export const isStale = (draft: Draft, now: number): boolean => now - draft.startedAt > DRAFT_STALE_MS;

/** The draft to continue: begun, not out of date, and not already submitted just before a kill. */
export function draftFor(drafts: AccountState["drafts"], view: PatientCopy, now: number): Draft | undefined {
  const draft = drafts[draftKey(view.patient.id, view.patient.instrument)];
  if (!draft || draft.answers.length === 0 || now - draft.startedAt > DRAFT_EXPIRED_MS) return undefined;
  return view.responses.some(({ id }) => id === draft.id) ? undefined : draft;
}

export interface Questionnaires {
  /** A new draft. It replaces the stored one with its first answer. */
  begin(view: PatientCopy, setting: Setting): Draft;
  save(draft: Draft): Promise<void>;
  /** The response that a complete draft would make now. */
  responseOf(draft: Draft, wording: string): AssessmentResponse;
  submit(draft: Draft, wording: string): Promise<void>;
  removeResult(response: AssessmentResponse): Promise<void>;
}

export function createQuestionnaires({ ports, disk, store }: AccountContext, queue: Queue): Questionnaires {
  const respondentId = store.getState().user.id;
  const openWindowId = (view: PatientCopy): string | null =>
    availabilityOf(respondentId, view, ports.now()).open?.id ?? null;

  const responseOf: Questionnaires["responseOf"] = ({ startedAt: _, ...draft }, wording) => ({
    ...draft,
    ...scoreResponse(draft),
    wording,
    respondentId,
    submittedAt: toInstant(ports.now()),
  });

  return {
    responseOf,
    begin: (view, setting) => ({
      id: newId(ports),
      patientId: view.patient.id,
      instrument: view.patient.instrument,
      setting,
      scheduleId: openWindowId(view),
      answers: [],
      startedAt: ports.now(),
    }),

    async save(draft) {
      const key = draftKey(draft.patientId, draft.instrument);
      await disk.saveDraft(key, draft);
      store.update({ drafts: { ...store.getState().drafts, [key]: draft } });
    },

    async submit(draft, wording) {
      const { id, patientId, instrument, answers, setting, scheduleId: begunIn } = draft;
      const view = store.getState().views[patientId];
      if (view && !view.responses.some((response) => response.id === id)) {
        const stillWaiting = begunIn && !view.responses.some(({ scheduleId }) => scheduleId === begunIn);
        const scheduleId = stillWaiting ? begunIn : openWindowId(view);
        const record = { ...responseOf(draft, wording), scheduleId };
        const fields = { instrument, answers, setting, wording, scheduleId, submittedAt: record.submittedAt };
        await queue.add({ collection: "responses", action: "create", record, fields });
      }
      const key = draftKey(patientId, instrument);
      await disk.remove("draft", key);
      store.update({ drafts: without(store.getState().drafts, key) });
    },

    removeResult: (record) => queue.add({ collection: "responses", action: "delete", record }),
  };
}
