/** The sync server that this build uses unless the person names another. Empty if there is none. */
export async function defaultServer(): Promise<string> {
  return process.env.EXPO_PUBLIC_SYNC_URL ?? "";
}
