import { Refusal } from "@/core/domain/refusal";
import type { IncomingFile } from "@/core/ports/picker";

import { cutShort, tooLarge } from "../refusals";
import { eachSlice, type Input } from "./text";

/** A slice can unpack to a thousand times its size. */
const SLICE_BYTES = 4096;
const LONGEST_ENDING = 65_557;
const MAX_ENTRIES = 10_000;
const READABLE = /(?:\.(?:csv|tsv|json|ics)|(?:todo|done)\.txt)$/i;
const HIDDEN = /(?:^|\/)(?:\.[^./]|__MACOSX)/;
const OFFICE_PART = /^(?:\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;

export function fileOfBytes(name: string, bytes: Uint8Array): IncomingFile {
  return { name, size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

function joined(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((size, { length }) => size + length, 0));
  parts.reduce((offset, part) => (whole.set(part, offset), offset + part.length), 0);
  return whole;
}

/** The files in a ZIP that may hold tasks. What they unpack to is counted as it comes, since a ZIP can lie about it. */
export async function unzip(input: Input, maxBytes: number): Promise<IncomingFile[]> {
  const { name, size, read } = input.file;
  const ending = await read(Math.max(0, size - LONGEST_ENDING), Math.min(size, LONGEST_ENDING));
  if (!new TextDecoder().decode(ending).includes("PK\x05\x06")) throw cutShort(name, "the ZIP has no ending");

  const { Unzip, UnzipInflate } = await import("fflate");
  const files: IncomingFile[] = [];
  let [unpacked, started] = [0, 0];
  const archive = new Unzip((entry) => {
    if (OFFICE_PART.test(entry.name)) {
      throw new Refusal(`${name} is a spreadsheet or a document. Save it as “CSV UTF-8”, and import that.`);
    }
    if (!READABLE.test(entry.name) || HIDDEN.test(entry.name)) return;
    if (++started > MAX_ENTRIES) throw new Refusal(`${name} holds too many files. Import it in parts.`);
    const parts: Uint8Array[] = [];
    entry.ondata = (error, bytes, isLast) => {
      if (error) throw error;
      if ((unpacked += bytes.length) > maxBytes) throw tooLarge(`Unpacked, ${name}`);
      parts.push(bytes);
      if (isLast) files.push(fileOfBytes(entry.name.replace(/.*\//, ""), joined(parts.splice(0))));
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
