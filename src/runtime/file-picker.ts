export { pickFiles } from "@/platform/files/picker";
export type { Picked } from "@/core/ports/picker";
