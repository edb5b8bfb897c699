import { temporaryFolder } from "@test/support/temporary-folder";
import { terminalAt } from "@test/support/terminal";

let updraft: ReturnType<typeof terminalAt>;
let client: Awaited<ReturnType<typeof updraft.assistant>>;
afterEach(() => client.close());
const folder = temporaryFolder();
beforeEach(async () => {
  updraft = terminalAt(folder());
  client = await updraft.assistant();
});

async function call(name: string, input = {}) {
  const { isError, content, structuredContent } = await client.callTool({ name, arguments: input });
  if (isError) throw new Error(content[0].text);
  expect(JSON.parse(content[0].text)).toEqual(structuredContent);
  return structuredContent;
}

test("each tool is described, and says whether it only reads", async () => {
  const { tools } = await client.listTools();
  const named = (readOnly: boolean) =>
    tools.flatMap(({ name, annotations }) => (annotations.readOnlyHint === readOnly ? name : []));
  expect(named(true)).toEqual(["next", "today", "search", "show", "keywords"]);
  expect(named(false)).toEqual(["add", "done", "reopen", "snooze", "edit", "move", "elevate", "delete", "restore"]);
  expect(tools.find(({ name }) => name === "add").inputSchema).toMatchObject({ required: ["text"] });
});

test("it stays right while calls overlap and other commands change the file", async () => {
  const lines = ["A @work", "B @work", "C @work"];
  const [[home]] = await Promise.all([updraft.add("H @home"), ...lines.map((text) => call("add", { text }))]);
  await updraft.run(["move", home, "bottom"]);
  await updraft.run(["move", home, "top"]);
  await call("add", { text: "I @home" });
  const { tasks } = await call("next");
  expect(tasks).toHaveLength(5);
  expect(tasks).toEqual(await updraft.json("next"));
  const { elevation } = (await call("keywords")).keywords.find(({ name }) => name === "home");
  expect(tasks.find(({ text }) => text === "I @home").score).toBe(elevation);
});

test("whatever it changes can be restored", async () => {
  const [task] = (await call("add", { text: "Pay rent every month on the 1st", notes: "Account 12" })).tasks;
  const { id } = task;
  const { was } = await call("edit", { id, text: "Oops", notes: "", due: "none", repeat: null });
  await call("done", { ids: [id] });
  await call("delete", { ids: [id] });

  expect((await call("search", { deleted: true })).tasks).toMatchObject([{ id }]);
  await call("restore", { ids: [id] });
  await call("reopen", { ids: [id] });
  const { otherVersions } = await call("show", { id });
  const words = Object.fromEntries(otherVersions.map(({ field, value }) => [field, value]));
  const {
    text,
    notes,
    dueAt,
    status,
    repeat: { rule },
  } = task;
  expect((await call("edit", { id, ...was, ...words })).tasks).toMatchObject([
    { text, notes, dueAt, status, repeat: { rule } },
  ]);
});

test("what a move teaches can be taken back", async () => {
  await call("add", { text: "Report @work\nSlides @work\nBins @home" });
  const [before, order] = [(await call("keywords")).keywords, await updraft.texts("next")];
  const { id } = (await call("next")).tasks.at(-1);
  const { was } = await call("move", { id, to: "top" });
  expect((await call("keywords")).keywords).not.toEqual(before);

  for (const [keyword, elevation] of Object.entries(was.elevations)) await call("elevate", { keyword, elevation });
  await call("move", { id, to: "bottom", onlyThis: true });
  expect((await call("keywords")).keywords).toEqual(before);
  expect(await updraft.texts("next")).toEqual(order);
  expect(await updraft.run(["elevate", "@Home", "7,5"])).toMatch(/was at 5.00[^]*7.50 .* @home/);
  expect((await updraft.attempt(["elevate", "hom", "7"])).err).toContain("not a tracked keyword");
});

test("a snooze and a change of parent say what they replaced", async () => {
  const [trip, { id }] = (await call("add", { text: "Trip\n  Tickets" })).tasks;
  const until = "2099-03-03T14:00:00.000Z";
  expect((await call("snooze", { ids: [id], until })).was).toEqual([{ id, until: "none" }]);
  expect((await call("snooze", { ids: [id], until: "2h" })).was).toEqual([{ id, until }]);
  expect((await call("move", { id, to: "out" })).was).toEqual({ parentId: trip.id });
});

test("an answer says what the user's clock shows, since tasks give times in UTC", async () => {
  expect(await call("add", { text: "Call", due: "2099-03-03T15:00" })).toMatchObject({
    tasks: [{ dueAt: "2099-03-03T14:00:00.000Z" }],
    now: expect.stringMatching(/\+0[12]:00$/),
    timeZone: "Europe/Berlin",
  });
});

test("bad input is an error that says why, and the server carries on", async () => {
  await expect(call("done", { ids: ["nothing"] })).rejects.toThrow("No task has an id");
  await expect(call("add", { text: "Milk", priority: 1 })).rejects.toThrow("priority");
  expect(await call("today")).toMatchObject({ today: [], suggested: [] });
});
