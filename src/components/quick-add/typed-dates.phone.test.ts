import { readFileSync } from "node:fs";

import { addTask } from "@/core";
import { isPlainDate } from "@/core/domain/dates/due";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { launch, type Phone } from "@test/phone";
import { quickAdd } from "@test/phone/tasks";

/** "title | due | repeat" for each stored task, in the order added. */
function stored(phone: Phone): string[] {
  return phone.disk.sql("SELECT text, dueAt, repeat FROM task ORDER BY rowid").map(({ text, dueAt, repeat }) => {
    const due = dueAt && (isPlainDate(dueAt) ? dueAt : new Date(dueAt).toLocaleString("sv").slice(0, 16));
    return [text, due, repeat && repeatInWords(JSON.parse(repeat))].filter(Boolean).join(" | ");
  });
}

test("hard phrases are read on the phone's bundle", async () => {
  const cases = readFileSync("test/cases/titles-once-misread.txt", "utf8").trim().split("\n");
  const phone = await launch();
  await phone.fill("Add a task", cases.map((line) => line.split(" → ")[0]).join("\n"));
  await phone.tap(`Add ${cases.length} tasks`);
  expect(stored(phone)).toEqual(cases.map((line) => line.split(" → ")[1]));
});

test("a line's date can be swapped for the other half of the day or kept as text, for that line only", async () => {
  const phone = await launch("/", { now: "2027-01-31T15:00:00+01:00" });
  await phone.type("Add a task", "Feed the lamb at 4:30");
  await phone.tap(/^or Tomorrow, 4:30/);
  await phone.submit("Add a task");
  await phone.fill("Add a task", "Rota next month");
  await phone.tap("Keep as text");
  await quickAdd(phone, "Draft the rota next month", "Call the vet at 4:30", "- Check the meter next month");
  await phone.fill("Add a task", "Drops every 12 hours starting at 9pm");
  await phone.find(/^This kind of repeat is not supported/);
  await phone.submit("Add a task");
  expect(stored(phone)).toEqual([
    "Feed the lamb | 2027-02-01 04:30",
    "Draft the rota next month",
    "Call the vet | 2027-01-31 16:30",
    "Check the meter | 2027-02-28",
    "Drops every 12 hours starting at 9pm",
  ]);
});

test("a pasted list's dates fit above a small phone's keyboard, and a long list stays as written", async () => {
  const phone = await launch("/", { size: "small" });
  await phone.fill(
    "Add a task",
    "- Dinner friday\n- Swim friday\n- [x] Book tomorrow\n- Mow today\n- Vet at 4\n- Milk\n- Eggs",
  );
  await phone.tap(phone.all("Keep as text")[0], "Add 7 tasks");
  expect(stored(phone).slice(0, 3)).toEqual(["Dinner friday", "Swim | 2027-03-12", "Book tomorrow"]);

  await phone.fill("Add a task", "Pack tomorrow\n".repeat(101));
  await phone.find("Dates stay as words in a list of over 100 lines.");
  await phone.tap("Add 101 tasks");
  expect(stored(phone).at(-1)).toBe("Pack tomorrow");
});

test("a date typed into a title is set on saving or leaving, and one that was already there stays", async () => {
  const phone = await launch("/", { seed: (workspace) => addTask(workspace, { text: "Quiz friday" }) });
  await phone.tap("Quiz friday");
  await phone.submit("Task text", "Big quiz friday");
  expect(stored(phone)).toEqual(["Big quiz friday"]);

  await phone.fill("Task text", "Big quiz monday");
  await phone.tap("Keep as text");
  await phone.submit("Task text");
  expect(stored(phone)).toEqual(["Big quiz monday"]);

  await phone.fill("Task text", "Big quiz every monday at 8");
  await phone.tap("Back");
  expect(stored(phone)).toEqual(["Big quiz | 2027-03-15 20:00 | Every Monday"]);
  await phone.tap("Undo");
  expect(stored(phone)).toEqual(["Big quiz monday"]);
});
