/**
 * Turns a deep link into a plain path. Left to itself, expo-router decodes the link's query and then parses it again,
 * which cuts a task off at its first "#" or "&".
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^updraft:\/\/\/?/i, "/");
}
