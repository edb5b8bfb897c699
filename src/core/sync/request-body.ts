import type { Call } from "@/core/account/http";
import { yieldToEventLoop } from "@/core/db/engine/time-slicer";

import type { Batch } from "./batch";

/** A batch this small fails for other reasons than its size. It is neither compressed nor split. */
const SMALL_BYTES = 8 * 1024;
const GZIP_STEP_BYTES = 256 * 1024;

/** A batch that is ready for the wire but for its head, which the answer to the one before it gives. */
export interface RequestBody {
  batch: Batch;
  isSmall: boolean;
  /** Call it once. */
  seal(head: string | null): Pick<Call<unknown>, "json" | "gzipped">;
}

/** Compresses in steps, with a pause after each, since it runs on the thread that takes input. */
export async function wrap(batch: Batch): Promise<RequestBody> {
  const text = JSON.stringify(batch);
  if (text.length <= SMALL_BYTES) {
    return { batch, isSmall: true, seal: (head) => ({ json: { ...batch, head: head ?? undefined } }) };
  }
  // Import uses it too, and what two lazy parts both import statically is loaded at start.
  const { Gzip, strToU8 } = await import("fflate");
  const withoutLastBrace = strToU8(text.slice(0, -1));
  const parts: Uint8Array[] = [];
  const stream = new Gzip({ level: 1 }, (part) => parts.push(part));
  for (let start = 0; start < withoutLastBrace.length; start += GZIP_STEP_BYTES) {
    if (start > 0) await yieldToEventLoop();
    stream.push(withoutLastBrace.subarray(start, start + GZIP_STEP_BYTES));
  }
  return {
    batch,
    isSmall: false,
    seal(head) {
      stream.push(strToU8(head === null ? "}" : `,"head":${JSON.stringify(head)}}`), true);
      const gzipped = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
      parts.reduce((offset, part) => (gzipped.set(part, offset), offset + part.length), 0);
      return { gzipped };
    },
  };
}
