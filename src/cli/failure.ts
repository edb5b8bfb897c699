import { getSystemErrorMap } from "node:util";

import { Refusal } from "@/core/domain/refusal";

const NO_SQLITE = `The commands need the optional package better-sqlite3, which is missing or was not built for this Node.
Install Updraft again, with its install script allowed, and with a C++ compiler if no ready build suits this machine.
Serving the app works without it.`;

/** Why a command failed, in words for the person. */
export function failureWords(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (/better[-_]sqlite3/.test(String(error))) return NO_SQLITE;
  if (!(error instanceof Error)) return String(error);
  const { errno = 0, path } = error as NodeJS.ErrnoException;
  const reason = getSystemErrorMap().get(errno)?.[1];
  return path && reason ? `Cannot use ${path}: ${reason}.` : error.message;
}
