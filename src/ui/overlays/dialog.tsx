import { createContext, Fragment, use, useState, type ReactNode } from "react";
import { ChooseDialog, type ChooseOptions } from "./dialog-choose";
import { DateDialog, type PickDateOptions } from "./dialog-date";
import { FindDialog, type FindOptions } from "./dialog-find";
import { ConfirmDialog, PromptDialog, type ConfirmOptions, type PromptOptions } from "./dialog-forms";
import { OutletStore, useOutlet } from "./outlet";

/** Each question resolves to null (false for `confirm`) when the person closes it without answering. */
export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  choose<T>(options: ChooseOptions<T>): Promise<T | null>;
  find<T>(options: FindOptions<T>): Promise<T | null>;
  prompt(options: PromptOptions): Promise<string | null>;
  /** Resolves to a plain date (`2027-03-15`), or to an ISO instant when a time was chosen. */
  pickDate(options: PickDateOptions): Promise<string | null>;
}

function createDialogs() {
  const store = new OutletStore<readonly ReactNode[]>([]);
  let lastId = 0;

  function ask<T>(render: (answer: (value: T | null) => void) => ReactNode): Promise<T | null> {
    return new Promise((resolve) => {
      const answer = (value: T | null) => {
        store.set(store.value.filter((waiting) => waiting !== dialog));
        resolve(value);
      };
      const dialog = <Fragment key={++lastId}>{render(answer)}</Fragment>;
      store.set([...store.value, dialog]);
    });
  }

  const dialogs: Dialogs = {
    confirm: async (options) => (await ask<true>((answer) => <ConfirmDialog {...options} answer={answer} />)) ?? false,
    choose: (options) => ask((answer) => <ChooseDialog {...options} answer={answer} />),
    find: (options) => ask((answer) => <FindDialog {...options} answer={answer} />),
    prompt: (options) => ask((answer) => <PromptDialog {...options} answer={answer} />),
    pickDate: (options) => ask((answer) => <DateDialog {...options} answer={answer} />),
  };
  return { store, dialogs };
}

const DialogContext = createContext<ReturnType<typeof createDialogs> | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialogs] = useState(createDialogs);
  return (
    <DialogContext value={dialogs}>
      <DialogOutlet />
      {children}
    </DialogContext>
  );
}

function useDialogContext() {
  const context = use(DialogContext);
  if (!context) throw new Error("Dialogs need a UiProvider");
  return context;
}

export function useDialog(): Dialogs {
  return useDialogContext().dialogs;
}

/** Shows the waiting questions one at a time, oldest first. */
export function DialogOutlet() {
  return useOutlet(useDialogContext().store)?.[0];
}
