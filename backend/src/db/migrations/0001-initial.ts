import { sql, type Kysely } from "kysely";

const OF_PATIENT = `"patientId" text not null references patients (id) on delete cascade`;

/** A table of a patient's records, with the index that sync reads. */
const records = (table: string, columns: string): string => `
  create table ${table} (id text primary key, ${OF_PATIENT}, rev integer not null, ${columns});
  create index ${table}_changes on ${table} ("patientId", rev)`;

/** Authors' ids have no foreign key: what people wrote outlives their accounts. */
const STATEMENTS = [
  `create table users (
    id text primary key, email text not null unique, "displayName" text not null, "passwordHash" text,
    "emailProven" boolean not null, "timeZone" text not null, "createdAt" text not null)`,
  `create table sessions (
    "tokenHash" text primary key, "userId" text not null references users (id) on delete cascade,
    "byMail" boolean not null, "createdAt" text not null)`,
  `create index sessions_user on sessions ("userId")`,
  `create table "mailCodes" ("codeHash" text primary key, email text not null, "expiresAt" text not null)`,
  `create table attempts ("keyHash" text primary key, count integer not null, "resetAt" text not null)`,
  `create index attempts_expiry on attempts ("resetAt")`,
  `create table patients (
    id text primary key, rev integer not null, "ownerId" text not null, name text not null,
    "birthDate" text not null, instrument text not null, "childMode" boolean not null, "childPinHash" text,
    "pointsBalance" integer not null check ("pointsBalance" >= 0),
    "createdAt" text not null, "editedAt" text not null)`,
  `create table "deletedPatients" (id text primary key, "deletedBy" text not null)`,
  records(
    "memberships",
    `"userId" text not null references users (id), "displayName" text not null, email text not null,
    role text not null, setting text not null, "canViewResults" boolean not null,
    "isPatient" boolean not null, "answersWeekly" boolean not null, "joinedAt" text not null,
    "syncKey" text not null, "drawnUntil" text, unique ("userId", "patientId")`,
  ),
  records(
    "invites",
    `code text not null unique, "createdBy" text not null, "expiresAt" text not null, "usedBy" text,
    "canViewResults" boolean not null, "isPatient" boolean not null`,
  ),
  records(
    "tasks",
    `title text not null, icon text not null, recurrence text not null, weekdays integer[] not null,
    "timeOfDay" text, "anchorDate" text not null, points integer not null, active boolean not null,
    "createdAt" text not null, "editedAt" text not null`,
  ),
  records(
    "completions",
    `"taskId" text not null, "occurrenceDate" text not null, points integer not null,
    "completedBy" text not null, "completedAt" text not null,
    unique ("patientId", "occurrenceDate", "taskId")`,
  ),
  `create table "completionAliases" (
    ${OF_PATIENT}, id text not null, "completionId" text not null, primary key ("patientId", id))`,
  records(
    "rewards",
    `title text not null, icon text not null, cost integer not null, active boolean not null,
    "createdAt" text not null, "editedAt" text not null`,
  ),
  records(
    "redemptions",
    `"rewardId" text not null, title text not null, cost integer not null, state text not null,
    "requestedBy" text not null, "requestedAt" text not null, "decidedBy" text, "decidedAt" text`,
  ),
  records(
    "schedules",
    `"respondentId" text not null, "weekStart" text not null, "windowStart" text not null,
    "windowEnd" text not null, "wallClock" text not null, unique ("patientId", "respondentId", "weekStart")`,
  ),
  records(
    "responses",
    `"scheduleId" text, "respondentId" text not null, instrument text not null, answers integer[] not null,
    "inattentionScore" double precision not null, "hyperactivityScore" double precision not null,
    setting text not null, wording text, "submittedAt" text not null, "editedAt" text not null`,
  ),
  records(
    "programmes",
    `"respondentId" text not null, "byChild" boolean not null, "startDate" text not null,
    "startsAt" text not null, "endsAt" text not null, cancelled boolean not null`,
  ),
  records(
    "prompts",
    `"programmeId" text not null, "respondentId" text not null, day integer not null, period text not null,
    slot integer not null, "firesAt" text not null, "expiresAt" text not null, "wallClock" text not null,
    answered boolean not null`,
  ),
  `create index prompts_programme on prompts ("patientId", "programmeId")`,
  records(
    "answers",
    `"programmeId" text not null, "promptId" text not null unique, "respondentId" text not null,
    "byChild" boolean not null, activity text not null, mood integer not null, focus integer not null,
    restlessness integer not null, note text, "answeredAt" text not null, "editedAt" text not null`,
  ),
  `create index answers_programme on answers ("patientId", "programmeId")`,
  records(
    "notes",
    `"authorId" text not null, setting text not null, text text not null, shared boolean not null,
    "createdAt" text not null, "editedAt" text not null`,
  ),
  `create index notes_order on notes ("patientId", "createdAt", id)`,
  `create table markers (
    ${OF_PATIENT}, collection text not null, id text not null, audience text not null, "authorId" text,
    rev integer not null, primary key ("patientId", collection, id, audience))`,
  `create index markers_changes on markers ("patientId", rev)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.flatMap((each) => each.split(";"))) await sql.raw(statement).execute(db);
}
