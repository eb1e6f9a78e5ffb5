import { randomUUID } from "node:crypto";
import { addDays, INSTRUMENTS, ITEM_COUNT, SETTINGS, type InstrumentId, type Role } from "@focus/core";
import { startSession } from "../src/auth/sessions";
import type { Context } from "../src/context";
import type { Member, UserRow } from "../src/db/tables";
import { addPastTicks, addPastWeeks } from "../src/demo/history";
import { addMember } from "../src/services/memberships";
import { createPatient } from "../src/services/patients";
import { changePatient, type Scope } from "../src/services/scope";
import { createTask } from "../src/services/tasks";
import { localTime } from "../src/services/time";
import { addUser } from "../src/services/users";

export interface HistoryOptions {
  email: string;
  password: string;
  patients?: number;
  /** With several patients, each gets a number after it. */
  name?: string;
  instrument?: InstrumentId;
  /** How many members answer, the account included. */
  respondents?: number;
  weeks: number;
  dailyTasks?: number;
  role?: Role;
  timeZone?: string;
}

/** Makes an account with its patients and their past weeks. This week's window is open and unanswered. */
export async function seedHistory(
  { context }: { context: Context },
  options: HistoryOptions,
): Promise<{ token: string; userId: string; patientIds: string[] }> {
  const {
    patients = 1,
    name = "Robin",
    instrument = "SNAP",
    respondents = 1,
    weeks,
    dailyTasks = 0,
  } = options;
  const { role = "owner", timeZone = "America/New_York" } = options;
  const now = context.clock();
  const today = localTime(now, timeZone).date;
  const person = async (
    email: string,
    displayName: string,
    passwordHash: string | null,
  ): Promise<UserRow> => {
    const user = await addUser(
      context.db,
      { email, displayName, passwordHash, timeZone, emailProven: true },
      now,
    );
    if (!user) throw new Error(`${email} has an account already`);
    return user;
  };
  const account = await person(options.email, "Alex", await context.passwords.hash(options.password));
  // A helper's patients need an owner, who answers only if there are further respondents.
  const others: UserRow[] = [];
  while (others.length < Math.max(respondents - 1, role === "helper" ? 1 : 0)) {
    others.push(await person(`${randomUUID()}@example.org`, `Member ${others.length + 2}`, null));
  }
  const [owner, ...helpers] = (
    role === "owner" ? [account, ...others] : [others[0], account, ...others.slice(1)]
  ) as [UserRow, ...UserRow[]];
  const randomAnswers = (): number[] =>
    Array.from({ length: ITEM_COUNT }, () =>
      Math.floor(context.random() * (INSTRUMENTS[instrument].maxAnswer + 1)),
    );

  async function fill(scope: Scope): Promise<void> {
    const members: Member[] = [scope.member];
    for (const user of helpers) {
      const setting = SETTINGS[members.length % SETTINGS.length] ?? "other";
      members.push(
        await addMember(scope, user, { role: "helper", setting, canViewResults: true, isPatient: false }),
      );
    }
    for (const member of members.slice(-respondents)) await addPastWeeks(scope, member, weeks, randomAnswers);
    for (let number = 1; number <= dailyTasks; number++) {
      const anchorDate = addDays(today, -7 * weeks);
      const task = await createTask(scope, {
        title: `Task ${number}`,
        recurrence: "daily",
        points: 1,
        anchorDate,
      });
      await addPastTicks(scope, task, owner.id);
    }
  }

  const patientIds: string[] = [];
  for (let number = 1; number <= patients; number++) {
    const { id } = await createPatient(context, owner.id, {
      name: patients > 1 ? `${name} ${number}` : name,
      birthDate: addDays(today, instrument === "SNAP" ? -15 * 365 : -30 * 365),
      instrument,
    });
    await changePatient(context, owner.id, id, fill);
    patientIds.push(id);
  }
  const { token } = await startSession(context.db, account, now);
  return { token, userId: account.id, patientIds };
}
