import { strToU8, zipSync } from "fflate";

import { checkedNotes } from "@/core/domain/records/task-input";
import { fixture, read } from "@test/support/import";

const at = Date.parse;
const vtodo = (...lines: string[]) => `BEGIN:VCALENDAR\nBEGIN:VTODO\n${lines.join("\n")}\nEND:VTODO\nEND:VCALENDAR`;

test("Todoist: the project, sections, labels, comments, nesting and dates in words", async () => {
  const { formats, tasks, warnings } = await read(fixture("Garden.csv"));
  expect(formats).toEqual(["Todoist"]);
  expect(tasks).toMatchObject([
    {
      text: "Order seeds @shop-online @garden",
      notes: "Beans, peas\nAsk Jo first",
      dueAt: "2027-01-04",
      manualBias: 1.5,
    },
    { text: "Compare prices", parent: "Order seeds @shop-online @garden", manualBias: 0 },
    {
      text: "Water the beds tomorrow @garden #spring-jobs",
      dueAt: "2027-03-10",
      repeat: { rule: "FREQ=DAILY;INTERVAL=3", from: "completion" },
    },
    { dueAt: "2027-04-01", notes: "Date: in 5 days", manualBias: 0.5 },
    { dueAt: null, notes: "Date: jeden Montag", manualBias: 0 },
    { text: "Rake, then sweep @garden #spring-jobs", notes: "Both paths", manualBias: 1, parent: null },
  ]);
  expect(warnings).toEqual([
    expect.stringMatching(/^Row 10: Date “jeden/),
    expect.stringMatching(/^Row 11: .*more cells/),
  ]);
});

test.each([
  "CONTENT,TYPE,PRIORITY,DESCRIPTION\nRake,task,2,Both paths, then sweep",
  "DESCRIPTION,TYPE,CONTENT,PRIORITY\nBoth paths, then sweep,task,Rake,2",
  "PRIORITY,DESCRIPTION,CONTENT,TYPE\n2,Both paths,Rake, then sweep,task",
  "PRIORITY,DESCRIPTION,CONTENT,TYPE\nBoth paths, then sweep,Rake,task,",
])("Todoist: a row that is too wide loses no word, whatever the order of the columns: %j", async (csv) => {
  const { tasks, warnings } = await read({ "Garden.csv": `${csv}\n` });
  expect(tasks).toHaveLength(1);
  for (const words of ["Rake", "Both paths", "then sweep"]) expect(tasks[0].text + tasks[0].notes).toContain(words);
  expect(warnings).toEqual([expect.stringMatching(/^Row 2: .*more cells/)]);
});

test.each([
  [",,$", []],
  ["(text),,[EUR]", []],
  ["Tea,,$", ["Tea"]],
  [",Milk,", ["Milk"]],
  ["(call Jo),,", ["(call Jo)"]],
])("under a sheet's header, %j is units or a task", async (row, texts) => {
  const preview = await read({ "sheet.csv": `Task,Notes,Cost\n${row}\nPay rent,,900\n` });
  expect(preview.texts).toEqual([...texts, "Pay rent"]);
  expect(preview.warnings).toEqual(texts.length === 0 ? [expect.stringMatching(/^Row 2: .*units/)] : []);
});

test("a Todoist backup brings each project, and names what it passes over", async () => {
  const project = strToU8("TYPE,CONTENT,PRIORITY,INDENT\ntask,Review,4,1\n");
  const zip = zipSync({ "Work [12].csv": project, "b/Home [34].csv": project, "other.json": strToU8("{}") });
  const { texts, files } = await read({ "backup.zip": zip });
  expect(texts).toEqual(["Review @work", "Review @home"]);
  expect(files[2]).toMatchObject({ name: "other.json", skipReason: expect.stringContaining("cannot read") });
});

test("TickTick: all-day dates in their own zone, checklists, and a child before its parent", async () => {
  const pack = "Pack @trips #bags #long-weekend";
  expect((await read(fixture("ticktick.csv"))).tasks).toMatchObject([
    { text: "Book the ferry", parent: pack, dueAt: "2027-04-02T08:30:00.000Z" },
    {
      text: pack,
      notes: "Travel light",
      status: "open",
      dueAt: "2027-04-02",
      repeat: { rule: "FREQ=MONTHLY;BYDAY=1FR" },
    },
    { text: "Socks", parent: pack, status: "open" },
    { text: "Passport", parent: pack, status: "done" },
    { text: "Unpack @trips", status: "done", completedAt: at("2027-01-09T10:00Z"), manualBias: 1 },
    { text: "Wash", status: "done" },
  ]);
});

