import { Refusal } from "@/core/domain/refusal";

/** Room for the longest list that can be added. */
const MOST_PIPED = 6_000_000;

export const canAsk = (): boolean => process.stdin.isTTY;

/** Asks on the terminal. `silent` hides what is typed. */
export async function ask(prompt: string, silent = false): Promise<string> {
  const { read } = await import("read");
  return read({ prompt, silent, output: process.stderr, terminal: true }).catch(() => {
    throw new Refusal("\nCancelled.");
  });
}

export async function readPiped(): Promise<string> {
  let text = "";
  for await (const part of process.stdin.setEncoding("utf8")) {
    text += part as string;
    if (text.length > MOST_PIPED) throw new Refusal("That is too much text. For a large file, use `updraft import`.");
  }
  return text;
}
