export { quickAction } from "@/platform/lifecycle/quick-action";
