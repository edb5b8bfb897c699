export { exactAlarms } from "@/platform/notifications/exact-alarms";
