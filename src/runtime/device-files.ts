export { files, removeCachedExports } from "@/platform/files/files";
export { installing } from "@/platform/storage/installing";
export { textSharing } from "@/platform/files/share-text";
