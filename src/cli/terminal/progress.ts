const QUIET_MS = 400;
const REDRAW_MS = { terminal: 100, log: 5000 };

/** Shows how far long work is on standard error. `show` takes a share from 0 to 1, or null if that is not known. */
export async function withProgress<Result>(
  label: string,
  work: (show: (done: number | null) => void) => Promise<Result>,
): Promise<Result> {
  let nextAt = Date.now() + QUIET_MS;
  let shown = "";
  try {
    return await work((done) => {
      if (Date.now() < nextAt) return;
      const { isTTY } = process.stderr;
      nextAt = Date.now() + (isTTY ? REDRAW_MS.terminal : REDRAW_MS.log);
      const words = `${label}… ${done === null ? "" : `${Math.floor(Math.min(done, 1) * 100)}%`}`;
      if (isTTY) shown = words.padEnd(shown.length);
      process.stderr.write(isTTY ? `\r${shown}` : `${words}\n`);
    });
  } finally {
    if (shown) process.stderr.write(`\r${" ".repeat(shown.length)}\r`);
  }
}
