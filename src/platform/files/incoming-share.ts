import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

/** The texts and links that another app's share sheet has sent. They are given once, and no link is fetched. */
export function takeSharedTexts(): string[] {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.filter(({ shareType }) => shareType === "text" || shareType === "url").map(({ value }) => value);
}
