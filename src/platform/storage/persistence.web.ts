import type { Persistence } from "./persistence.types";

export const persistence: Persistence = {
  isGranted: () => navigator.storage.persisted(),
  request: () => navigator.storage.persist(),
};
