/** What can be entered with no connection. Each call resolves when the entry is on disk. */
import {
  LIMITS,
  localDate,
  toInstant,
  type AnswerFields,
  type Note,
  type Prompt,
  type Task,
} from "@focus/core";
import { deviceError } from "../api/errors";
import type { AccountContext } from "./context";
import { newId } from "./ports";
import type { Queue } from "./queue";

export type TaskFields = Omit<Task, "id" | "patientId" | "editedAt">;
export type NoteFields = Pick<Note, "text" | "setting" | "shared">;

export interface Entries {
  setDone(task: Task, done: boolean): Promise<void>;
  addTask(patientId: string, fields: TaskFields): Promise<void>;
  editTask(task: Task, fields: Partial<TaskFields>): Promise<void>;
  removeTask(task: Task): Promise<void>;
  addNote(patientId: string, fields: NoteFields): Promise<void>;
  editNote(note: Note, fields: NoteFields): Promise<void>;
  removeNote(note: Note): Promise<void>;
  answerPrompt(prompt: Prompt, fields: AnswerFields): Promise<void>;
}

export function createEntries({ ports, store }: AccountContext, queue: Queue): Entries {
  const instant = (): string => toInstant(ports.now());
  const userId = store.getState().user.id;

  function checkRoom(patientId: string): void {
    const active = store.getState().views[patientId]?.tasks.filter((task) => task.active) ?? [];
    if (active.length >= LIMITS.activeTasks) throw deviceError("task_limit");
  }

  return {
    async setDone({ id: taskId, patientId, points }, done) {
      const view = store.getState().views[patientId];
      const today = localDate(ports.now());
      const held = view?.completions.find((each) => each.taskId === taskId && each.occurrenceDate === today);
      if (!view || done === Boolean(held)) return;
      if (held) {
        if (view.patient.pointsBalance < held.points) throw deviceError("points_spent");
        return queue.add({
          collection: "completions",
          action: "delete",
          record: held,
          fields: { undoneOn: today },
        });
      }
      const fields = { taskId, occurrenceDate: today, completedAt: instant() };
      const record = { ...fields, id: newId(ports), patientId, points, completedBy: userId };
      return queue.add({ collection: "completions", action: "create", record, fields });
    },

    async addTask(patientId, given) {
      if (given.active) checkRoom(patientId);
      const fields = { ...given, editedAt: instant() };
      const record = { ...fields, id: newId(ports), patientId };
      return queue.add({ collection: "tasks", action: "create", record, fields });
    },
    async editTask(task, fields) {
      if (fields.active && !task.active) checkRoom(task.patientId);
      const record = { ...task, ...fields };
      return queue.add({
        collection: "tasks",
        action: "update",
        record,
        fields: { ...fields, editedAt: instant() },
      });
    },
    removeTask: (record) => queue.add({ collection: "tasks", action: "delete", record }),

    addNote(patientId, given) {
      const fields = { ...given, createdAt: instant() };
      const record = { ...fields, id: newId(ports), patientId, authorId: userId };
      return queue.add({ collection: "notes", action: "create", record, fields });
    },
    editNote: (note, fields) =>
      queue.add({
        collection: "notes",
        action: "update",
        record: { ...note, ...fields },
        fields: { ...fields, editedAt: instant() },
      }),
    removeNote: (record) => queue.add({ collection: "notes", action: "delete", record }),

    async answerPrompt({ id: promptId, patientId, programmeId, expiresAt }, given) {
      const fields = { ...given, note: given.note || null, promptId, answeredAt: instant() };
      if (fields.answeredAt >= expiresAt) throw deviceError("prompt_closed");
      if (store.getState().views[patientId]?.answers.some((each) => each.promptId === promptId)) return;
      const record = { ...fields, id: newId(ports), patientId, programmeId };
      return queue.add({ collection: "answers", action: "create", record, fields });
    },
  };
}
