import type { ActivityEvent, Records, Synced, Table, Task } from "@/core/domain/records/records";

interface KeysByTable {
  task: Pick<Task, "parentId" | "status">;
  activityEvent: Pick<ActivityEvent, "taskId" | "type">;
}

/** What has to be known of every record in a load before the first is stored. */
export type RecordKeys<T extends Table> = Pick<Synced, "id" | "deletedAt"> &
  (T extends keyof KeysByTable ? KeysByTable[T] : unknown);

/** Records that are made only as their batch is stored, so that they never all take up memory. */
export interface Load<T extends Table, Item extends RecordKeys<T> = RecordKeys<T>> {
  /** No two share an id. */
  items: readonly Item[];
  make(item: Item): Records[T];
  /** Hears of each further batch. By throwing it calls the transaction off. */
  onStored?(count: number): void;
}

export function loadOf<T extends Table>(records: readonly Records[T][]): Load<T> {
  return { items: records as unknown as RecordKeys<T>[], make: (record) => record as unknown as Records[T] };
}
