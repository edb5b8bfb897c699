import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Gives the function that names an empty folder, which is new for each test. */
export function temporaryFolder(): () => string {
  let folder = "";
  beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), "updraft-"))));
  afterEach(() => rmSync(folder, { recursive: true, force: true }));
  return () => folder;
}
