export { files, removeCachedExports } from "@/platform/files/files";
export { installing } from "@/platform/storage/installing";
