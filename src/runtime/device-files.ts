export { files } from "@/platform/files";
export { persistence } from "@/platform/persistence";
