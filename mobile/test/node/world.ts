/** The app's real store on simulated phones, talking over HTTP to the real server. */
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { ITEM_COUNT, localDate, WORDINGS } from "@focus/core";
import { getAdapter, type AxiosAdapter } from "axios";
import { onTestFinished, vi } from "vitest";
import { startStandIn } from "../../../backend/test/stand-in";
import { client, NEW_YORK, PASSWORD } from "../../../backend/test/support/client";
import { createMemoryNotifier } from "../../lib/notifications/memory-notifier";
import { createReminders } from "../../lib/notifications/reminders";
import { createDevice } from "../../lib/store/device";
import type { TaskFields } from "../../lib/store/entries";
import type { Ports } from "../../lib/store/ports";
import { memoryStorage, memoryTokens } from "../support/storage";

/** `losesReplies` and `repeats` affect writes only. */
export type Network = "online" | "offline" | "losesReplies" | "repeats" | "unauthorized";

export const TEXTS = {
  en: { window: { title: "Weekly", body: "Open" }, prompt: { title: "Now", body: "Open" } },
  tr: { window: { title: "Haftalık", body: "Aç" }, prompt: { title: "Şimdi", body: "Aç" } },
};

const MONDAY = "2027-03-01T09:00:00-05:00";

export type World = Awaited<ReturnType<typeof startWorld>>;
export type Phone = ReturnType<typeof createPhone>;

export async function startWorld(at = MONDAY) {
  const server = await startStandIn({ now: Date.parse(at), frozen: true });
  // With the store's retry timers stopped, a phone syncs only when a test says so.
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(async () => {
    vi.useRealTimers();
    await server.close();
  });
  return server;
}

export function createPhone(world: World, storage = memoryStorage(), tokens = memoryTokens()) {
  const http = getAdapter("http");
  const adapter: AxiosAdapter = async (given) => {
    const config = { ...given, proxy: false as const };
    const writes = config.method !== "get";
    if (phone.network === "offline") throw new Error("Request lost");
    if (phone.network === "unauthorized") config.headers.set("Authorization", "Bearer ended");
    if (phone.network === "repeats" && writes) await http(config).catch(() => undefined);
    const reply = await http(config);
    if (phone.network === "losesReplies" && writes) throw new Error("Reply lost");
    return reply;
  };
  const notifier = createMemoryNotifier();
  const ports: Ports = {
    connection: { baseURL: world.url, adapter },
    storage,
    tokens,
    notifier,
    now: world.clock.now,
    timeZone: () => NEW_YORK,
    randomBytes,
    sha256: async (text) => createHash("sha256").update(text).digest("hex"),
  };

  const phone = {
    network: "online" as Network,
    email: `${randomUUID()}@example.org`,
    device: createDevice(ports),
    storage,
    tokens,
    notifier,
    get account() {
      const { account } = phone.device.store.getState();
      if (!account) throw new Error("Nobody is signed in");
      return account;
    },
    get state() {
      return phone.account.store.getState();
    },
    /** The first patient. */
    get view() {
      const [view] = Object.values(phone.state.views);
      if (!view) throw new Error("The phone holds no patient");
      return view;
    },
    sync: () => phone.account.sync.run(),
    /** Keeps only what is on disk. */
    async restart() {
      phone.device.store.getState().account?.sync.stop();
      phone.device = createDevice(ports);
      await phone.device.start();
    },
    async signIn(email?: string) {
      phone.email = email ?? phone.email;
      await phone.device.signIn({ email: phone.email, password: PASSWORD });
    },
    /** Plans the reminders, as each foreground does, and gives those that are pending. */
    async replan() {
      const texts = () => TEXTS[phone.device.store.getState().preferences.language ?? "en"];
      await createReminders(phone.device, texts).refresh();
      return notifier.list();
    },
    /** What the server holds of the first patient. */
    onServer: async (collection: string) =>
      client(world.url, await tokens.read()).list(`/patients/${phone.view.patient.id}/${collection}`),
  };
  return phone;
}

export async function newUser(world: World): Promise<Phone> {
  const phone = createPhone(world);
  await phone.device.start();
  await phone.device.signUp({ email: phone.email, password: PASSWORD, displayName: "Ana" });
  await phone.sync();
  return phone;
}

export async function newOwner(world: World): Promise<Phone> {
  const phone = await newUser(world);
  await phone.account.requests.addPatient({ name: "Sam", birthDate: "2018-05-01" });
  return phone;
}

export async function newHelper(world: World, owner: Phone): Promise<Phone> {
  const [phone, id] = [await newUser(world), randomUUID()];
  await owner.account.requests.create("invites", owner.view.patient.id, { id, canViewResults: true });
  const { code } = owner.view.invites.find((invite) => invite.id === id)!;
  await phone.account.requests.join({ code });
  await owner.sync();
  return phone;
}

export async function addTask(phone: Phone, fields: Partial<TaskFields> = {}) {
  await phone.account.entries.addTask(phone.view.patient.id, {
    title: "Read",
    icon: "book",
    recurrence: "daily",
    weekdays: [],
    timeOfDay: null,
    anchorDate: localDate(phone.device.ports.now()),
    points: 3,
    active: true,
    ...fields,
  });
  const task = phone.view.tasks.at(-1)!;
  await phone.sync();
  return task;
}

export const addNote = (phone: Phone, text: string) =>
  phone.account.entries.addNote(phone.view.patient.id, { text, setting: "home", shared: true });

export async function saveDraft(phone: Phone, count: number, answer = 1) {
  const { questionnaires } = phone.account;
  const draft = { ...questionnaires.begin(phone.view, "home"), answers: Array<number>(count).fill(answer) };
  await questionnaires.save(draft);
  return draft;
}

export async function submit(phone: Phone, answer = 1) {
  const draft = await saveDraft(phone, ITEM_COUNT, answer);
  await phone.account.questionnaires.submit(draft, WORDINGS.SNAP.en.id);
  return draft;
}
