import {
  mailSentSchema,
  sessionSchema,
  type Language,
  type LoginInput,
  type MailSent,
  type Session,
  type SignupInput,
  type User,
} from "@focus/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createApi } from "../api/client";
import { deviceError } from "../api/errors";
import { openAccount, type Account } from "./account";
import type { Ports } from "./ports";

/** Of everything in the device's storage. Raise it, with a migration, whenever a stored shape changes. */
export const STORE_VERSION = 1;

export interface Preferences {
  /** Null follows the system. */
  language: Language | null;
  scheme: "light" | "dark" | null;
  reminders: boolean;
  autoAdvance: boolean;
}

const DEFAULTS: Preferences = { language: null, scheme: null, reminders: true, autoAdvance: true };

export interface DeviceState {
  /** `newer`: a later release wrote the storage, and it is left untouched. */
  phase: "loading" | "ready" | "newer" | "unreadable";
  preferences: Preferences;
  account: Account | null;
  /** The session ended without the user asking. */
  expired: boolean;
  /** The session has just begun by e-mail, so a password can be set without the old one. */
  byMail: boolean;
}

export interface Device {
  ports: Ports;
  store: StoreApi<DeviceState>;
  start(): Promise<void>;
  /** Takes in a key that another browser tab changed. */
  reload(key: string): Promise<void>;
  prefer(change: Partial<Preferences>): Promise<void>;
  signUp(fields: SignupInput): Promise<void>;
  signIn(fields: LoginInput): Promise<void>;
  askForMail(email: string, language: Language): Promise<MailSent>;
  signInWithCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createDevice(ports: Ports): Device {
  const { storage, tokens } = ports;
  const api = createApi(ports.connection);
  const store = createStore<DeviceState>(() => ({
    phase: "loading",
    preferences: DEFAULTS,
    account: null,
    expired: false,
    byMail: false,
  }));
  let openToken: string | null = null;

  const read = async <T>(key: string): Promise<T | null> =>
    JSON.parse((await storage.getItem(key)) ?? "null");
  const write = (key: string, value: unknown): Promise<void> => storage.setItem(key, JSON.stringify(value));

  async function open(session: Session | null, byMail = false): Promise<void> {
    store.getState().account?.sync.stop();
    openToken = session?.token ?? null;
    const onEnded = (): void => {
      if (openToken === session?.token) void close(true);
    };
    const account = session && (await openAccount(ports, session, onEnded));
    account?.store.subscribe(({ user }, before) => {
      if (user !== before.user && store.getState().account === account) void write("session", user);
    });
    store.setState({ account, byMail, expired: false });
  }

  /** The queue, the drafts and the child lock stay for this user's return. */
  async function close(expired: boolean): Promise<void> {
    const { account } = store.getState();
    account?.sync.stop();
    openToken = null;
    store.setState({ account: null, expired });
    await Promise.all([storage.removeItem("session"), tokens.clear(), account?.disk.clear("patient")]);
  }

  async function restore(): Promise<void> {
    const [preferences, user] = await Promise.all([read<Preferences>("preferences"), read<User>("session")]);
    // A token without its user is left over from an earlier install: the iOS keychain outlives the app.
    const token = user && (await tokens.read());
    store.setState({ preferences: { ...DEFAULTS, ...preferences } });
    if (token !== openToken) await open(user && token ? { user, token } : null);
  }

  async function begin(url: string, data: object, byMail = false): Promise<void> {
    const session = await api.read({ method: "POST", url, data }, sessionSchema);
    try {
      await tokens.write(session.token);
      await write("session", session.user);
    } catch {
      throw deviceError("storage_full");
    }
    await open(session, byMail);
  }

  return {
    ports,
    store,
    async start() {
      try {
        const version = await read<number>("version");
        if (version && version > STORE_VERSION) return store.setState({ phase: "newer" });
        if (!version) await write("version", STORE_VERSION);
        await restore();
        store.setState({ phase: "ready" });
      } catch {
        store.setState({ phase: "unreadable" });
      }
    },
    async reload(key) {
      if (store.getState().phase !== "ready") return;
      if (key === "session" || key === "preferences") await restore();
      else await store.getState().account?.reload(key);
    },
    prefer(change) {
      const preferences = { ...store.getState().preferences, ...change };
      store.setState({ preferences });
      return write("preferences", preferences);
    },
    // The first sync reports the time zone, where a zone that the server does not know stops nothing.
    signUp: (fields) => begin("/auth/signup", fields),
    signIn: (fields) => begin("/auth/login", fields),
    askForMail: (email, language) =>
      api.read({ method: "POST", url: "/auth/magic-link", data: { email, language } }, mailSentSchema),
    signInWithCode: (email, code) => begin("/auth/magic-link", { email, code }, true),
    async signOut() {
      const { account } = store.getState();
      await close(false);
      // Signing out works with no connection; the token is then forgotten but not revoked.
      account?.api.send({ method: "POST", url: "/auth/logout" }).catch(() => undefined);
    },
    async deleteAccount() {
      const { account } = store.getState();
      await account?.api.send({ method: "DELETE", url: "/account" });
      await close(false);
      await account?.disk.clear();
    },
  };
}
