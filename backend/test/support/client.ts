import { randomUUID } from "node:crypto";
import { expect } from "vitest";

export const PASSWORD = "correct horse";
export const NEW_YORK = "America/New_York";

export const all = (value) => Array(18).fill(value);
export const snap = (value = 1, more = {}) => ({ instrument: "SNAP", answers: all(value), ...more });
export const daily = (more = {}) => ({ title: "Read", recurrence: "daily", points: 3, ...more });
export const ratings = (promptId, more = {}) => ({
  promptId,
  activity: "play",
  mood: 4,
  focus: 3,
  restlessness: 2,
  ...more,
});
export const iso = (ms) => new Date(ms).toISOString();
export const ids = (records = []) => records.map((record) => record.id).sort();
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Talks to a server over HTTP. `send` gives any reply; the other methods insist on success and give its body. */
export function client(url, token = undefined, extraHeaders = {}) {
  async function send(method, path, body = undefined) {
    const headers = { ...extraHeaders };
    if (token) headers["authorization"] = `Bearer ${token}`;
    if (body !== undefined) headers["content-type"] = "application/json";
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    return { status: response.status, text, body: text ? JSON.parse(text) : undefined };
  }
  const succeed =
    (method) =>
    async (path, body = undefined) => {
      const reply = await send(method, path, body);
      expect(reply.status, `${method} ${path}: ${reply.text}`).toBeLessThan(300);
      return reply.body;
    };
  const get = succeed("GET");
  return {
    token,
    send,
    get,
    post: succeed("POST"),
    patch: succeed("PATCH"),
    delete: succeed("DELETE"),
    list: async (path) => (await get(path)).items,
    sync: (cursor = "") => get(`/sync?cursor=${cursor}`),
    /** The status and error code, as in "409 task_limit". */
    async outcome(method, path, body = undefined) {
      const reply = await send(method, path, body);
      return reply.status < 300 ? String(reply.status) : `${reply.status} ${reply.body.code}`;
    },
  };
}

export async function signUp(url, fields = {}) {
  const account = {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    displayName: "Ana",
    timeZone: NEW_YORK,
  };
  const { token, user } = await client(url).post("/auth/signup", { ...account, ...fields });
  return { ...client(url, token), id: user.id, email: user.email };
}

/** A new owner with one patient. `at` is the patient's path. */
export async function family(url, account = {}) {
  const owner = await signUp(url, account);
  const patient = await owner.post("/patients", { name: "Sam", birthDate: "2018-05-01" });
  const at = `/patients/${patient.id}`;

  async function join({ role = "helper", canViewResults = false, ...fields } = {}) {
    const person = await signUp(url, fields);
    const { code } = await owner.post(`${at}/invites`, { canViewResults });
    const { id } = await person.post("/invites/redeem", { code, setting: "school" });
    const membership = `${at}/memberships/${id}`;
    if (role === "owner") await owner.patch(membership, { role });
    return { ...person, membership };
  }

  const [{ id }] = await owner.list(`${at}/memberships`);
  const balance = async () => (await owner.get(at)).pointsBalance;
  return { owner: { ...owner, membership: `${at}/memberships/${id}` }, patient, at, join, balance };
}

/** How often each outcome occurred. */
export async function tally(outcomes) {
  const counts = {};
  for (const outcome of await Promise.all(outcomes)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
