import { useStore } from "@/use-store";

const query = matchMedia("(prefers-reduced-motion: reduce)");

function subscribe(onChange: () => void) {
  query.addEventListener("change", onChange);
  return () => query.removeEventListener("change", onChange);
}

export function useReducedMotion(): boolean {
  return useStore(subscribe, () => query.matches);
}
