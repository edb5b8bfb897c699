import { useWorkspace } from "@/runtime/provider";
import { parkKeyword, unparkKeyword } from "@/core";
import { useCommand } from "./use-command";

export function useParking(): Record<"park" | "unpark" | "decline", (name: string) => void> {
  const workspace = useWorkspace();
  const { run } = useCommand();
  return {
    park: (name) => void run(parkKeyword(workspace, name), `@${name} tasks now wait at the end of the list`),
    unpark: (name) => void run(unparkKeyword(workspace, name), `@${name} tasks are back in the list`),
    decline: (name) => void run(unparkKeyword(workspace, name)),
  };
}
