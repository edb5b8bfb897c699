// All that needs the file readers loads as this one part. Metro would put code that two lazy parts share into every start.
export { RepairScreen } from "@/components/backups/repair-screen";
export { ImportSheet } from "./import-sheet";
