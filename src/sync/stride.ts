/** How many rows to handle at a time, so that one go takes about `targetMs` on this device or link. */
export class Stride {
  constructor(
    public rows: number,
    private readonly most: number,
    private readonly targetMs: number,
    private readonly least = 1,
  ) {}

  /** A go with few rows says little, unless it was slow all the same. */
  took(rows: number, ms: number): void {
    if (rows < this.rows && ms <= this.targetMs) return;
    this.setTo(Math.min(this.rows * 2, (rows * this.targetMs) / Math.max(ms, 1)));
  }

  /** That many did not get through. */
  failedWith(rows: number): void {
    this.setTo(rows / 4);
  }

  private setTo(rows: number): void {
    this.rows = Math.max(this.least, Math.min(this.most, Math.floor(rows)));
  }
}
