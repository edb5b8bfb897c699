import { Share } from "react-native";

import type { TextSharing } from "./share-text.types";

export const textSharing: TextSharing = {
  way: "share",
  send: async (text) => void (await Share.share({ message: await text })),
};
