import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

/** A share may bring a title and an address as well as the text, and often repeats one inside another. */
function joinShared(shared: (string | string[] | undefined)[]): string {
  const parts = [...new Set(shared.flatMap((part) => part || []))];
  return parts.filter((part) => !parts.some((other) => other !== part && other.includes(part))).join(" ");
}

/** `/add?text=…` hands its words to the Task List as `?add=…`. */
export function AddRedirect() {
  const { title, text, url } = useLocalSearchParams();
  const add = joinShared([title, text, url]);
  useEffect(() => router.dismissTo({ pathname: "/", params: { add } }), [add]);
  return null;
}
