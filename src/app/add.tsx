export { AddRedirect as default } from "@/features/shell/navigation/add-redirect";
