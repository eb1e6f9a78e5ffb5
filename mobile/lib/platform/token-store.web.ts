import type { TokenStore } from "../store/ports";

const KEY = "token";

/** Browsers have no secure store. The server's content policy lets no other script read this. */
export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
