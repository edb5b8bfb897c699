import { router, useGlobalSearchParams, useSegments } from "expo-router";
import { createContext, use } from "react";
import { useWide } from "@/ui";
import { useStableCallback } from "@/use-stable-callback";

/** Rows read the id from here, because a hook on the address would render them all at each change of it. */
export const OpenTaskIdContext = createContext<string | null>(null);

/** For the provider of that context. */
export function useAddressedTaskId(): string | null {
  const [first] = useSegments();
  const { id } = useGlobalSearchParams<{ id?: string }>();
  return first === "task" && id ? id : null;
}

/** The id of the task in the editor, so that a list beside it can mark its row. */
export function useOpenTaskId(): string | null {
  return use(OpenTaskIdContext);
}

/** Opens a task from a list: pushed on a phone, and in place of the task that is open beside a wide list. */
export function useOpenTask(): (id: string) => void {
  const openId = useOpenTaskId();
  const wide = useWide();
  return useStableCallback((id) => {
    if (id === openId) return;
    const href = { pathname: "/task/[id]", params: { id } };
    if (wide && openId) router.replace(href);
    else router.push(href);
  });
}
