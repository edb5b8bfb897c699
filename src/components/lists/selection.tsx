import { createContext, use, useState, type ReactNode } from "react";
import { useStore } from "@/use-store";

export interface ShownList {
  /** The ids of its rows in order, whether or not they are loaded. Given a row, only those of that row's section. */
  readIds(beside?: string): Promise<string[]>;
  /** `schedule` is a section for each coming day. */
  sections: "none" | "headings" | "schedule";
}

/** Provided by `SelectableRows`. */
export const ListIdsContext = createContext<ShownList | undefined>(undefined);

/** The tasks chosen for a bulk edit. It lives outside React state, so choosing one renders one row. */
class Selection {
  ids: ReadonlySet<string> = new Set();
  /** The task that was chosen last. */
  anchor: { id: string; list: ShownList | undefined } | undefined;
  private readonly lists = new Map<string, ShownList | undefined>();
  private readonly listeners = new Set<() => void>();

  toggle(id: string, list: ShownList | undefined, chosen = !this.ids.has(id)): void {
    this.anchor = { id, list };
    if (chosen) this.add([id], list);
    else this.remove([id]);
  }

  /** Adds every row from the one chosen last to this one. */
  async extendTo(id: string, list: ShownList | undefined): Promise<void> {
    const { anchor } = this;
    const ids = anchor && list ? await list.readIds() : [];
    const ends = [ids.indexOf(anchor?.id ?? ""), ids.indexOf(id)];
    if (ends.includes(-1)) return this.toggle(id, list);
    this.add(ids.slice(Math.min(...ends), Math.max(...ends) + 1), list);
  }

  /** Given a row, takes only its section. */
  async selectAll(list: ShownList | undefined, beside?: string): Promise<void> {
    if (beside !== undefined) this.anchor = { id: beside, list };
    if (list) this.add(await list.readIds(beside), list);
  }

  chosenIn(list: ShownList): string[] {
    return [...this.ids].filter((id) => this.lists.get(id) === list);
  }

  remove(ids: readonly string[]): void {
    for (const id of ids) this.lists.delete(id);
    if (ids.length > 0) this.publish();
  }

  clear(): void {
    this.anchor = undefined;
    this.remove([...this.ids]);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private add(ids: readonly string[], list: ShownList | undefined): void {
    for (const id of ids) this.lists.set(id, list);
    this.publish();
  }

  private publish(): void {
    this.ids = new Set(this.lists.keys());
    this.listeners.forEach((listener) => listener());
  }
}

const SelectionContext = createContext<Selection | null>(null);

export function SelectionProvider({ children }: { children: ReactNode }) {
  const [selection] = useState(() => new Selection());
  return <SelectionContext value={selection}>{children}</SelectionContext>;
}

export function useSelection(): Selection {
  const selection = use(SelectionContext);
  if (!selection) throw new Error("This needs a SelectionProvider");
  return selection;
}

/** Renders again only when the picked value changes. */
export function useSelected<Value>(pick: (ids: ReadonlySet<string>) => Value): Value {
  const selection = useSelection();
  return useStore(selection.subscribe, () => pick(selection.ids));
}
