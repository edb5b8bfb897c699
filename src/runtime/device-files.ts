export { files } from "@/platform/files/files";
export { installing } from "@/platform/storage/installing";
