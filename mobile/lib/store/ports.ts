import { v4 } from "uuid";
import type { Connection } from "../api/client";
import type { Notifier } from "../notifications/notifier";

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** All that the store needs from outside. The app passes the platform's; tests pass their own. */
export interface Ports {
  connection: Connection;
  storage: KeyValueStorage;
  tokens: TokenStore;
  notifier: Notifier;
  now(): number;
  timeZone(): string | undefined;
  randomBytes(count: number): Uint8Array;
  /** Hex digest of the text's UTF-8 bytes. */
  sha256(text: string): Promise<string>;
}

export const newId = (ports: Ports): string => v4({ random: ports.randomBytes(16) });
