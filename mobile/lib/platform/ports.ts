import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { createSystemNotifier } from "../notifications/system-notifier";
import type { Ports } from "../store/ports";
import { apiUrl } from "./host";
import { sha256 } from "./sha256";
import { tokenStore } from "./token-store";

export const createPlatformPorts = (): Ports => ({
  connection: { baseURL: apiUrl },
  storage: AsyncStorage,
  tokens: tokenStore,
  notifier: createSystemNotifier(),
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone ?? undefined,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256,
});
