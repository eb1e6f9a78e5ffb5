/** The real app on a throw-away database, with a clock and faults that a test controls. */
import { resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { buildApp } from "../src/app";
import { argon2Passwords } from "../src/auth/passwords";
import type { Context } from "../src/context";
import { openStore } from "../src/db/open";
import type { Db } from "../src/db/tables";
import { ApiError, signedOut } from "../src/errors";
import { consoleMailer, type Mail, type Mailer } from "../src/mail/mailer";

export interface StandInOptions {
  /** The clock starts here, and runs on in real time unless `frozen`. */
  now?: number;
  frozen?: boolean;
  webDir?: string;
  /** For the times of windows and prompts. */
  seed?: number;
  /** An empty PostgreSQL database, in place of SQLite in memory. */
  databaseUrl?: string;
  /** On unless set to false. */
  cheapHashing?: boolean;
  mailer?: Mailer;
  requestsPerMinute?: number;
  trustProxy?: string;
}

export interface Faults {
  /** Answer 503. */
  fail: boolean;
  delayMs: number;
  /** Answer 401. */
  unauthorized: boolean;
  /** This many writes are carried out, then answered with 503. */
  loseReplies: number;
}

export interface Clock {
  now(): number;
  set(ms: number): void;
  advance(ms: number): void;
}

export interface StandIn {
  url: string;
  app: FastifyInstance;
  context: Context;
  db: Db;
  clock: Clock;
  faults: Faults;
  mails: Mail[];
  logs: string[];
  close(): Promise<void>;
}

/** Mulberry32. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

function makeClock(start: number, frozen: boolean): Clock {
  const elapsed = (): number => (frozen ? 0 : Date.now());
  let offset = start - elapsed();
  return {
    now: () => elapsed() + offset,
    set: (ms) => void (offset = ms - elapsed()),
    advance: (ms) => void (offset += ms),
  };
}

function injectFaults(app: FastifyInstance): Faults {
  const faults: Faults = { fail: false, delayMs: 0, unauthorized: false, loseReplies: 0 };
  const outage = new ApiError("database_unavailable", "The stand-in was told to fail");
  const isApi = (request: FastifyRequest): boolean => !request.is404 && !request.routeOptions.schema?.hide;
  const carriedOut = new WeakSet<FastifyRequest>();
  app.addHook("onRequest", async (request) => {
    if (!isApi(request)) return;
    if (faults.delayMs > 0) await sleep(faults.delayMs);
    if (faults.fail) throw outage;
    if (faults.unauthorized) throw signedOut();
    if (request.method !== "GET") carriedOut.add(request);
  });
  app.addHook("onSend", async (request, reply, payload) => {
    if (faults.loseReplies <= 0 || !carriedOut.has(request)) return payload;
    faults.loseReplies--;
    void reply.code(outage.status).type("application/json");
    return JSON.stringify(outage.body);
  });
  return faults;
}

export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { databaseUrl, webDir, trustProxy, cheapHashing = true, requestsPerMinute = 1e9 } = options;
  const db = await openStore(databaseUrl ? { url: databaseUrl } : { file: ":memory:" });
  const clock = makeClock(options.now ?? Date.now(), options.frozen ?? false);
  const mails: Mail[] = [];
  const logs: string[] = [];
  const context: Context = {
    db,
    clock: clock.now,
    random: seededRandom(options.seed ?? 1),
    passwords: argon2Passwords(cheapHashing ? { memoryCost: 8, timeCost: 1 } : undefined),
    mailer: options.mailer ?? consoleMailer((mail) => mails.push(mail)),
    publicUrl: () => url,
    log: (line) => logs.push(line),
  };
  const app = buildApp(context, { requestsPerMinute, trustProxy, webDir: webDir && resolve(webDir) });
  const faults = injectFaults(app);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const close = async (): Promise<void> => {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    await db.destroy();
  };
  return { url, app, context, db, clock, faults, mails, logs, close };
}
