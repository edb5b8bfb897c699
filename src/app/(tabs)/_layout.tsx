export { TabsLayout as default } from "@/features/shell/navigation/tabs-layout";
