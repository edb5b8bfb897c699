import { createContext, use, type ReactNode } from "react";
import { useMenu } from "@/ui";
import { useOpenTask } from "../navigation/use-open-task";
import { useRowActions, type ActionsOf } from "./use-row-actions";

interface RowTools {
  actionsOf: ActionsOf;
  openMenu: ReturnType<typeof useMenu>;
  openTask: (id: string) => void;
}

const RowToolsContext = createContext<RowTools | null>(null);

/** What every task row needs, built once: the hooks behind it cost more than drawing a row. */
export function RowToolsProvider({ children }: { children: ReactNode }) {
  const tools = { actionsOf: useRowActions(), openMenu: useMenu(), openTask: useOpenTask() };
  return <RowToolsContext value={tools}>{children}</RowToolsContext>;
}

export function useRowTools(): RowTools {
  const tools = use(RowToolsContext);
  if (!tools) throw new Error("This needs a RowToolsProvider");
  return tools;
}