test.each([
  ["-PT30M", false, 30, ""],
  ["PT0S\nTRIGGER:-P1D\n-P0DT2H0M0S", false, 1440, "Reminder: 2 hours before"],
  ["P0DT9H0M0S", true, null, ""],
  ["-P0DT15H0M0S", true, 1440, ""],
  ["soon", false, null, "Reminder: soon"],
])("TickTick's reminder %j", async (reminder, isAllDay, remindBefore, notes) => {
  const text = `List Name,Title,taskId,Reminder,Is All Day,Due Date\nL,A,1,"${reminder}",${isAllDay},2027-04-01T00:00:00+0000\n`;
  expect((await read({ "t.csv": text })).tasks).toMatchObject([{ remindBefore, notes }]);
});

test("finished TickTick tasks do not arrive open and overdue", async () => {
  const rows = [0, 1, 2, -1].map((status) => `Inbox,Status ${status},N,${status},2026-03-01T09:00:00+0000\n`);
  const { tasks } = await read({ "t.csv": `List Name,Title,Is Check list,Status,Due Date\n${rows.join("")}` });
  expect(tasks.map(({ status }) => status)).toEqual(["open", "done", "done", "done"]);
});

test("title records and a new column do not hide TickTick's rows, and no rows is an error", async () => {
  const top =
    '\uFEFF"Date: x"\r\n"Version: 9"\n"Status: \n0 Normal"\nList Name,Title,Is Check list,Status,brandNew\r\n';
  expect((await read({ "t.csv": `${top}A,One,N,0,x\nA,Two,N,0,y\r\n` })).texts).toEqual(["One @a", "Two @a"]);
  await expect(read({ "t.csv": top })).rejects.toThrow("t.csv holds no tasks.");
});

test("a task with no priority gets no boost, in any format", async () => {
  const { tasks } = await read({
    "a.csv": "TYPE,CONTENT,PRIORITY\ntask,A,4\n",
    "b.csv": "List Name,Title,Is Check list,Priority\nL,B,N,0\n",
    "c.json": '{"data":{"tasks":[{"task":{"title":"C","priority":3}}]}}',
    "d.ics": vtodo("SUMMARY:D", "PRIORITY:0"),
  });
  expect(tasks.map(({ manualBias }) => manualBias)).toEqual([0, 0, 0, 0]);
});

test("a Taskwarrior repeat arrives once, weekly and not nested, as an array or one task to a line", async () => {
  const file = fixture("taskwarrior.json");
  const { tasks, leftOut } = await read(file);
  expect(tasks).toMatchObject([
    { text: "Pay the rent @flat-bills #bank", notes: 'New "IBAN" [sic]', dueAt: "2027-04-01", manualBias: 1.5 },
    {
      dueAt: "2027-04-12T12:30:00.000Z",
      snoozedUntil: at("2027-04-09T22:00Z"),
      notes: "size: 3\nDepends on: Pay the rent",
    },
    { text: "Put the bins out", parent: null, dueAt: "2027-03-01", repeat: { rule: "FREQ=WEEKLY", from: "due" } },
    { text: "Sign the lease", status: "done", completedAt: at("2027-03-02T17:00Z") },
  ]);
  expect(leftOut).toEqual(["extra repeat record", "extra repeat record", "deleted task"]);
  const lines = JSON.parse(file["taskwarrior.json"]).map((task: object) => JSON.stringify(task));
  expect((await read({ export: lines.join("\n") })).tasks).toEqual(tasks);
});

test("todo.txt: only known extras leave the title, and twins both arrive", async () => {
  const article = "Read https://example.com/a:b at 10:30, then mail a@b.example 2+2";
  expect((await read(fixture("todo.txt"))).tasks).toMatchObject([
    {
      text: "Call the vet @Phone about Rex @pet-care",
      dueAt: "2027-03-12",
      repeat: { rule: "FREQ=YEARLY", from: "due" },
    },
    { text: article, snoozedUntil: at("2027-04-01T00:00+02:00") },
    { text: "xylophone lesson", status: "open", parent: article, manualBias: 0.5, repeat: { from: "completion" } },
    { text: "Buy a lead @shop", status: "done", completedAt: at("2027-03-03T00:00+01:00"), manualBias: 1 },
    { text: "Feed Rex" },
    { text: "Feed Rex" },
  ]);
});

test("Tasks.org: stray seconds mark a time of day, and parents go by their list's ids", async () => {
  expect((await read(fixture("tasks-org.json"))).tasks).toMatchObject([
    { text: "Frame the map", parent: "Hang pictures @house #odd-jobs", dueAt: "2027-04-02T09:30:00.000Z" },
    {
      dueAt: "2027-04-02",
      snoozedUntil: 1806530400000,
      repeat: { rule: "FREQ=WEEKLY", from: "completion" },
      manualBias: 1.5,
    },
    { text: "Buy hooks", status: "done" },
  ]);
});

