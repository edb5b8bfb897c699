import type { IncomingFile } from "@/core/ports/picker";

export const incomingBlob = (name: string, blob: Blob): IncomingFile => ({
  name,
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
