// What tests use of one version of the app.
export { DEFAULTS, TABLES } from "@/core/domain/records/records";
export { withExtraAdopted } from "@/core/domain/records/wire-form";
export { purge } from "@/core/upkeep/purge";
export { exported } from "@test/support/files";
export { importInto } from "@test/support/import";
export { openSyncDevice } from "@test/support/sync-device";
export { openDevice } from "@test/support/workspace";

export { editsFor } from "../simulation/edits";
