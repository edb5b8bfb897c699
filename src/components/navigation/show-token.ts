import type { Token } from "@/core/domain/text/tokens";
import { goTo } from "./go-to";

/** Filters the Task List by a keyword or tag, for now. */
export function showToken({ kind, name }: Pick<Token, "kind" | "name">): void {
  goTo({ pathname: "/", params: { [kind]: name } });
}
