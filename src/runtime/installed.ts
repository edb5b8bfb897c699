export { isInstalled } from "@/platform/lifecycle/installed";
