export { quickAction } from "@/platform/quick-action";
