// The app never runs ANALYZE, so SQLite plans a small database's statements as it does a large one's.
import sql from "sql-template-tag";

import * as core from "@/core";
import { AWAKE, NO_FILTER, withToken } from "@/core/domain/records/filter";
import { type Device, NOW, openDevice } from "@test/support/workspace";

const WINDOW = { offset: 0, limit: 60 };
/** Tables that grow with the workspace, and the indexes that hold all or most of their rows. */
const LARGE = /^(task|activityEvent|taskTag|taskWords|taskById|taskByRank|eventById|eventByType|eventByTask)$/;

async function livedIn() {
  const device = await openDevice({ pro: true });
  const parent = await device.add("Report @work #deep", { dueAt: "2027-03-09" });
  await device.add("Figures", { parentId: parent });
  const repeating = await device.add("Bins @home", {
    dueAt: "2027-03-10",
    repeat: { rule: "FREQ=DAILY", from: "due" },
  });
  const last = await device.add("Stamps @town");
  await core.completeTasks(device.workspace, [await device.add("Done")]);
  await core.deleteTasks(device.workspace, [await device.add("Gone")]);
  return { ...device, parent, repeating, last };
}

/** The large tables and indexes that the work reads from one end with no key, each with its statement. */
async function scansDuring({ connection }: Device, work: () => Promise<unknown>) {
  const trips = jest.spyOn(connection, "run");
  await work();
  const { sqlite } = connection;
  const names = new Map(sqlite.prepare("SELECT rootpage, name FROM sqlite_master").raw().all() as [number, string][]);
  const statements = trips.mock.calls.flatMap(([trip]) => trip);
  expect(statements).not.toEqual([]);
  // Unlike EXPLAIN QUERY PLAN, which gives aliases, the program says which table or index each cursor is on.
  return statements.flatMap(([sql, params]) => {
    const program = sqlite.prepare(`EXPLAIN ${sql}`).all(params) as { opcode: string; p1: number; p2: number }[];
    const opened = program.filter(({ opcode }) => /^Open(Read|Write)$/.test(opcode));
    const cursors = new Map(opened.map(({ p1, p2 }) => [p1, names.get(p2)]));
    const scanned = program.flatMap(({ opcode, p1 }) => (opcode === "Rewind" ? (cursors.get(p1) ?? []) : []));
    return scanned.filter((name) => LARGE.test(name)).map((name) => `${name} in ${sql.replace(/\s+/g, " ")}`);
  });
}

const JOBS: Record<string, (device: Awaited<ReturnType<typeof livedIn>>) => Promise<unknown>> = {
  "the Task List": ({ ask }) => ask(core.rankedQuery(null, WINDOW)),
  "a later window": ({ ask }) => ask(core.rankedQuery(null, { offset: 2, limit: 1 })),
  "a keyword's list": ({ ask }) => ask(core.rankedQuery(null, WINDOW, withToken(AWAKE, "keyword", "work"))),
  "a search for a tag": ({ ask }) => ask(core.searchQuery({ filter: withToken(NO_FILTER, "tag", "deep") }, WINDOW)),
  subtasks: ({ ask, parent }) => ask(core.rankedQuery(parent, WINDOW)),
  "the editor": ({ ask, parent }) => ask(core.taskDetailQuery(parent)),
  Upcoming: ({ ask }) => ask(core.upcomingQuery(WINDOW)),
  reminders: ({ workspace }) => workspace.read(core.plannedReminders),
  Completed: ({ ask }) => ask(core.completedQuery(WINDOW)),
  "Recently deleted": ({ ask }) => ask(core.deletedQuery(WINDOW)),
  Keywords: ({ ask }) => ask(core.keywordRowsQuery),
  Insights: ({ ask }) => ask(core.insightsQuery(90)),
  "the count of unsent changes": ({ ask }) => ask(core.backlogQuery),
  adding: ({ add }) => add("Call @phone #quick", { dueAt: "2027-03-11" }),
  editing: ({ workspace, last }) => core.editTask(workspace, last, { text: "Stamps @home #post" }),
  completing: ({ workspace, repeating, parent }) => core.completeTasks(workspace, [repeating, parent], "complete"),
  snoozing: ({ workspace, last }) => core.snoozeTasks(workspace, [last], NOW + 1000),
  moving: ({ workspace, last }) => core.moveToEnd(workspace, last, "up"),
  undoing: ({ workspace }) => workspace.undo(),
  "a new day": ({ travelTo }) => travelTo("2027-03-12"),
};

test.each(Object.keys(JOBS))("%s scans no large table", async (job) => {
  const device = await livedIn();
  expect(await scansDuring(device, () => JOBS[job](device))).toEqual([]);
});

test("a scan would be seen", async () => {
  const device = await livedIn();
  const scan = () => device.workspace.read((db) => db.value(sql`SELECT 1 FROM task t WHERE t.notes = 'x'`));
  expect(await scansDuring(device, scan)).toHaveLength(1);
});
