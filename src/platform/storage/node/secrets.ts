import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { Secrets } from "@/core/ports/secrets";

/** Keeps each in a file that only this user can read. */
export function secretsIn(folder: string): Secrets {
  return {
    read: async (key) => (existsSync(join(folder, key)) ? readFileSync(join(folder, key), "utf8") : null),
    async write(key, value) {
      const path = join(folder, key);
      if (value === null) return rmSync(path, { force: true });
      writeFileSync(`${path}.${process.pid}`, value, { mode: 0o600, flush: true });
      renameSync(`${path}.${process.pid}`, path);
    },
  };
}
