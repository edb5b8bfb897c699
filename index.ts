// First, because in a browser this starts SQLite's thread.
import "@/platform/sqlite/sqlite";
// Before React, which looks for it as it loads.
import "@/platform/lifecycle/render-turns";
import "react-native-get-random-values";
import "@/runtime/background-work";
// Before the router, because loading it starts to open the database.
import "@/runtime/use-startup";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would be a second download
const startRouter = (): void => require("expo-router/entry");
// A browser starts a worker only while the page's thread is free, and SQLite has further to go than the screens.
const WORKER_HEAD_START_MS = 25;

if (process.env.EXPO_OS === "web") setTimeout(startRouter, WORKER_HEAD_START_MS);
else startRouter();
