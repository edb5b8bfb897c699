import type { File } from "expo-file-system";

import type { IncomingFile } from "@/core/ports/picker";

export const incomingFile = (name: string, file: File): IncomingFile => ({
  name,
  size: file.size,
  async read(offset, length) {
    const handle = file.open();
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});
