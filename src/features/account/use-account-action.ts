import { useState } from "react";

import { useCommand } from "@/components/commands/use-command";
import { Refusal } from "@/core/domain/refusal";
import { useServices } from "@/runtime/provider";
import type { SyncClient } from "@/core";

const FIELDS = ["email", "password", "address"] as const;
type Field = (typeof FIELDS)[number];

export interface AccountAction {
  /** The name of the action that is under way. */
  busy: string | null;
  /** Does nothing while another is under way. Resolves to whether the work succeeded. */
  run(name: string, work: (client: SyncClient) => Promise<unknown>): Promise<boolean>;
  /** The last failure, under the field that it is about, or else under `form`. */
  errors: Partial<Record<Field | "form", string>>;
  clearErrors(): void;
}

export function useAccountAction(): AccountAction {
  const { sync } = useServices();
  const { explain } = useCommand();
  const [busy, setBusy] = useState<string | null>(null);
  const [errors, setErrors] = useState<AccountAction["errors"]>({});

  function fail(error: unknown): false {
    const field = FIELDS.find((name) => error instanceof Refusal && error.field === name);
    setErrors({ [field ?? "form"]: explain(error) });
    return false;
  }

  async function run(name: string, work: (client: SyncClient) => Promise<unknown>): Promise<boolean> {
    if (busy !== null) return false;
    setBusy(name);
    setErrors({});
    const worked = await sync
      .client()
      .then(work)
      .then(() => true, fail);
    setBusy(null);
    return worked;
  }

  return { busy, run, errors, clearErrors: () => setErrors({}) };
}
