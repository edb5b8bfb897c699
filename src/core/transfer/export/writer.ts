import type { Reader } from "@/core/db/engine/reader";
import type { Instant } from "@/core/domain/records/records";

export interface ExportJob {
  exportedAt: Instant;
  /** Every call sees the same records. */
  read<Result>(query: (db: Reader) => Promise<Result>): Promise<Result>;
  write(part: string | Uint8Array): void;
  /** From 0 to 1. */
  onProgress(done: number): void;
}

/** One format that a workspace can be exported in. */
export interface ExportWriter {
  extension: string;
  mimeType: string;
  run(job: ExportJob): Promise<void>;
}
