import { newTask } from "@/core/domain/records/new-records";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { editTask } from "@/core/workspace/tasks/edit-tasks";
import { linkTokens } from "@/core/workspace/tasks/link-tokens";
import importedByRelease from "@test/cases/imports/0.1.0/imported.json";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, recordsOf } from "@test/support/contents";
import { exported } from "@test/support/files";
import { type Chosen, fixture, fixtureNames, importInto, previewOf } from "@test/support/import";
import { type Device, openDevice } from "@test/support/workspace";

import { type Decision, firstChoices, Job, runImport, withDecisions } from ".";

const invoices = (...clients: string[]) => ({
  "a.csv": `Title,Client,Status\n${clients.map((client) => `Send invoice,${client},open\n`).join("")}`,
});
const sheet = (...rows: string[]) => ({ "a.csv": `Title,Due,Notes,Done,Parent\n${rows.join("\n")}\n` });
const tasksOf = async (device: Device) =>
  (await recordsOf(device, "task")).sort((a, b) => (a.text + a.notes).localeCompare(b.text + b.notes));
const notesOf = async (device: Device) => (await tasksOf(device)).map(({ notes }) => notes);

async function holding(chosen: Chosen) {
  const device = await openDevice();
  await importInto(device, chosen);
  return device;
}

/** A device with the tasks that version 0.1.0 made of a file. */
async function upgraded(name: string) {
  const device = await openDevice();
  const tasks = importedByRelease[name as "a.csv"].map((task) => Object.assign(newTask(task.id, task.text, 0), task));
  await device.workspace.change("Import", async (change) => {
    await linkTokens(
      change,
      tasks.map(({ text }) => text),
    );
    await change.create("task", tasks);
  });
  return device;
}

async function importDeciding(device: Device, chosen: Chosen, decision: Decision) {
  const first = await previewOf(device, chosen);
  const preview = await withDecisions(first, new Map([[first.differing[0].record.id, decision]]), new Job());
  await runImport(device.workspace, preview, firstChoices(preview.census), new Job());
}

describe.each([
  ["this version", () => holding(invoices("Acme"))],
  ["version 0.1.0", () => upgraded("a.csv")],
])("after %s imported an invoice", (_, open) => {
  test.each([[["Bolt"]], [["Bolt", "Acme"]], [["Acme", "Bolt"]]])(
    "the rows %j add the other client's",
    async (clients) => {
      const device = await open();
      await importInto(device, invoices(...clients));
      expect(await notesOf(device)).toEqual(["Client: Acme", "Client: Bolt"]);
      expect((await importInto(device, invoices("Bolt", "Acme"))).entry).toBeNull();
    },
  );
});

test.each(Object.keys(importedByRelease).filter((name) => name !== "a.csv"))(
  "%s adds nothing to what version 0.1.0 made of it",
  async (name) => {
    const device = await upgraded(name);
    await device.travelTo("2028-02-01");
    expect((await importInto(device, fixture(name))).arrived).toBe(0);
    await expectCachesRight(device);
  },
);

test("a changed date, note or tick updates the task, again and again, and Undo takes that back", async () => {
  const device = await holding(sheet("Pay rent,2027-04-01,Cash,,"));
  const { preview } = await importInto(device, sheet("Pay rent,2027-04-03,Card,,"));
  expect(preview).toMatchObject({
    counts: { open: 0, updated: 1 },
    differing: [{ fields: ["notes", "dueAt"], options: ["update", "add", "keep"] }],
  });
  const before = await contentsOf(device);
  const { entry } = await importInto(device, sheet("Pay rent,2027-04-05,,yes,"));
  expect(await tasksOf(device)).toMatchObject([{ dueAt: "2027-04-05", notes: "Card", status: "done" }]);
  await expectCachesRight(device);
  await device.workspace.undo(entry!);
  expect(await contentsOf(device)).toEqual(before);
});

test.each([
  ["update", ["Pack 2027-05-01: Hat,Socks"]],
  ["keep", ["Pack 2027-04-01: Hat,Socks"]],
  ["add", ["Pack 2027-04-01: Socks", "Pack 2027-05-01: Hat,Socks"]],
] as const)("the decision to %s takes the subtasks along", async (decision, wanted) => {
  const device = await holding(sheet("Pack,2027-04-01,,,", "Socks,,,,Pack"));
  await importDeciding(device, sheet("Hat,,,,Pack", "Pack,2027-05-01,,,", "Socks,,,,Pack"), decision);
  const tasks = await tasksOf(device);
  const under = (id: string | null) => tasks.filter(({ parentId }) => parentId === id);
  expect(
    under(null)
      .map(({ id, text, dueAt }) => `${text} ${dueAt}: ${under(id).map((task) => task.text)}`)
      .sort(),
  ).toEqual(wanted);
});

test("nothing that a person wrote or ticked here is overwritten unasked", async () => {
  const device = await holding(sheet("Sweep,,Old,,", "Dust,2027-04-01,,,", "Milk,,,,"));
  const [dust, milk, sweep] = await tasksOf(device);
  await editTask(device.workspace, sweep.id, { notes: "Mine" });
  await completeTasks(device.workspace, [dust.id, milk.id]);
  await device.add("Dentist", { dueAt: "2027-04-01" });
  const { differing } = await previewOf(
    device,
    sheet("Sweep,,New,no,", "Dust,2027-04-01,,no,", "Milk,,,no,", "Dentist,2027-10-01,,no,"),
  );
  expect(differing.map(({ decision }) => decision)).toEqual(["add", "keep", "add", "add"]);
});

test.each([
  ["a.md", "- [ ] Sweep\n  NOTE"],
  ["a.csv", "TYPE,CONTENT,PRIORITY\ntask,Sweep,4\nnote,NOTE,\n"],
  ["todo.txt", "Sweep note:NOTE"],
])("a changed note in %s updates its task", async (name, text) => {
  const device = await holding({ [name]: text });
  await importInto(device, { [name]: text.replace("NOTE", "Stairs") });
  expect(await notesOf(device)).toEqual(["Stairs"]);
});

test("a record with a lasting id can update its task, and is never another", async () => {
  const file = fixture("taskwarrior.json");
  const device = await holding(file);
  const { preview } = await importInto(device, {
    "b.json": file["taskwarrior.json"].replace("Sign the lease", "Sign it"),
  });
  expect(preview.differing).toMatchObject([{ fields: ["text"], options: ["update", "keep"], decision: "update" }]);
  expect((await tasksOf(device)).at(-1)!.text).toBe("Sign it");
});

test.each(["todoTxt", "icalendar"] as const)("our own %s export is here already", async (format) => {
  const device = await holding(Object.assign({}, ...fixtureNames().map(fixture)));
  for (const text of ["Chase ticket id:8841", "Learn +plus  @a.b", "Twice", "Twice"]) await device.add(text);
  const { name, text } = await exported(device.workspace, format);
  const { counts, differing, tasks } = await previewOf(device, { [name]: text });
  expect([differing, counts.present]).toEqual([[], tasks.length]);
});
