export { files } from "@/platform/files/files";
export { persistence } from "@/platform/storage/persistence";
