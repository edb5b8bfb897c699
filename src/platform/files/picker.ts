import type { PickFiles } from "@/core/ports/picker";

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
    files: copies.map(({ name, copy }) => ({
      name,
      size: copy.size,
      async read(offset, length) {
        const handle = copy.open();
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    })),
    release() {
      for (const { copy } of copies) if (copy.exists) copy.delete();
    },
  };
};
