import type { Api } from "../api/client";
import type { AccountStore } from "./account-state";
import type { Disk } from "./disk";
import type { Ports } from "./ports";

/** What the parts of a signed-in account share. */
export interface AccountContext {
  ports: Ports;
  api: Api;
  disk: Disk;
  store: AccountStore;
}
