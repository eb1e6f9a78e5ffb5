import type { Collection, Patient, RecordOf, User } from "@focus/core";
import type { Kysely } from "kysely";

export interface UserRow extends Omit<User, "hasPassword"> {
  passwordHash: string | null;
  emailProven: boolean;
}

interface Edited {
  editedAt: string;
}

export interface PatientRow extends Patient, Edited {
  /** Raised by every write to the patient or their records. */
  rev: number;
}

/** What a row holds beside its public fields. */
interface Extras {
  memberships: {
    email: string;
    syncKey: string;
    /** The Monday of the last week whose window has been drawn. */
    drawnUntil: string | null;
  };
  invites: object;
  tasks: { createdAt: string };
  completions: object;
  rewards: Edited & { createdAt: string };
  redemptions: object;
  /** `wallClock` is the start as drawn, `YYYY-MM-DDTHH:mm`, to be placed again when the zone changes. */
  schedules: { wallClock: string };
  responses: Edited;
  programmes: { cancelled: boolean };
  prompts: { respondentId: string; wallClock: string; answered: boolean };
  answers: Edited & { respondentId: string; byChild: boolean };
  notes: Edited;
}

/** The state of a programme or prompt follows from the clock, so it is not stored. */
type Stored<C extends Collection> = C extends "programmes" | "prompts"
  ? Omit<RecordOf<C>, "state">
  : RecordOf<C>;

export type Rows = { [C in Collection]: Stored<C> & Extras[C] & RowBase };

export interface RowBase {
  id: string;
  patientId: string;
  /** The patient's `rev` when the row was last written. */
  rev: number;
}

export type Member = Rows["memberships"];

/** Who reads a record, beside its author. */
export type Audience = "team" | "results" | "owners";

export interface MarkerRow extends RowBase {
  collection: Collection;
  /** `withdrawn` marks a record that still exists, for the readers who have lost sight of it. */
  audience: Audience | "withdrawn";
  authorId: string | null;
}

export interface Tables extends Rows {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; byMail: boolean; createdAt: string };
  mailCodes: { codeHash: string; email: string; expiresAt: string };
  attempts: { keyHash: string; count: number; resetAt: string };
  patients: PatientRow;
  deletedPatients: { id: string; deletedBy: string };
  completionAliases: { id: string; patientId: string; completionId: string };
  markers: MarkerRow;
}

export type Db = Kysely<Tables>;
