import { Redirect, useLocalSearchParams } from "expo-router";

/** `/add?text=…` hands its words to the Task List as `?add=…`. A share may bring a title and an address as well. */
export function AddRedirect() {
  const { title, text, url } = useLocalSearchParams<{ title?: string; text?: string; url?: string }>();
  const parts = [title, text, url].flatMap((part) => part || []);
  const distinct = [...new Set(parts)].filter((part) => !parts.some((other) => other !== part && other.includes(part)));
  return <Redirect href={{ pathname: "/", params: { add: distinct.join(" ") } }} />;
}
