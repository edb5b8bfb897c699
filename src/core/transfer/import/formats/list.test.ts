import { strToU8, zipSync } from "fflate";

import { fixture, read } from "@test/support/import";

test.each([
  [
    "todoTxt",
    4,
    "(A) Call Al\nBuy milk @shop\nEdit video thumbnail, title, description, tags +youtube\nPack hat, coat, map, tea",
  ],
  ["todoTxt", 2, "Edit thumbnail, title, description, tags +youtube\nBuy eggs, ham, tea, jam"],
  ["list", 4, "Call Al\nBuy milk\nEdit thumbnail, title, description, tags\nPack"],
  ["list", 2, "Call Al, then Bo\nBuy milk, eggs"],
  ["list", 2, "[ ] Call Al\n[x] Buy milk"],
  ["list", 2, "- Call Al +1\n- 2027-01-01 party"],
  ["table", 2, "My list\n\nTitle\tDue\nCall Al\t\nBuy milk\t2027-04-01"],
  ["table", 2, "Call Al\tAda\nBuy milk\tBo"],
  ["table", 2, "| Task | Due |\n|---|---|\n| Call Al | |\n| Buy milk | 2027-04-01 |"],
  ["taskPaper", 1, "Home:\n\t- Call Al\n\tAfter six"],
])("a .txt is taken for %s, with %i tasks: %j", async (kind, count, text) => {
  const { files, tasks } = await read({ "notes.txt": text });
  expect([files[0].kind, tasks.length]).toEqual([kind, count]);
});

test("a plain list nests as a paste does", async () => {
  const { tasks } = await read({ "list.txt": "Pack\n  ● Socks\n\t\t✔️ Wool ones\n---\nShop:\nx marks the spot" });
  expect(tasks).toMatchObject([
    { text: "Pack" },
    { text: "Socks", parent: "Pack" },
    { parent: "Socks", status: "done" },
    { text: "x marks the spot @shop", status: "open" },
  ]);
});

test("Markdown: headings label the tasks, and text goes into the notes of the task above", async () => {
  const { tasks, leftOut, comments } = await read(fixture("checklist.md"));
  const parent = "Pack the plates @moving #kitchen";
  expect(tasks).toMatchObject([
    { text: parent, dueAt: "2027-04-02", notes: "Use the old papers." },
    { text: "Find boxes", parent, status: "done" },
    { text: "Label them @home", parent, status: "open" },
    { status: "done", parent: null },
    { text: "Sell the skis @moving #cellar" },
  ]);
  expect([leftOut, comments]).toEqual([["heading", "text line", "heading", "heading"], 1]);
});

test("Markdown: other ticks, struck text, and the fields of Obsidian's Tasks", async () => {
  const lines = [
    "- [-] Dropped",
    "- [/] Begun",
    "- ~~Struck~~",
    "- [ ] Post ⏫ #errand 🛫 2027-03-20 ⏳ 2027-03-22 📅 2027-03-25",
    "- [ ] Water 🔁 every 3 days when done ⏳ 2027-03-12 🔽",
    "- [\u00A0] Odd 🔁 every blue moon",
  ];
  expect((await read({ "a.md": lines.join("\n") })).tasks).toMatchObject([
    { text: "Dropped", status: "done", notes: "Status: cancelled" },
    { text: "Begun", status: "open" },
    { text: "Struck", status: "done" },
    {
      text: "Post #errand",
      manualBias: 1.5,
      dueAt: "2027-03-25",
      snoozedUntil: new Date(2027, 2, 20).getTime(),
      notes: "Scheduled: 2027-03-22",
    },
    {
      text: "Water",
      manualBias: 0.5,
      dueAt: "2027-03-12",
      repeat: { rule: "FREQ=DAILY;INTERVAL=3", from: "completion" },
    },
    { text: "Odd", repeat: null, notes: "Repeat: every blue moon" },
  ]);
});

test("TaskPaper: projects, notes and tags", async () => {
  const parent = "Dig the bed @outside @allotment";
  expect((await read(fixture("outline.taskpaper"))).tasks).toMatchObject([
    { text: parent, dueAt: "2027-04-02", manualBias: 1.5, notes: "Mind the cable." },
    { text: "Borrow a fork", parent, status: "done", completedAt: new Date(2027, 2, 1).getTime() },
    { text: "Sow leeks @allotment #seeds", snoozedUntil: new Date(2027, 4, 1).getTime(), notes: "estimate: 20m" },
    { text: "Pay the dues", manualBias: 1 },
  ]);
});

test("a ZIP's read-me is left out, and its checklist is not", async () => {
  const zip = zipSync({ "README.txt": strToU8("Thanks for\nexporting"), "jobs.md": strToU8("- [ ] Sweep") });
  expect(await read({ "a.zip": zip })).toMatchObject({
    texts: ["Sweep"],
    files: [{ kind: "skipped" }, { kind: "list" }],
  });
});
