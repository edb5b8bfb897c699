import { router } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useEffect } from "react";

type Param = string | string[] | undefined;

/** A share may bring a title and an address as well as the text, and often repeats one inside another. */
function joinShared(shared: Param[]): string {
  const parts = [...new Set(shared.flatMap((part) => part || []))];
  return parts.filter((part) => !parts.some((other) => other !== part && other.includes(part))).join(" ");
}

/** `/add?text=…` hands its words to the Task List as `?add=…`. */
export function AddRedirect() {
  // Not useLocalSearchParams, which decodes a second time, and so would break a shared link that has "%2F" in it.
  const { title, text, url }: Record<string, Param> = { ...useRoute().params };
  const add = joinShared([title, text, url]);
  useEffect(() => router.dismissTo({ pathname: "/", params: { add } }), [add]);
  return null;
}
