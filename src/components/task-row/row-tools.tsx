import { createContext, use, type ReactNode } from "react";
import { useDense, useMenu } from "@/ui";
import { useTaskActions, type TaskActions } from "../commands/use-task-actions";
import { useOpenTask } from "../navigation/use-open-task";
import { useRowActions, type ActionsOf } from "./use-row-actions";

interface RowTools {
  actionsOf: ActionsOf;
  complete: TaskActions["complete"];
  openMenu: ReturnType<typeof useMenu>;
  openTask: (id: string) => void;
  dense: boolean;
}

const RowToolsContext = createContext<RowTools | null>(null);

/** What every task row needs, built once: the hooks behind it cost more than drawing a row. */
export function RowToolsProvider({ children }: { children: ReactNode }) {
  const { complete } = useTaskActions();
  const tools = {
    actionsOf: useRowActions(),
    complete,
    openMenu: useMenu(),
    openTask: useOpenTask(),
    dense: useDense(),
  };
  return <RowToolsContext value={tools}>{children}</RowToolsContext>;
}

export function useRowTools(): RowTools {
  const tools = use(RowToolsContext);
  if (!tools) throw new Error("This needs a RowToolsProvider");
  return tools;
}
