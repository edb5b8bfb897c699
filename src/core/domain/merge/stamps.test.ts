import { newTask } from "../records/new-records";
import { applyPatch, changedFields } from "./stamps";

const task = { ...newTask("a", "Buy milk", 1000), pending: false };

test("an edit stamps its own fields and the record's being alive", () => {
  const edited = applyPatch(task, { notes: "Oat" }, "edit", 2000);
  expect(edited).toMatchObject({ notes: "Oat", updatedAt: 2000, pending: true });
  expect(edited.stamps).toEqual({ notes: 2000, deletedAt: 2000 });
});

test("an edit outranks what it has seen, even when the clock is behind", () => {
  expect(applyPatch({ ...task, updatedAt: 9000 }, { text: "Tea" }, "edit", 2000).stamps.text).toBe(9001);
});

test("fields that belong together share a stamp", () => {
  const { stamps } = applyPatch(task, { completedAt: 5, manualBias: 1, sortKey: 2 }, "edit", 2000);
  expect(Object.keys(stamps).sort()).toEqual(["deletedAt", "rank", "status"]);
});

test("an edit revives a deleted record, and an automatic write does not", () => {
  const deleted = { ...task, updatedAt: 1500, deletedAt: 1500, stamps: { text: 1200, deletedAt: 1500 } };
  expect(applyPatch(deleted, { text: "Tea" }, "edit", 2000).deletedAt).toBeNull();
  expect(applyPatch(deleted, { text: "Tea" }, "automatic", 2000)).toMatchObject({
    deletedAt: 1500,
    updatedAt: 1501,
    stamps: { text: 1201, deletedAt: 1500 },
  });
});

test("only differing fields count as changed", () => {
  const repeating = { ...task, repeat: { rule: "FREQ=DAILY", from: "due" as const } };
  const patch = { text: "Buy milk", notes: undefined, repeat: { ...repeating.repeat }, dueAt: "2027-03-15" };
  expect(changedFields(repeating, patch)).toEqual({ dueAt: "2027-03-15" });
});
