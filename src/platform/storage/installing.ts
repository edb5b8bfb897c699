import type { Installing } from "./installing.types";

export const installing: Installing = { isInstalled: () => true, prompt: async () => false };
