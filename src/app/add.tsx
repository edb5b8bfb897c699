export { AddRedirect as default } from "@/features/shell/add-redirect";
