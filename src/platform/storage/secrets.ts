import * as SecureStore from "expo-secure-store";

import type { Secrets } from "@/core/ports/secrets";

/** Readable while the phone is locked, for a sync in the background, and never carried over to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) =>
    value === null ? SecureStore.deleteItemAsync(key, OPTIONS) : SecureStore.setItemAsync(key, value, OPTIONS),
};
