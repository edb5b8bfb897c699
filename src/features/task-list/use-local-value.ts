import { useCommand } from "@/components/commands/use-command";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useToast } from "@/ui";
import { type LocalValue, localValueQuery, setLocalValue } from "@/core";

/** `useState` for a value that this device remembers. It is undefined until it has been read. */
export function useLocalValue<Value>(local: LocalValue<Value>): [Value | undefined, (value: Value) => void] {
  const workspace = useWorkspace();
  const toast = useToast();
  const { explain } = useCommand();
  return [
    useLiveQuery(localValueQuery(local)).data,
    (value) => void setLocalValue(workspace, local, value).catch((error) => toast.error(explain(error))),
  ];
}
