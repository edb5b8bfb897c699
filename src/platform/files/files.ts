import { isRunningInExpoGo } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "@/core/ports/files";

async function share({ uri, name }: File, mimeType: string): Promise<boolean> {
  // Android says whether a share succeeded only if the chosen app cares to, so react-native-share calls most dismissed.
  if (process.env.EXPO_OS === "android" || isRunningInExpoGo()) {
    await shareAsync(uri, { mimeType, dialogTitle: name });
    return true;
  }
  // Loaded on use, because importing it throws in Expo Go, which lacks its native module.
  const { default: Share } = await import("react-native-share");
  const { dismissedAction } = await Share.open({ url: uri, type: mimeType, title: name, failOnCancel: false });
  return !dismissedAction;
}

const exportsFolder = () => new Directory(Paths.cache, "exports");

export function removeCachedExports(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

export const files: Files = {
  create(name, mimeType) {
    // Android shares only from the cache. The app that took the last file may read it late, so it stays until now.
    removeCachedExports();
    const folder = exportsFolder();
    folder.create();
    const file = new File(folder, name);
    file.create();
    const handle = file.open();
    return {
      write: (part) => handle.writeBytes(typeof part === "string" ? new TextEncoder().encode(part) : part),
      deliver() {
        handle.close();
        return share(file, mimeType);
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },
};