test("Google Tasks: midnight in UTC is a plain date, and a malformed one is a warning", async () => {
  const { tasks, warnings } = await read(fixture("google-tasks.json"));
  expect(tasks).toMatchObject([
    { text: "Buy stamps", parent: "Post the cards @my-tasks", completedAt: at("2027-03-02T10:00:00.123Z") },
    { dueAt: "2027-03-20", notes: "Twelve", manualBias: 1.5 },
    { dueAt: null, notes: "Due date: 2027-03-20T:30:00Z" },
  ]);
  expect(warnings).toEqual([expect.stringMatching(/^Task 3: Due date/)]);
});

test("iCalendar: a series moves past its finished occurrence, and the file's own zone is followed", async () => {
  const { tasks, leftOut, warnings } = await read(fixture("calendar.ics"));
  const text = "Water the plants, all of them @home @green-things";
  expect(tasks).toMatchObject([
    {
      text,
      notes: "Ferns\nCacti",
      dueAt: "2027-03-08",
      snoozedUntil: null,
      repeat: { rule: "FREQ=WEEKLY;BYDAY=MO" },
      manualBias: 1,
    },
    { text: "Water the plants", status: "done", repeat: null },
    { parent: text, dueAt: "2027-07-01T13:00:00.000Z", snoozedUntil: at("2027-06-01T06:00Z") },
  ]);
  expect([leftOut, warnings]).toEqual([["calendar event"], []]);
});

test("iCalendar: a parent may be in another file, and a fold may split a character", async () => {
  const [before, after] = [Buffer.from(vtodo("UID:b", "RELATED-TO:a", "SUMMARY:Café")), "\r\n "];
  const middle = before.indexOf("é") + 1;
  const folded = Buffer.concat([before.subarray(0, middle), Buffer.from(after), before.subarray(middle)]);
  const { tasks } = await read({ "b.ics": folded, "a.ics": vtodo("UID:a", "SUMMARY:Out") });
  expect(tasks).toMatchObject([{ text: "Café", parent: "Out" }, { text: "Out" }]);
});

test("any CSV with a title column, however it was saved", async () => {
  const clean = await read(fixture("sheet.csv"));
  expect(clean.tasks).toMatchObject([
    {
      text: "Renew the passport @paperwork #town #queue",
      notes: "Photos, form\nCost: 120.50",
      dueAt: "2027-05-04",
      manualBias: 1.5,
    },
    { text: "Café with Zoë @friends", dueAt: "2027-03-25T13:30:00.000Z" },
    { status: "done", manualBias: 1 },
  ]);
  const resaved = [
    "My tasks;;",
    "",
    " TASK ;notes;due_date;Priority;Done;Project;Tags;Cost",
    "Renew the passport;Photos, form;04/05/27;high;FALSE;Paperwork;town, queue;120.50",
    ";;;;;;;",
    "Café with Zoë;;25/03/2027 2:30 PM;;FALSE;Friends;;",
    "File the taxes;;13-Feb-27;2.0;TRUE;Paperwork;;1200",
  ];
  const other = await read({ "sheet.csv": resaved.join("\r") });
  expect(other.tasks).toMatchObject(clean.tasks.map(({ id, ...task }) => task));
  expect(other.ambiguousDate).toBeNull();
});

test("a date that could be read either way is put to the person, and changes no id", async () => {
  const file = { "a.csv": "Title,Due\nDentist,4/5/2027\n" };
  const [monthFirst, dayFirst] = [await read(file), await read(file, true)];
  expect(monthFirst).toMatchObject({ ambiguousDate: "4/5/2027", tasks: [{ dueAt: "2027-04-05" }] });
  expect(dayFirst.tasks).toMatchObject([{ dueAt: "2027-05-04", id: monthFirst.tasks[0].id }]);
});

test("small slips of a hand or a tool change nothing", async () => {
  const slips: [string, (text: string) => string][] = [
    ["calendar.ics", (text) => text.replace(/(TZ.*|FREQ.*)\n/g, "$1  \n")],
    ["ticktick.csv", (text) => text.replace("Trips", "ＴＲＩＰＳ.")],
    ["ticktick.csv", (text) => text.replace('"5"', "5.00E+00")],
    ["sheet.csv", (text) => `${text}Total,,,,,,,1320.50`],
    ["Garden.csv", (text) => text.replace("task,", "Task.,")],
    ["todo.txt", (text) => text.replace("vet", "v\0et")],
    ["google-tasks.json", (text) => text.replace("00:00:00.000Z", "05:30:00+05:30")],
  ];
  for (const [name, slip] of slips) {
    const clean = (await read(fixture(name))).tasks.map(({ id, parentId, ...task }) => task);
    expect((await read({ [name]: slip(fixture(name)[name]) })).tasks).toMatchObject(clean);
  }
});

