import type { PickFiles } from "@/core/ports/picker";

import { incomingFile } from "./incoming-file";

// No type is asked for: phones grey out files whose type they guess differently.
export const pickFiles: PickFiles = async () => {
  // Loaded on use, since the Task List offers this at every first start.
  const [{ getDocumentAsync }, { File }] = await Promise.all([
    import("expo-document-picker"),
    import("expo-file-system"),
  ]);
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  if (!assets?.length) return null;
  const copies = assets.map(({ name, uri }) => ({ name, copy: new File(uri) }));
  return {
    files: copies.map(({ name, copy }) => incomingFile(name, copy)),
    release() {
      for (const { copy } of copies) if (copy.exists) copy.delete();
    },
  };
};
