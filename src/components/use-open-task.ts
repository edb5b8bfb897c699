import { router, useGlobalSearchParams, useSegments } from "expo-router";
import { useWide } from "@/ui";

/** The id of the task in the editor, so that a list beside it can mark its row. */
export function useOpenTaskId(): string | null {
  const [first] = useSegments();
  const { id } = useGlobalSearchParams<{ id?: string }>();
  return first === "task" && id ? id : null;
}

/** Opens a task from a list: pushed on a phone, and in place of the task that is open beside a wide list. */
export function useOpenTask(): (id: string) => void {
  const openId = useOpenTaskId();
  const wide = useWide();
  return (id) => {
    if (id === openId) return;
    const href = { pathname: "/task/[id]", params: { id } };
    if (wide && openId) router.replace(href);
    else router.push(href);
  };
}
