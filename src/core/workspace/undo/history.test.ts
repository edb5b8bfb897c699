import { type Entry, History } from "./history";

const entry = (label: string, records: number): Entry => ({
  label,
  steps: [{ table: "task", kind: "create", ids: Array.from({ length: records }, String) }],
});

test("a whole import stays undoable after small edits, and bulk edits push out the oldest", () => {
  const history = new History();
  const labels = () => history.undoable.map(({ label }) => label);
  for (const step of [entry("add", 2), entry("import", 200_000), entry("complete", 2)]) history.did(step);
  expect(labels()).toEqual(["add", "import", "complete"]);

  for (const label of ["rename", "merge"]) history.did(entry(label, 30_000));
  expect(labels()).toEqual(["complete", "rename", "merge"]);
});
