import { Refusal } from "@/core/domain/refusal";
import type { IncomingFile } from "@/core/ports/picker";

import { cutShort, tooLarge } from "../refusals";
import { eachSlice, type Input } from "./text";

/** A slice can unpack to a thousand times its size. */
const SLICE_BYTES = 4096;
const LONGEST_ENDING = 65_557;
const MAX_ENTRIES = 10_000;

export interface ZipEntry {
  path: string;
  bytes: Uint8Array;
}

export function fileOfBytes(name: string, bytes: Uint8Array): IncomingFile {
  return { name, size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

function joined(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((size, { length }) => size + length, 0));
  parts.reduce((offset, part) => (whole.set(part, offset), offset + part.length), 0);
  return whole;
}

/** The wanted files of a ZIP. Their size is counted while unpacking, since a ZIP can misstate it. */
export async function unzip(input: Input, maxBytes: number, isWanted: (path: string) => boolean): Promise<ZipEntry[]> {
  const { name, size, read } = input.file;
  const ending = await read(Math.max(0, size - LONGEST_ENDING), Math.min(size, LONGEST_ENDING));
  if (!new TextDecoder().decode(ending).includes("PK\x05\x06")) throw cutShort(name, "the ZIP has no ending");

  const { Unzip, UnzipInflate } = await import("fflate");
  const files: ZipEntry[] = [];
  let [unpacked, started] = [0, 0];
  const archive = new Unzip((entry) => {
    if (!isWanted(entry.name)) return;
    if (++started > MAX_ENTRIES) throw new Refusal(`${name} holds too many files. Import it in parts.`);
    const parts: Uint8Array[] = [];
    entry.ondata = (error, bytes, isLast) => {
      if (error) throw error;
      if ((unpacked += bytes.length) > maxBytes) throw tooLarge(`Unpacked, ${name}`);
      parts.push(bytes);
      if (isLast) files.push({ path: entry.name, bytes: joined(parts.splice(0)) });
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  const damaged = new Refusal(`${name} cannot be unpacked: the ZIP is damaged, or has a password.`);
  const push = (bytes: Uint8Array, isLast: boolean): void => {
    try {
      archive.push(bytes, isLast);
    } catch (error) {
      throw error instanceof Refusal ? error : damaged;
    }
  };
  await eachSlice(input, push, SLICE_BYTES);
  if (files.length < started) throw damaged;
  return files;
}
