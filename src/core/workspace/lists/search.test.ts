import fc from "fast-check";

import { DAY_MS, dayEnd, dayOf, deadlineOf } from "@/core/domain/dates/due";
import { NO_FILTER, withTypedTokens } from "@/core/domain/records/filter";
import { newTask } from "@/core/domain/records/new-records";
import type { Filter, Task } from "@/core/domain/records/records";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { completeTasks } from "../tasks/completion";
import { deleteTasks } from "../tasks/deletion";
import { setElevation } from "../keywords/elevation";
import { matchCountQuery, searchQuery } from "./search";
import { rankedQuery } from "./task-queries";

async function found({ ask }: Device, filter: Partial<Filter>) {
  const page = await ask(searchQuery({ filter: { ...NO_FILTER, ...filter } }, { offset: 0, limit: 60 }));
  return page.rows.map(({ text }) => text);
}

test.each([
  ["%", ["Pay 50% now"]],
  ["_", ["Rename a_b"]],
  ['6"', ['Buy 6" nails']],
  ["o'b", ["Ring O'Brien"]],
  ["\\", []],
  ["CAFE creme", ["Café crème @home"]],
  ["strasse", ["Post it #errand"]],
  ["@HOME", ["Café crème @home"]],
  ["post #errand", ["Post it #errand"]],
  ["crème #errand", []],
])("searching for %s", async (query, texts) => {
  const device = await openDevice();
  for (const text of ["Pay 50% now", "Rename a_b", 'Buy 6" nails', "Ring O'Brien", "Café crème @home"])
    await device.add(text);
  await device.add("Post it #errand", { notes: "Hauptstraße 5" });
  expect(await found(device, { query })).toEqual(texts);
});

test("open tasks come by rank, then subtasks, then done tasks, and deleted ones never", async () => {
  const device = await openDevice();
  await completeTasks(device.workspace, [await device.add("plan done @work")]);
  await deleteTasks(device.workspace, [await device.add("plan deleted")]);
  await device.add("plan high @work");
  await device.add("plan below @work", { parentId: await device.add("plan low") });
  expect(await found(device, { query: "plan" })).toEqual([
    "plan high @work",
    "plan low",
    "plan below @work",
    "plan done @work",
  ]);
});

test("every plan gives what a look at each task gives, in a workspace too large to walk", async () => {
  const device = await openDevice();
  for (const [name, elevation] of [
    ["high", 9],
    ["low", 1],
  ] as const) {
    await deleteTasks(device.workspace, [await device.add(`@${name}`)]);
    await setElevation(device.workspace, name, elevation);
  }
  const tasks = Array.from({ length: 9000 }, (_, n): Task => {
    const words = [
      n % 4 ? "@high" : "@low",
      n % 5 ? "#most" : "",
      n % 97 ? "" : "#few",
      n % 3 ? "often" : "",
      n % 401 ? "" : "rare",
    ];
    const isDone = n % 11 === 5;
    return {
      ...newTask(`t${n}`, words.join(" "), NOW - n),
      parentId: n % 7 === 1 ? "t0" : null,
      status: isDone ? "done" : "open",
      completedAt: isDone ? NOW - (n % 13) : null,
      dueAt: n % 6 === 2 ? dayOf(NOW + ((n % 25) - 5) * DAY_MS) : null,
      snoozedUntil: n % 19 === 3 ? NOW + DAY_MS : null,
    };
  });
  await device.workspace.database.write((tx) => tx.put("task", tasks));
  const ranked = [...(await device.rows(null, NO_FILTER)), ...(await device.rows("t0"))];
  const inOrder = [
    ...ranked.map(({ id }) => tasks[Number(id.slice(1))]!),
    ...tasks.filter(({ status }) => status === "done").sort((a, b) => b.completedAt! - a.completedAt!),
  ];
  const isMatch = (task: Task, { query, keywordIds, tagIds, status, due }: Filter) => {
    const deadline = task.dueAt === null ? NaN : deadlineOf(task.dueAt);
    const within = (days: number) => deadline > dayEnd(NOW, -1) && deadline <= dayEnd(NOW, days - 1);
    const overdue = task.status === "open" && deadline < NOW;
    return (
      [query, ...keywordIds, ...tagIds].every((word) => task.text.includes(word)) &&
      (status.length === 0 || status.includes(task.status === "open" && task.snoozedUntil ? "snoozed" : task.status)) &&
      { any: true, overdue, today: within(1), week: within(7), none: task.dueAt === null }[due]
    );
  };

  const filters = fc.record<Filter>({
    query: fc.constantFrom("", "", "often", "rare", "low", "absent"),
    keywordIds: fc.constantFrom([], [], ["high"], ["low"]),
    tagIds: fc.constantFrom([], [], ["most"], ["few"], ["most", "few"]),
    status: fc.subarray(["open", "snoozed", "done"]),
    due: fc.constantFrom("any", "any", "any", "overdue", "today", "week", "none"),
  });
  await fc.assert(
    fc.asyncProperty(filters, fc.constantFrom(0, 0, 40, 3000), async (filter, offset) => {
      const expected = inOrder.filter((task) => isMatch(task, filter));
      const { rows } = await device.ask(searchQuery({ filter }, { offset, limit: 60 }));
      expect(rows.map(({ id }) => id)).toEqual(expected.slice(offset, offset + 60).map(({ id }) => id));
      expect(await device.ask(matchCountQuery({ filter }))).toBe(expected.length);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test.each<[Partial<Filter>, string]>([
  [{ query: "#778" }, "Invoice"],
  [{ query: "@desk" }, "Invoice Lamp"],
  [{ keywordIds: ["desk"] }, "Lamp"],
  [{ query: "@desk.example" }, "Mum’s"],
  [{ query: "mum's" }, "Mum’s"],
  [{ query: "o’b “big”" }, "Ring"],
  [{ query: "-@waiting" }, "Invoice Lamp Mum’s"],
  [{ query: "-#shop -@Waiting" }, "Invoice Mum’s"],
  [{ query: "-5" }, "Invoice"],
  [{ withoutKeywordIds: ["desk", "waiting"] }, "Invoice Mum’s"],
  [{ due: "overdue", alsoDue: ["today"] }, "Invoice Lamp Ring"],
  [{ due: "today", alsoDue: ["none"], withoutTagIds: ["shop"] }, "Mum’s Ring"],
])("the rows, the count and the ranked list of %j agree", async (partial, titles) => {
  const device = await openDevice();
  await device.add("Invoice", { notes: "Order #778, at -5%\n(@Desk)", dueAt: "2027-03-01" });
  await device.add("Lamp @desk #shop", { dueAt: "2027-03-10T07:00:00.000Z" });
  await device.add("Mum’s gift", { notes: "#7781 @desktop ann@desk.example" });
  await device.add(`Ring O'Brien "big" @waiting`, { dueAt: "2027-03-10" });
  const filter = { ...NO_FILTER, ...partial };
  const firstWords = (texts: string[]) => texts.map((text) => text.split(" ")[0]).sort();
  const expected = titles.split(" ");
  expect(firstWords(await found(device, filter))).toEqual(expected);
  expect(firstWords(await found(device, withTypedTokens(filter)))).toEqual(expected);
  expect(await device.ask(matchCountQuery({ filter }))).toBe(expected.length);
  const ranked = await device.ask(rankedQuery(null, { offset: 0, limit: 1 }, { ...filter, status: ["open"] }));
  expect(ranked.total).toBe(expected.length);
});
