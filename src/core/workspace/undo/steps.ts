// What a command wrote, in enough detail to take it back.
import type { Reader } from "@/core/db/engine/reader";
import type { WriteKind } from "@/core/domain/merge/stamps";
import type { Synced, Table } from "@/core/domain/records/records";

export type Fields = Record<string, unknown>;

export interface EditStep {
  kind: WriteKind;
  table: Table;
  /** `stamps` are the record's old ones, if the edit brought its own. */
  edits: { id: string; before: Fields; after: Fields; stamps?: Synced["stamps"] }[];
}

/** Those whose records hold what somebody typed. */
export const FINGERPRINTED: readonly Table[] = ["task", "savedView", "textCopy"];

/** The last step of an import. It stands for all the records that the import made. */
export interface ImportStep {
  kind: "import";
  added: { table: Table; ids: string[] }[];
  /** Of the records that it made or revived, by id. */
  fingerprints: Map<string, number>;
  /** The ids under which sync has since met another device's version. */
  inAccount: Set<string>;
}

/** What undoing an import took away. */
export interface WithdrawStep {
  kind: "withdraw";
  batches: { table: Table; records: Pick<Synced, "id" | "deletedAt" | "stamps">[] }[];
}

export type Step =
  | { kind: "create"; table: Table; ids: string[] }
  | { kind: "spare"; pick: (db: Reader) => Promise<string[]> }
  | EditStep
  | ImportStep
  | WithdrawStep;

export const taskEditsIn = (steps: readonly Step[]): EditStep["edits"] =>
  steps.flatMap((step) => ("edits" in step && step.table === "task" ? step.edits : []));