test("Todoist: an attachment leaves its name and address", async () => {
  const comment = String.raw`See [[file {""file_name"":""plan \u00e9.pdf"",""file_url"":""https:\/\/files.example\/1"",""tn"":[[1,2]]}]] [[file{""url"":""https:\/\/a.example""}]]`;
  const { tasks } = await read({ "a.csv": `TYPE,CONTENT,PRIORITY\ntask,Build,4\nnote,"${comment}",\n` });
  expect(tasks[0].notes).toBe("See plan é.pdf: https://files.example/1 https://a.example");
});

test("Google Tasks: a repeat comes once, at its next occurrence, and a task has the date in force", async () => {
  const { tasks, leftOut, warnings } = await read(fixture("google-repeats.json"));
  expect(tasks).toMatchObject([
    { text: "Swim @routine", dueAt: "2027-03-12T06:30:00.000Z", repeat: { rule: "FREQ=WEEKLY;BYDAY=TU,FR" } },
    { text: "Send a card @routine", status: "done" },
    { dueAt: "2027-03-20" },
    { text: "Send a card @routine", status: "open", dueAt: "2028-02-01", repeat: { rule: "FREQ=YEARLY" } },
  ]);
  expect([leftOut, warnings]).toEqual([["extra repeat record", "ended repeat"], []]);
});

test.each([
  ["RRULE:FREQ=DAILY;INTERVAL=1;TT_SKIP=WEEKEND", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"],
  ["FREQ=WEEKLY;BYDAY=MO;TT_SKIP=WEEKEND", "FREQ=WEEKLY;BYDAY=MO"],
  ["FREQ=MONTHLY;INTERVAL=1;BYMONTHDAY=-1;TT_WORKDAY=-1", "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1"],
  ["FREQ=MONTHLY;BYMONTHDAY=5;TT_SKIP=WEEKEND", null],
  ["FREQ=DAILY;TT_SKIP=HOLIDAY,WEEKEND", null],
  ["LUNAR:FREQ=YEARLY;INTERVAL=1;BYMONTH=8;BYMONTHDAY=15", null],
  ["RSCALE=HEBREW;FREQ=YEARLY", null],
  ["FREQ=DAILY;BYHOUR=8,20", null],
  ["ERULE:NAME=CUSTOM;BYDATE=20270401,20270409", null],
])("the rule %s is kept in meaning, or reported", async (written, rule) => {
  const { tasks, warnings } = await read({ "t.csv": `List Name,Title,taskId,Repeat\nL,A,1,"${written}"\n` });
  expect(tasks).toMatchObject([rule ? { repeat: { rule } } : { repeat: null, notes: `Repeat: ${written}` }]);
  expect(warnings).toHaveLength(rule ? 0 : 1);
});

test("TickTick: a note comes as a tagged task", async () => {
  const { tasks } = await read({ "t.csv": "List Name,Title,taskId,Kind,Content\nL,Door code,1,NOTE,1234\n" });
  expect(tasks).toMatchObject([{ text: "Door code #note @l", notes: "1234" }]);
});

test.each([
  ["24h", "FREQ=DAILY"],
  ["PT48H", "FREQ=DAILY;INTERVAL=2"],
  ["5h", undefined],
])("Taskwarrior's recur:%s", async (recur, rule) => {
  const { tasks } = await read({ "a.json": JSON.stringify([{ description: "A", status: "pending", recur }]) });
  expect(tasks[0].repeat?.rule).toBe(rule);
});

test("todo.txt: an id: or p: that links nothing stays in the title", async () => {
  const lines = ["Chase ticket id:8841", "Read p:42 of the manual"];
  expect(await read({ "todo.txt": lines.join("\n") })).toMatchObject({ texts: lines, warnings: [] });
});

test.each(["word🌱 ".repeat(2000).trim(), "🌱".repeat(10_001)])("long notes go on in subtasks (%#)", async (notes) => {
  const { tasks } = await read({ "a.csv": `Title,Notes\nRead,${notes}\n` });
  expect(tasks).toMatchObject([
    { text: "Read" },
    { text: "Notes, part 2", parent: "Read" },
    { text: "Notes, part 3", parent: "Read" },
  ]);
  expect(tasks.map((task) => checkedNotes(task.notes)).join(notes.includes(" ") ? " " : "")).toBe(notes);
});

test.each([
  ["Garden.csv", 9],
  ["omnifocus.csv", 5],
  ["taskwarrior.json", 7],
  ["tasks-org.json", 4],
  ["google-tasks.json", 4],
  ["calendar.ics", 4],
  ["checklist.md", 10],
  ["outline.taskpaper", 7],
])("%s has %i records, and each is accounted for", async (name, records) => {
  const { counts, comments, omissions } = await read(fixture(name));
  expect(counts.open + counts.done + comments + omissions.length).toBe(records);
});
