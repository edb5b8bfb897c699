// The build of wa-sqlite that expo-sqlite ships and does not export. No other file reaches into that package, and
// every browser test runs through this one.
export { AccessHandlePoolVFS } from "../../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js";
export { Factory as apiOf, SQLITE_DONE, SQLITE_ROW } from "../../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api.js";
export { default as loadModule } from "../../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.js";
export { default as wasmAddress } from "../../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm";
