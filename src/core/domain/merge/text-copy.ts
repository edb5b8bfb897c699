import { newRecord } from "../records/new-records";
import { DEFAULTS, type TextCopy } from "../records/records";
import { derivedId } from "./derived-id";
import type { LostText } from "./merge";

/** The id is derived, so devices that settle the same clash make the same copy. An undo may take back a restore's, so those are apart. */
export function copyOf(
  taskId: string,
  { field, value, typedAt }: LostText,
  origin: "textCopy" | "restoredText" = "textCopy",
): TextCopy {
  const id = derivedId(JSON.stringify([origin, taskId, field, value, typedAt]));
  return { ...newRecord(id, typedAt), ...DEFAULTS.textCopy, taskId, field, value, createdAt: typedAt };
}
