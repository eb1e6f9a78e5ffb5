import { LIMITS, MINUTE_MS } from "@focus/core";
import type { ChildLock } from "./account-state";
import type { AccountContext } from "./context";

export interface ChildMode {
  hashPin(pin: string): Promise<string>;
  enter(patientId: string, pinHash: string): Promise<void>;
  /** Leaves child mode if the PIN is right. While locked, no PIN is. */
  leaveWithPin(pin: string): Promise<boolean>;
  leaveWithPassword(password: string): Promise<void>;
  /** For when the platform has confirmed the device's owner. */
  leaveWithDeviceUnlock(): Promise<void>;
  allowDeviceUnlock(allowed: boolean): Promise<void>;
}

const SALT_BYTES = 16;

export function createChildMode({ ports, api, disk, store }: AccountContext): ChildMode {
  async function change(fields: Partial<ChildLock>): Promise<void> {
    const lock = { ...store.getState().lock, ...fields };
    await disk.saveLock(lock);
    store.update({ lock });
  }

  const leave = (): Promise<void> =>
    change({ patientId: null, pinHash: null, wrongTries: 0, lockedUntil: 0 });
  const salted = async (salt: string, pin: string): Promise<string> =>
    `${salt}:${await ports.sha256(salt + pin)}`;
  const isLocked = (): boolean => ports.now() < store.getState().lock.lockedUntil;

  // Follows a PIN that another owner changes.
  store.subscribe(({ lock, copies }, before) => {
    const pinHash = copies[lock.patientId ?? ""]?.patient.childPinHash;
    if (copies !== before.copies && pinHash && pinHash !== lock.pinHash) void change({ pinHash });
  });

  return {
    hashPin(pin) {
      const salt = Array.from(ports.randomBytes(SALT_BYTES), (byte) => byte.toString(16).padStart(2, "0"));
      return salted(salt.join(""), pin);
    },
    enter: (patientId, pinHash) =>
      change({ patientId, pinHash, handedTo: [...new Set([...store.getState().lock.handedTo, patientId])] }),

    async leaveWithPin(pin) {
      if (isLocked()) return false;
      const { pinHash } = store.getState().lock;
      const right = (await salted(pinHash?.split(":")[0] ?? "", pin)) === pinHash;
      const wrongTries = store.getState().lock.wrongTries + 1;
      if (right) await leave();
      else if (wrongTries < LIMITS.pinTries) await change({ wrongTries });
      else await change({ wrongTries: 0, lockedUntil: ports.now() + LIMITS.pinLockMinutes * MINUTE_MS });
      return right;
    },
    async leaveWithPassword(password) {
      await api.send({ method: "POST", url: "/account/password-check", data: { password } });
      await leave();
    },
    async leaveWithDeviceUnlock() {
      if (store.getState().lock.deviceUnlock && !isLocked()) await leave();
    },
    allowDeviceUnlock: (deviceUnlock) => change({ deviceUnlock }),
  };
}
