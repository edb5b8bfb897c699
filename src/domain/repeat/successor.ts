import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** Made from the old id alone, so two devices that both complete a task make the same successor. */
export function successorId(id: string): string {
  return bytesToHex(sha256(utf8ToBytes(`next:${id}`))).slice(0, 24);
}
