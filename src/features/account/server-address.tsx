import { useEffect, useState } from "react";

import { useServices } from "@/runtime/provider";
import type { SyncClient } from "@/core";
import { TextField } from "@/ui";

import type { AccountAction } from "./use-account-action";

export interface ServerAddress {
  /** Null until it is known. */
  shown: string | null;
  type(text: string): void;
  /** Stores what was typed, if anything was. Every request of a form starts with this. */
  save(client: SyncClient): Promise<void>;
}

export function useServerAddress(): ServerAddress {
  const { sync } = useServices();
  const [stored, setStored] = useState<string | null>(null);
  const [typed, setTyped] = useState<string | null>(null);
  useEffect(() => {
    // If sync cannot load, the form says so when it is sent.
    sync
      .client()
      .then((client) => client.address())
      .then(setStored, () => setStored(""));
  }, [sync]);

  async function save(client: SyncClient): Promise<void> {
    if (typed === null) return;
    await client.setAddress(typed);
    setStored(await client.address());
    setTyped((current) => (current === typed ? null : current));
  }

  return { shown: typed ?? stored, type: setTyped, save };
}

export function ServerAddressField({ address, action }: { address: ServerAddress; action: AccountAction }) {
  const { sync } = useServices();
  // The field waits for the stored address, which would otherwise overwrite what is being typed.
  if (address.shown === null) return null;
  return (
    <TextField
      label="Server address"
      hint="Change this if you host your own sync server."
      placeholder="https://sync.example.com"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={address.shown}
      error={action.errors.address}
      onChangeText={(text) => {
        address.type(text);
        action.clearErrors();
      }}
      onSubmitEditing={() => void action.run("address", address.save)}
      // Saves outside `action`, which would ignore the button that took the focus. Sending the form shows any error.
      onBlur={() =>
        void sync
          .client()
          .then(address.save)
          .catch(() => undefined)
      }
    />
  );
}
