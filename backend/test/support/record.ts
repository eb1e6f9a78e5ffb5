import { daily, family, ratings, snap } from "./client";
import { TODAY } from "./server";

/** A patient with something in every collection, all written by the owner. It leaves the clock at an open prompt. */
export async function fullRecord(server) {
  const team = await family(server.url);
  const { owner, at } = team;
  const add = (collection, body) => owner.post(`${at}/${collection}`, body);
  const programmes = await add("programmes", { startDate: TODAY });
  const [first, prompts] = await owner.list(`${at}/prompts`);
  server.travelTo(prompts.firesAt);
  const occurrenceDate = programmes.startDate;
  const tasks = await add("tasks", daily({ points: 10, anchorDate: TODAY }));
  const rewards = await add("rewards", { title: "Film", cost: 1 });
  await add("completions", { taskId: tasks.id, occurrenceDate: TODAY });
  const records = {
    programmes,
    prompts,
    tasks,
    rewards,
    completions: await add("completions", { taskId: tasks.id, occurrenceDate }),
    redemptions: await add("redemptions", { rewardId: rewards.id }),
    answers: await add(
      "answers",
      ratings(first.id, { answeredAt: first.firesAt, note: "private prompt note" }),
    ),
    responses: await add("responses", snap()),
    notes: await add("notes", { text: "A shared note", shared: true }),
    invites: await add("invites", {}),
    memberships: (await owner.list(`${at}/memberships`))[0],
    schedules: (await owner.list(`${at}/schedules`))[0],
  };
  return { ...team, records };
}

/** A valid request for every route, on the records of `fullRecord`. */
export function validBodies({ records }) {
  const { tasks, rewards, prompts, completions, invites } = records;
  const under = (path) => `/patients/{patientId}/${path}`;
  return {
    "POST /auth/signup": {
      email: `${tasks.id}@example.org`,
      password: "long enough",
      displayName: "Ana",
      timeZone: "UTC",
    },
    "POST /auth/login": { email: "nobody@example.org", password: "long enough" },
    "POST /auth/magic-link": { email: `${tasks.id}@example.org`, language: "en" },
    "PATCH /account": { displayName: "Ana", timeZone: "America/New_York" },
    "POST /account/password-check": { password: "correct horse" },
    "POST /patients": { name: "Kim", birthDate: "2015-01-01", instrument: "SNAP", childMode: false },
    "PATCH /patients/{patientId}": { name: "Kim", birthDate: "2015-01-01" },
    "POST /invites/redeem": { code: invites.code, setting: "home" },
    [`PATCH ${under("memberships/{id}")}`]: { setting: "clinic", answersWeekly: true },
    [`POST ${under("invites")}`]: { canViewResults: true, isPatient: false },
    [`PATCH ${under("invites/{id}")}`]: { canViewResults: true },
    [`POST ${under("tasks")}`]: daily({ weekdays: [1], icon: "star", timeOfDay: "08:00", anchorDate: TODAY }),
    [`PATCH ${under("tasks/{id}")}`]: { points: 2, title: "Walk", active: true },
    [`POST ${under("completions")}`]: { taskId: tasks.id, occurrenceDate: completions.occurrenceDate },
    [`POST ${under("rewards")}`]: { title: "Pool", cost: 5, icon: "water" },
    [`PATCH ${under("rewards/{id}")}`]: { cost: 2 },
    [`POST ${under("redemptions")}`]: { rewardId: rewards.id },
    [`PATCH ${under("redemptions/{id}")}`]: { state: "approved" },
    [`POST ${under("responses")}`]: snap(2, { setting: "home", submittedAt: prompts.firesAt }),
    [`PATCH ${under("responses/{id}")}`]: { setting: "other" },
    [`POST ${under("programmes")}`]: { startDate: "2027-04-01", byChild: true },
    [`PATCH ${under("programmes/{id}")}`]: { state: "cancelled" },
    [`POST ${under("answers")}`]: ratings(prompts.id, { note: "Calm" }),
    [`PATCH ${under("answers/{id}")}`]: { note: "Changed" },
    [`POST ${under("notes")}`]: { text: "Hello", shared: false, setting: "home" },
    [`PATCH ${under("notes/{id}")}`]: { text: "Changed" },
  };
}

/** Every route that the server has, as "METHOD /path/{parameter}". */
export const routesOf = (server) =>
  Object.entries(server.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

/** The method and the real path of a route, aimed at the given records. */
export function aim(route, { patient, records }) {
  const [method, pattern] = route.split(" ");
  const path = pattern
    .replace("{patientId}", patient.id)
    .replace(/(\w+)\/\{id\}/, (_, name) => `${name}/${records[name].id}`);
  return [method, path];
}
