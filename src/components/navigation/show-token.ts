import { router } from "expo-router";
import type { Token } from "@/core/domain/text/tokens";

/** Filters the Task List by a keyword or tag, for now. */
export function showToken({ kind, name }: Pick<Token, "kind" | "name">): void {
  router.navigate({ pathname: "/", params: { [kind]: name } });
}
