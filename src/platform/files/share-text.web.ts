import type { TextSharing } from "./share-text.types";

const type = "text/plain";

export const textSharing: TextSharing = {
  way: "copy",
  send: async (text) =>
    navigator.clipboard.write([new ClipboardItem({ [type]: text.then((written) => new Blob([written], { type })) })]),
};
