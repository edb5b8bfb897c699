export { redirectSystemPath } from "@/features/shell/navigation/system-path";
