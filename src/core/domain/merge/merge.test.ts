import fc from "fast-check";

import { mergeRecords, outlivesPurge } from "./merge";
import { newKeyword, newTask } from "../records/new-records";
import type { Patch, Synced, Task } from "../records/records";
import { applyPatch, type WriteKind } from "./stamps";

const NOW = 1_000_000;
const stored = <R extends Synced>(record: R, rev = "r2"): R => ({ ...record, pending: false, rev, base: null });
const START = stored(newTask("t", "Start @old", 1000), "r1");

const edit = (task: Task, patch: Patch<Task>, at: number) => applyPatch(task, patch, "edit", at);
const automatic = (task: Task, patch: Patch<Task>) => applyPatch(task, patch, "automatic", NOW);
const merge = (local: Task, remote: Task) => mergeRecords(local, stored(remote), NOW);
const bothWays = (a: Task, b: Task) => [merge(a, b), merge(b, a)];

test("edits to different fields both survive, and fields that share a stamp stay together", () => {
  const a = edit(edit(START, { notes: "A" }, 2000), { manualBias: 1, sortKey: 1 }, 2001);
  const b = edit(edit(START, { dueAt: "2027-03-15" }, 3000), { sortKey: 2 }, 3001);
  for (const { record, lost } of bothWays(a, b)) {
    expect(record).toMatchObject({ notes: "A", dueAt: "2027-03-15", manualBias: 0, sortKey: 2, pending: true });
    expect(lost).toEqual([]);
  }
});

test("the later text wins a clash, and the other is kept", () => {
  for (const { record, lost } of bothWays(edit(START, { text: "A" }, 2000), edit(START, { text: "B" }, 3000))) {
    expect(record.text).toBe("B");
    expect(lost).toEqual([{ field: "text", value: "A", typedAt: 2000 }]);
  }
});

test("a delete wins a tie and gets a fresh 30 days, and a later edit revives", () => {
  const deleted = edit(START, { deletedAt: 2000 }, 2000);
  for (const { record } of bothWays(deleted, edit(START, { text: "Tied" }, 2000))) {
    expect(record).toMatchObject({ text: "Tied", deletedAt: NOW });
  }
  for (const { record } of bothWays(deleted, edit(START, { text: "Later" }, 2001))) expect(record.deletedAt).toBeNull();
});

test("automatic writes beat neither a delete nor an edit from a slow clock, and leave no copy", () => {
  const typed = stored(edit(START, { text: "Typed @old" }, 5000), "r1");
  const renamed = automatic(automatic(typed, { text: "Typed @new" }), { text: "Typed @newer" });
  for (const { record, lost } of bothWays(renamed, edit(typed, { text: "Slow" }, 1))) {
    expect([record.text, lost]).toEqual(["Slow", []]);
  }
  for (const { record } of bothWays(renamed, edit(typed, { deletedAt: 1 }, 1))) expect(record.deletedAt).toBe(1);
});

test("typed text is kept even if a rename has rewritten it since", () => {
  const renamed = automatic(edit(START, { text: "A @old" }, 2000), { text: "A @new" });
  for (const { lost } of bothWays(renamed, edit(START, { text: "B" }, 3000)))
    expect(lost).toMatchObject([{ value: "A @new" }]);
});

test("a keyword typed afresh keeps the elevation learned elsewhere, and the earlier creation time", () => {
  const learned = applyPatch(newKeyword("home", true, 1000), { elevation: 2 }, "edit", 2000);
  const { record } = mergeRecords(newKeyword("home", false, 9000), stored(learned), NOW);
  expect(record).toMatchObject({ elevation: 2, tracked: true, createdAt: 1000 });
});

test("a change from a client that sends no stamps is not reverted", () => {
  const { record } = merge(edit(START, { notes: "Mine" }, 2000), { ...START, text: "A script's", updatedAt: 1500 });
  expect(record).toMatchObject({ text: "A script's", notes: "Mine" });
});

test("a purged record comes back only with an edit of this device's own", () => {
  const purged = { rev: "r2", deletedAt: 5000 };
  expect(outlivesPurge(START, purged, false)).toBe(false);
  expect(outlivesPurge(automatic(START, { text: "Start @new" }), purged, false)).toBe(false);
  expect(outlivesPurge(edit(START, { notes: "Mine" }, 1), purged, false)).toBe(true);
});

test("whichever of two devices merges, the content and the lost text are the same", () => {
  const patch = fc.oneof(
    fc.record({ text: fc.constantFrom("a", "b", "c") }),
    fc.record({ notes: fc.constantFrom("", "x", "y") }),
    fc.record({ dueAt: fc.constantFrom(null, "2027-03-15", "2027-03-16") }),
    fc.record({ manualBias: fc.nat(2), sortKey: fc.nat(2) }),
  );
  const write = fc.oneof(
    fc.tuple(patch, fc.constantFrom<WriteKind>("edit", "automatic"), fc.integer({ min: 998, max: 1004 })),
    fc.tuple(fc.constant({ deletedAt: 5 }), fc.constant<WriteKind>("edit"), fc.integer({ min: 998, max: 1004 })),
  );
  const branch = fc
    .array(write, { minLength: 1, maxLength: 4 })
    .map((writes) => writes.reduce((task, [fields, kind, at]) => applyPatch<Task>(task, fields, kind, at), START));
  fc.assert(
    fc.property(branch, branch, (a, b) => {
      const [one, other] = bothWays(a, b).map(({ record: { updatedAt, stamps, pending, base, ...content }, lost }) => [
        content,
        lost,
      ]);
      expect(one).toEqual(other);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
