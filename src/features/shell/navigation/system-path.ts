import { takeSharedTexts } from "@/runtime/incoming-share";

/** expo-sharing opens the app here when something is shared with it. */
const SHARE_PATH = /^\/expo-sharing\b/;

/**
 * Turns a deep link into a plain path. Left to itself, expo-router decodes the link's query and then parses it again,
 * which cuts a task off at its first "#" or "&".
 */
export function redirectSystemPath({ path: link }: { path: string }): string {
  const path = link.replace(/^updraft:\/\/\/?/i, "/");
  if (!SHARE_PATH.test(path)) return path;
  const texts = takeSharedTexts().map((text) => `text=${encodeURIComponent(joinTitleAndLink(text))}`);
  return `/add?${texts.join("&")}`;
}

/** Apps often share a title with its link on the next line, which is one task and not two. */
function joinTitleAndLink(text: string): string {
  const lines = text.split("\n").flatMap((line) => line.trim() || []);
  return lines.length === 2 && /^https?:\/\/\S+$/.test(lines[1] ?? "") ? lines.join(" ") : text.trimEnd();
}
