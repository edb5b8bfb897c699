export { takeSharedTexts } from "@/platform/files/incoming-share";
