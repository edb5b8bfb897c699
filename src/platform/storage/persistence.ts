import type { Persistence } from "./persistence.types";

export const persistence: Persistence = { isGranted: async () => true, request: async () => true };
