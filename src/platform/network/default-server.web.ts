import type * as native from "./default-server";

let isServedBySyncServer: boolean | undefined;

/** `npm start` pairs with `npm run server`, and a sync server that serves the app is its server. */
export const defaultServer: typeof native.defaultServer = async () => {
  if (/^(localhost|127\.0\.0\.1):4400$/.test(location.host)) return "http://localhost:4401";
  const built = process.env.EXPO_PUBLIC_SYNC_URL ?? "";
  try {
    // A plain file server answers with the app's page, or with 404.
    isServedBySyncServer ??= /^\{"(status|error)":/.test(await (await fetch("/health")).text());
  } catch {
    return built || location.origin;
  }
  return isServedBySyncServer ? location.origin : built;
};
