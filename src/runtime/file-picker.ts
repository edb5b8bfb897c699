export { pickFiles } from "@/platform/picker";
export type { Picked } from "@/platform/picker.types";
