import { createContext, use, useState, type ReactNode } from "react";
import { useStore } from "@/use-store";

/** The ids of a list's rows, in order, whether or not they are loaded. */
export type ReadIds = () => Promise<string[]>;

/** A list provides this to its rows, for "Select all" and for selecting a range. */
export const ListIdsContext = createContext<ReadIds | undefined>(undefined);

/** The tasks chosen for a bulk edit. It lives outside React state, so choosing one renders one row. */
class Selection {
  ids: ReadonlySet<string> = new Set();
  /** The list in which the last task was chosen. */
  readList: ReadIds | undefined;
  private anchor: string | undefined;
  private readonly listeners = new Set<() => void>();

  toggle(id: string, list: ReadIds | undefined, chosen = !this.ids.has(id)): void {
    this.anchor = id;
    this.readList = list;
    this.set(chosen ? [...this.ids, id] : [...this.ids].filter((other) => other !== id));
  }

  /** Adds every row from the one chosen last to this one. */
  async extendTo(id: string, list: ReadIds | undefined): Promise<void> {
    const { anchor } = this;
    const ids = anchor !== undefined && list ? await list() : [];
    const ends = [ids.indexOf(anchor ?? ""), ids.indexOf(id)];
    if (ends.includes(-1)) return this.toggle(id, list);
    this.set([...this.ids, ...ids.slice(Math.min(...ends), Math.max(...ends) + 1)]);
  }

  async selectAll(list = this.readList): Promise<void> {
    this.readList = list;
    if (list) this.set([...this.ids, ...(await list())]);
  }

  clear(): void {
    this.anchor = undefined;
    if (this.ids.size > 0) this.set([]);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private set(ids: readonly string[]): void {
    this.ids = new Set(ids);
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
