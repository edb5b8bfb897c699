import type { IncomingFile } from "@/core/ports/picker";

import type { Job } from "@/core/transfer/job";
import { cutShort, NotUtf8 } from "../refusals";

const HEAD_BYTES = 64 * 1024;
const READ_BYTES = 2 * 1024 * 1024;
/** Small enough that a phone parses one without holding up the screen. */
const SLICE_BYTES = 64 * 1024;

/** A chosen file, a file from a ZIP, or a sheet of a workbook. */
export interface ImportFile extends IncomingFile {
  /** Its path in its ZIP. */
  path?: string;
  sheet?: { name: string; hasSiblings: boolean };
  /** The text that a row of this table has in another file. */
  pageOf?(title: string, cells: readonly string[]): string;
}

export interface Input {
  file: IncomingFile;
  job: Job;
  /** Called with the size of each part that has been read. */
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
    // Reads ahead. The catch keeps a failed read from going unhandled if parsing throws first.
    next = offset + READ_BYTES < file.size ? readFrom(offset + READ_BYTES) : undefined;
    next?.catch(() => undefined);
    for (let start = 0; start < bytes.length; start += sliceBytes) {
      take(bytes.subarray(start, start + sliceBytes), offset + start + sliceBytes >= file.size);
      await job.yieldIfDue();
    }
    onRead(bytes.length);
  }
}

type Preprocess = (bytes: Uint8Array, isLast: boolean) => Uint8Array;

/** The file's text, a piece at a time. `preprocess` changes the bytes first. */
export function eachText(
  input: Input,
  take: (text: string, isLast: boolean) => void,
  preprocess?: Preprocess,
): Promise<void> {
  const { name } = input.file;
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return eachSlice(input, (bytes, isLast) => {
    let text: string | undefined;
    try {
      text = decoder.decode(preprocess ? preprocess(bytes, isLast) : bytes, { stream: true });
      if (isLast) decoder.decode();
    } catch {
      throw text === undefined ? new NotUtf8(name) : cutShort(name, "it ends in the middle of a character");
    }
    take(text, isLast);
  });
}

/** Lines are numbered from 1, and end in CRLF, LF or CR. */
export function eachLine(
  input: Input,
  take: (line: string, number: number) => void,
  preprocess?: Preprocess,
): Promise<void> {
  let [rest, number, wasAfterReturn] = ["", 0, false];
  const split = (text: string, isLast: boolean): void => {
    const lines = (wasAfterReturn && text.startsWith("\n") ? text.slice(1) : text).split(/\r\n?|\n/);
    wasAfterReturn = text.endsWith("\r");
    lines[0] = rest + lines[0];
    rest = isLast ? "" : (lines.pop() ?? "");
    for (const line of lines) take(line, ++number);
  };
  return eachText(input, split, preprocess);
}
