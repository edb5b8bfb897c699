import type { Anchor } from "@/ui";
import type { RowActionName } from "./use-row-actions";

export interface RowKeyHandlers {
  id: string;
  perform: (action: RowActionName) => Promise<unknown> | undefined;
  showMenu: (at?: Anchor) => void;
}
