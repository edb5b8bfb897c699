import { spawnSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { dayOf, shiftDay } from "@/core/domain/dates/due";
import { temporaryFolder } from "@test/support/temporary-folder";
import { PROGRAM, terminalAt } from "@test/support/terminal";

const folder = temporaryFolder();
const path = (...names: string[]) => join(folder(), ...names);
const saved = (name: string, contents: string) => (writeFileSync(path(name), contents), path(name));
let updraft: ReturnType<typeof terminalAt>;
beforeEach(() => void (updraft = terminalAt(path("home"))));

/** An export in which the tasks have these ids. */
async function exportWithIds(...ids: string[]) {
  const other = terminalAt(path("other"));
  const made = await other.add(...ids.map((id) => `Task ${id}`));
  const exported = await other.run(["export"]);
  return saved(
    "export.json",
    made.reduce((text, id, index) => text.replaceAll(id, ids[index]), exported),
  );
}

test("the first use says where the tasks are, and keeps them from other users", async () => {
  expect((await updraft.attempt(["add", "Buy", "milk"])).err).toContain("separate from a browser's");
  expect(await updraft.attempt(["next"])).toMatchObject({ out: expect.stringContaining("Buy milk"), err: "" });
  const [backup] = readdirSync(path("home/backups"));
  for (const name of ["", "updraft.db", `backups/${backup}`]) expect(statSync(path("home", name)).mode & 0o77).toBe(0);
});

test("add reads a line as quick-add does, and prints the export's fields with the score", async () => {
  const [task] = await updraft.json("add", "Call dentist @phone 3 March 2099 3pm", "--notes", "Ask about the bill");
  expect(task).toMatchObject({ text: "Call dentist @phone", dueAt: "2099-03-03T14:00:00.000Z", score: 5 });
  const { stamps, ...exported } = JSON.parse(await updraft.run(["export"])).tasks[0];
  expect(task).toEqual({ ...exported, score: 5 });
  expect(await updraft.texts("add", "--as-typed", "Buy milk tomorrow")).toEqual(["Buy milk tomorrow"]);
  expect(await updraft.json("add", "Plan for tomorrow", "--due", "2099-01-06")).toMatchObject([
    { text: "Plan for tomorrow", dueAt: "2099-01-06" },
  ]);
  const [trip, tickets] = await updraft.json("add", "Trip\n  Tickets", "--due", "3d");
  expect([trip.dueAt, tickets.dueAt]).toEqual([shiftDay(dayOf(new Date(trip.createdAt)), 3), null]);
});

test("a list nests and is dated, and arrives whole or not at all", async () => {
  const [trip] = await updraft.add("- Trip @fun", "  - Tickets tomorrow", "  - [x] Hotel");
  const [, tickets, hotel] = await updraft.json("show", trip);
  expect(tickets).toMatchObject({ parentId: trip, dueAt: shiftDay(dayOf(new Date(tickets.createdAt)), 1) });
  expect(hotel).toMatchObject({ text: "Hotel", status: "done", score: null });
  expect(await updraft.attempt(["add"], `Fine\n${"x".repeat(501)}`)).toMatchObject({
    status: 1,
    out: "",
    err: expect.stringContaining("Line 2"),
  });
  expect(await updraft.texts("search", "fine")).toEqual([]);
});

test("a move lands where it was told to, and teaches unless told not to", async () => {
  const [a, b, c, d] = await updraft.add("A @work", "B @work", "C @work", "D @home");
  const order = async () => (await updraft.texts("next")).map(([letter]) => letter).join("");
  await updraft.run(["move", a, "above", c]);
  expect(await order()).toBe("BACD");
  await updraft.run(["move", d, "below", b, "--only-this"]);
  expect(await order()).toBe("BDAC");
  expect(await updraft.json("keywords")).toMatchObject([{ elevation: 5 }, { elevation: 5 }]);
  expect(await updraft.run(["move", d, "top"])).toContain("@home now ranks above @work");
  await updraft.run(["move", c, "under", d]);
  expect(await order()).toBe("DBA");
  expect((await updraft.attempt(["move", c, "above", a])).err).toContain("not in the same list");
});

test("each change can be taken back", async () => {
  const [id] = await updraft.add("Water plants @home");
  for (const [away, back] of [
    [
      ["done", id],
      ["reopen", id],
    ],
    [
      ["delete", id],
      ["restore", id],
    ],
    [
      ["snooze", id, "for", "2", "days"],
      ["snooze", id, "none"],
    ],
  ]) {
    await updraft.run(away);
    expect(await updraft.texts("next")).toEqual([]);
    if (away[0] === "delete") expect(await updraft.texts("restore")).toEqual(["Water plants @home"]);
    await updraft.run(back);
    expect(await updraft.texts("next", "@home")).toEqual(["Water plants @home"]);
  }
});

test("edit changes only what it is given", async () => {
  const [id] = await updraft.add("Bins every monday", "Read");
  const edit = async (...words: string[]) => (await updraft.json("edit", id, ...words))[0];
  expect(await edit("--due", "2099-01-06", "--notes", "Green")).toMatchObject({
    text: "Bins",
    dueAt: "2099-01-06",
    repeat: { from: "due" },
  });
  expect(await edit("Bins", "out", "@home")).toMatchObject({
    text: "Bins out @home",
    dueAt: "2099-01-06",
    notes: "Green",
  });
  expect((await updraft.attempt(["edit", id, "--due", "friday", "3pm"])).err).toContain("put quotes");
  expect(await edit("--notes", "Blue", "--stop-repeating", "--due", "none", "--today")).toMatchObject({
    dueAt: null,
    repeat: null,
  });
  expect(await updraft.run(["show", id])).toMatch(/Notes\nBlue\n\nAnother version of the notes\nGreen/);
  expect(await updraft.json("today")).toMatchObject({
    today: [{ id }],
    suggested: [{ text: "Read", reason: expect.any(String) }],
  });
});

test("an edit shows what it wrote over, and says that Taskwarrior's attributes are only text", async () => {
  const [id] = await updraft.add("Renew passport 3 March 2099");
  expect(await updraft.attempt(["edit", id, "priority:H"])).toMatchObject({
    out: expect.stringMatching(/The text was: Renew passport\n$/),
    err: expect.stringContaining("“priority:H” is only text"),
  });
  expect(await updraft.run(["edit", id, "--due", ""])).toMatch(/The due date was: .*2099\n$/);
});

test("tasks go by a unique start of their id, in any case, with a dash or without", async () => {
  await updraft.run(["import", await exportWithIds("-hVy1234", "--json99", "abcde1", "abcde2", "abc"), "--yes"]);
  const shown = (await updraft.run(["next"])).trimEnd().split("\n");
  expect(shown.map((line) => line.split(" ")[0])).toEqual(["-hVy", "--js", "abcde1", "abcde2", "abc"]);
  expect(new Set(shown.map((line) => line.indexOf("Task"))).size).toBe(1);
  for (const [prefix, words] of [
    ["abcd", "More than one"],
    ["ab", "too short"],
    ["zzz", "No task"],
    ["--jsno", "No task"],
  ])
    expect(await updraft.attempt(["done", "abcde1", prefix])).toMatchObject({
      status: 1,
      out: "",
      err: expect.stringContaining(words),
    });
  await updraft.run(["done", "-hvy", "abc", "--json99"]);
  expect(await updraft.texts("next")).toEqual(["Task abcde1", "Task abcde2"]);
});

test("a mistyped option is not taken for a task's words", async () => {
  expect((await updraft.attempt(["add", "Milk", "--by", "friday"])).err).toContain("unknown option '--by'");
  expect(await updraft.texts("add", "--", "Try", "--force", "@work")).toEqual(["Try --force @work"]);
  expect(await updraft.texts("search", "-@work")).toEqual([]);
});

test("only a terminal gets colour, and no text sends it escape codes", async () => {
  const text = "Red \x1b[31m \x9b2J \x1b]0;title\x07 \u202e";
  const [{ id }] = await updraft.json("add", text, "--notes", text);
  for (const words of [["next"], ["show", id], ["next", "--json"], ["done", text], [text]]) {
    const { out, err } = await updraft.attempt(words);
    expect(out + err).not.toMatch(/[^\P{Cc}\n]|\u202e/u);
  }
  expect(await updraft.texts("next")).toEqual([text]);

  const { sent } = updraft.onScreen(["next"]);
  expect(sent).toContain(`\x1b[36m${id.slice(0, 4)}\x1b[39m`);
  expect(sent).toContain("Red �[31m �2J");
  expect(updraft.onScreen(["export", "--format", "csv"]).sent).toContain("Red �[31m �2J");
  expect(await updraft.run(["export", "--format", "csv"])).toContain(text);
});

test("a long task wraps beside its columns on a terminal, and is one line in a pipe", async () => {
  const text = "Ask 田中さんと山田さん about the plans for the weekend";
  const start = `${(await updraft.add(text))[0].slice(0, 4)}  0.0  `;
  expect(updraft.onScreen(["list"], { columns: 40 }).shown).toBe(
    `${start}Ask 田中さんと山田さん about\n           the plans for the weekend\n`,
  );
  expect(await updraft.run(["next"])).toBe(`${start}${text}\n`);
});

test("import reads a pipe", async () => {
  const tasks = [
    {
      uuid: "a1b2c3d4-0000-4000-8000-000000000001",
      description: "Fix bike",
      project: "home",
      status: "pending",
      entry: "20261201T100000Z",
    },
  ];
  expect(await updraft.run(["import", "-", "--yes"], JSON.stringify(tasks))).toContain("Standard input: Taskwarrior");
  spawnSync("bash", ["-c", '"$@" <(echo Paint)', "", process.execPath, PROGRAM, "import", "-y"], { env: updraft.env });
  expect(await updraft.texts("next")).toEqual(["Fix bike @home", "Paint"]);
});

test("piped text that is not UTF-8 is refused, and not garbled", () => {
  const input = Buffer.from("Café", "latin1");
  const added = spawnSync(process.execPath, [PROGRAM, "add"], { env: updraft.env, input, encoding: "utf8" });
  expect(added).toMatchObject({ status: 1, stdout: "", stderr: expect.stringContaining("not UTF-8") });
});

test("import shows its reading, takes corrections, and needs a yes", async () => {
  const file = saved("jobs.csv", "Who,Job,Due,Status\nAnn,Mow the lawn,4/5/2099,\nBo,Rake,,Paid\n");
  const asked = await updraft.attempt(["import", file]);
  expect(asked).toMatchObject({ status: 1, err: expect.stringContaining("--yes") });
  expect(asked.out).toContain("4/5/2099 are read with the day first");
  expect(await updraft.texts("next")).toEqual([]);
  const words = ["import", file, "--column", "job=title", "--done", "paid", "--dates", "mdy", "--yes"];
  await updraft.run(words);
  expect(await updraft.json("next")).toMatchObject([{ text: "Mow the lawn", dueAt: "2099-04-05" }]);
  expect(await updraft.run(words)).toContain("Nothing new");
});

test("export takes its format from the name, and overwrites nothing", async () => {
  await updraft.add("Mow the lawn");
  await updraft.run(["export", path("tasks.ics")]);
  expect(readFileSync(path("tasks.ics"), "utf8")).toContain("SUMMARY:Mow the lawn");
  expect((await updraft.attempt(["export", saved("todo.txt", "Mine")])).status).toBe(1);
  expect(readFileSync(path("todo.txt"), "utf8")).toBe("Mine");
  expect((await updraft.attempt(["export", path("no/tasks.csv")])).err).toMatch(/^Cannot use .*: no such file/);
});

test("a damaged database leads to the backup, which imports", async () => {
  await updraft.add("Mow the lawn");
  saved("home/updraft.db", "x".repeat(9000));
  expect((await updraft.attempt(["next"])).err).toMatch(/is damaged.*backups/);
  const fresh = terminalAt(path("fresh"));
  await fresh.run(["import", "-y", path("home/backups", readdirSync(path("home/backups"))[0])]);
  expect(await fresh.texts("next")).toEqual(["Mow the lawn"]);
});

test("without its native SQLite the help works, and a command says what is missing", () => {
  for (const part of ["bin", "dist-cli"]) cpSync(join(PROGRAM, "../..", part), path(part), { recursive: true });
  const bare = (word: string) =>
    spawnSync(process.execPath, [path("bin/updraft.mjs"), word], { env: updraft.env, encoding: "utf8" });
  expect(bare("--help").stdout).toContain("serves the app");
  expect(bare("next")).toMatchObject({ status: 1, stderr: expect.stringContaining("optional package") });
});
