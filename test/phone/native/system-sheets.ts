import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { AppProcess } from "../app-process";
import { type StandIns, withConstants } from "./bridge";

/** What the system puts in front of the app: the share sheet, the file picker, and Android's date and time dialogs. */
export function systemSheets({ device }: AppProcess): StandIns {
  async function share(uri: string, type?: string): Promise<boolean> {
    if (device.shareOutcome === "failed") throw new Error("No app can take this file");
    const path = fileURLToPath(uri);
    device.sharedFiles.push({ name: basename(path), type, text: readFileSync(path, "utf8") });
    return device.shareOutcome === "left open" ? new Promise(() => {}) : device.shareOutcome === "shared";
  }

  const dialog = (action: string) => ({
    async open() {
      const timestamp = device.dateToPick;
      device.dateToPick = undefined;
      return timestamp === undefined ? { action: "dismissedAction" } : { action, timestamp, utcOffset: 0 };
    },
  });

  return {
    RNShare: device.inExpoGo
      ? null
      : {
          ...withConstants({}),
          isBase64File: async () => false,
          open: async ({ url, urls = [url], type }: { url: string; urls?: [string]; type: string }) => ({
            // Most Android apps that take a file leave its result at "cancelled".
            success: (await share(urls[0], type)) && device.platform === "ios",
            message: "",
          }),
        },
    ShareModule: {
      async share({ message }: { message: string }) {
        device.sharedTexts.push(message);
        return { action: "sharedAction" };
      },
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions(
        { message }: { message: string },
        _onError: unknown,
        onEnd: (shared: boolean) => void,
      ) {
        device.sharedTexts.push(message);
        onEnd(true);
      },
    },
    ExpoSharing: {
      getSharedPayloads: () =>
        device.incomingShare.map((value) => ({ value, shareType: /^https?:\S+$/.test(value) ? "url" : "text" })),
      clearSharedPayloads: () => void (device.incomingShare = []),
      shareAsync: async (uri: string, { mimeType }: { mimeType?: string }) => void (await share(uri, mimeType)),
    },
    ExpoDocumentPicker: {
      async getDocumentAsync() {
        const assets = Object.entries(device.filesToPick).map(([name, content]) => {
          const copy = join(mkdtempSync(join(device.disk.cache, "picked-")), name);
          writeFileSync(copy, content);
          return { name, uri: pathToFileURL(copy).href, size: Buffer.byteLength(content), lastModified: device.now };
        });
        device.filesToPick = {};
        return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
      },
    },
    RNCDatePicker: dialog("dateSetAction"),
    RNCTimePicker: dialog("timeSetAction"),
  };
}
