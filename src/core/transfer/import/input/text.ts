import { Refusal } from "@/core/domain/refusal";
import type { IncomingFile } from "@/core/ports/picker";

import type { Job } from "@/core/transfer/job";
import { cutShort } from "../refusals";

const HEAD_BYTES = 64 * 1024;
const READ_BYTES = 2 * 1024 * 1024;
/** As much as a phone works through within one turn. */
const SLICE_BYTES = 64 * 1024;

export interface Input {
  file: IncomingFile;
  job: Job;
  /** Hears of each further part of the file that has been read. */
  onRead(bytes: number): void;
}

/** The start of the file, for telling its kind. */
export async function headOf(file: IncomingFile): Promise<string> {
  return new TextDecoder().decode(await file.read(0, Math.min(file.size, HEAD_BYTES)));
}

export async function eachSlice(
  { file, job, onRead }: Input,
  take: (bytes: Uint8Array, isLast: boolean) => void,
  sliceBytes = SLICE_BYTES,
): Promise<void> {
  const readFrom = (offset: number): Promise<Uint8Array> => file.read(offset, Math.min(READ_BYTES, file.size - offset));
  let next: Promise<Uint8Array> | undefined;
  for (let offset = 0; offset < file.size; offset += READ_BYTES) {
    const bytes = await (next ?? readFrom(offset));
    // The next part is read while this one is worked through. If that fails, its outcome is of no interest.
    next = offset + READ_BYTES < file.size ? readFrom(offset + READ_BYTES) : undefined;
    next?.catch(() => undefined);
    for (let start = 0; start < bytes.length; start += sliceBytes) {
      take(bytes.subarray(start, start + sliceBytes), offset + start + sliceBytes >= file.size);
      await job.yieldIfDue();
    }
    onRead(bytes.length);
  }
}

export const notUtf8 = (name: string): Refusal =>
  new Refusal(`${name} is not UTF-8 text. Save it again as UTF-8 (in Excel, as “CSV UTF-8”).`);

type Mend = (bytes: Uint8Array, isLast: boolean) => Uint8Array;

/** The file's text, a piece at a time. `mend` changes the bytes first. */
export function eachText(input: Input, take: (text: string, isLast: boolean) => void, mend?: Mend): Promise<void> {
  const { name } = input.file;
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return eachSlice(input, (bytes, isLast) => {
    let text: string | undefined;
    try {
      text = decoder.decode(mend ? mend(bytes, isLast) : bytes, { stream: true });
      if (isLast) decoder.decode();
    } catch {
      throw text === undefined ? notUtf8(name) : cutShort(name, "it ends in the middle of a character");
    }
    take(text, isLast);
  });
}

/** Lines are numbered from 1, and end in CRLF, LF or CR. */
export function eachLine(input: Input, take: (line: string, number: number) => void, mend?: Mend): Promise<void> {
  let [rest, number, wasAfterReturn] = ["", 0, false];
  const split = (text: string, isLast: boolean): void => {
    const lines = (wasAfterReturn && text.startsWith("\n") ? text.slice(1) : text).split(/\r\n?|\n/);
    wasAfterReturn = text.endsWith("\r");
    lines[0] = rest + lines[0];
    rest = isLast ? "" : (lines.pop() ?? "");
    for (const line of lines) take(line, ++number);
  };
  return eachText(input, split, mend);
}
