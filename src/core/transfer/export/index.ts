export * from "./export-workspace";
