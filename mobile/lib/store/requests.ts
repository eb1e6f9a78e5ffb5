/** What needs a connection. A change resolves once the device's copy shows it. */
import {
  membershipSchema,
  pageOf,
  recordsSchema,
  userSchema,
  type AccountPatch,
  type Collection,
  type MembershipPatch,
  type InviteInput,
  type Page,
  type PatientInput,
  type PatientPatch,
  type ProgrammeInput,
  type RecordOf,
  type RedeemInviteInput,
  type RedemptionInput,
  type RedemptionPatch,
  type RewardInput,
  type RewardPatch,
} from "@focus/core";
import type { ZodType } from "zod";
import type { Call } from "../api/client";
import type { AccountContext } from "./context";
import type { Sync } from "./sync";

interface Creates {
  invites: InviteInput;
  rewards: RewardInput;
  redemptions: RedemptionInput;
  programmes: ProgrammeInput;
}

interface Updates {
  memberships: MembershipPatch;
  rewards: RewardPatch;
  redemptions: RedemptionPatch;
  programmes: { state: "cancelled" };
}

type Ref = { id: string; patientId: string };

export interface Requests {
  editAccount(fields: AccountPatch): Promise<void>;
  addPatient(fields: PatientInput): Promise<void>;
  editPatient(id: string, fields: PatientPatch): Promise<void>;
  removePatient(id: string): Promise<void>;
  /** Gives the patient's id. */
  join(fields: RedeemInviteInput): Promise<string>;
  create<C extends keyof Creates>(collection: C, patientId: string, fields: Creates[C]): Promise<void>;
  update<C extends keyof Updates>(collection: C, record: Ref, fields: Updates[C]): Promise<void>;
  remove(collection: "memberships" | "invites" | "rewards", record: Ref): Promise<void>;
  /** Reads history that the device does not keep. */
  list<C extends Collection>(collection: C, patientId: string, params: object): Promise<Page<RecordOf<C>>>;
}

export function createRequests({ api, store }: AccountContext, sync: Sync): Requests {
  async function change(method: Call["method"], url: string, data?: object): Promise<void> {
    // Waiting ticks go first: the server judges a redemption by its own balance.
    const { queue, unreachable } = store.getState();
    if (!unreachable && queue.some(({ refusal }) => !refusal)) await sync.run();
    await api.send({ method, url, data });
    await sync.run();
  }
  const urlOf = (collection: string, { id, patientId }: Ref): string =>
    `/patients/${patientId}/${collection}/${id}`;

  return {
    async editAccount(data) {
      store.update({ user: await api.read({ method: "PATCH", url: "/account", data }, userSchema) });
      void sync.run();
    },
    addPatient: (fields) => change("POST", "/patients", fields),
    editPatient: (id, fields) => change("PATCH", `/patients/${id}`, fields),
    removePatient: (id) => change("DELETE", `/patients/${id}`),
    async join(data) {
      const { patientId } = await api.read(
        { method: "POST", url: "/invites/redeem", data },
        membershipSchema,
      );
      await sync.run();
      return patientId;
    },
    create: (collection, patientId, fields) => change("POST", `/patients/${patientId}/${collection}`, fields),
    update: (collection, record, fields) => change("PATCH", urlOf(collection, record), fields),
    remove: (collection, record) => change("DELETE", urlOf(collection, record)),
    list(collection, patientId, params) {
      const record = recordsSchema.shape[collection].element as unknown as ZodType<
        RecordOf<typeof collection>
      >;
      return api.read({ method: "GET", url: `/patients/${patientId}/${collection}`, params }, pageOf(record));
    },
  };
}
