export interface BatchLimits {
  initialRows: number;
  minRows: number;
  maxRows: number;
  targetMs: number;
}

/** How many rows to handle at a time, so that one batch takes about `targetMs` on this device or network. */
export class BatchSize {
  rows: number;

  constructor(private readonly limits: BatchLimits) {
    this.rows = limits.initialRows;
  }

  took(rows: number, ms: number): void {
    const { targetMs } = this.limits;
    // A partial batch that met the target is no evidence of how long a full one takes.
    if (rows < this.rows && ms <= targetMs) return;
    this.setTo(Math.min(this.rows * 2, (rows * targetMs) / Math.max(ms, 1)));
  }

  /** A batch of that many rows timed out or was too large. */
  failedWith(rows: number): void {
    this.setTo(rows / 4);
  }

  private setTo(rows: number): void {
    this.rows = Math.max(this.limits.minRows, Math.min(this.limits.maxRows, Math.floor(rows)));
  }
}
