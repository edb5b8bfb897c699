export * from "./names";
export * from "./prepare";
export * from "./preview";
export * from "./run-import";
export * from "./source";
export * from "../job";
