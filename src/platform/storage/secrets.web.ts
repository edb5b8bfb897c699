import type { Secrets } from "@/core/ports/secrets";

/** A browser has no keychain. Only this origin can read its storage. */
export const secrets: Secrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => (value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value)),
};
