import type { Instance } from "./instance.types";

/** A phone runs one copy of the app, and its store does the updating. */
export const instance: Instance = {
  claim: async () => true,
  takeOver: async () => {},
  beforeLeaving: () => {},
  watchForUpdates: () => () => {},
};
