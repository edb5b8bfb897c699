import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** An id that every device works out alike from the same source. */
export function derivedId(source: string): string {
  return bytesToHex(sha256(utf8ToBytes(source))).slice(0, 24);
}
