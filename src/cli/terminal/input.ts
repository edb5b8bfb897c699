import { isUtf8 } from "node:buffer";
import { once } from "node:events";
import { setImmediate } from "node:timers/promises";

import { Refusal } from "@/core/domain/refusal";

/** Room for the longest list that can be added. */
const MOST_PIPED_BYTES = 24_000_000;

export const canAsk = (): boolean => process.stdin.isTTY;

/** Asks on the terminal. `silent` hides what is typed. */
export async function ask(prompt: string, silent = false): Promise<string> {
  const { read } = await import("read");
  // On Ctrl+D, `read` stops reading and never settles.
  const stopped = once(process.stdin, "pause").then(() => setImmediate(null));
  const typed = read({ prompt, silent, output: process.stderr, terminal: true }).catch(() => null);
  const answer = await Promise.race([typed, stopped]);
  if (silent || answer === null) process.stderr.write("\n");
  if (answer === null) throw new Refusal("Cancelled.");
  return answer;
}

export async function readPiped(): Promise<string> {
  const parts: Buffer[] = [];
  let size = 0;
  for await (const part of process.stdin as AsyncIterable<Buffer>) {
    parts.push(part);
    size += part.length;
    if (size > MOST_PIPED_BYTES) throw new Refusal("That is too much text. For a large file, use `updraft import`.");
  }
  const bytes = Buffer.concat(parts);
  if (!isUtf8(bytes))
    throw new Refusal("That text is not UTF-8. For a list in another encoding, use `updraft import`.");
  return new TextDecoder().decode(bytes);
}
