import { strToU8, zipSync } from "fflate";

import { fixture, previewOf, read } from "@test/support/import";
import { openDevice } from "@test/support/workspace";

import { DateReader, dueOf } from "../input/dates";
import { previewInWords } from "../words";

const table = (text: string, correction = {}) => read({ "a.csv": text }, false, { 0: correction });

test.each([
  [
    "Action item,Name,Target date,% Complete\nSend minutes,Ada,1/20,100%\nBook room,Bo,,40%",
    [{ text: "Send minutes", notes: "Name: Ada", dueAt: "2027-01-20", status: "done" }, { status: "open" }],
  ],
  [
    "Subject,Assignment,Due date,Done\nMath,Page 12,20.1.,✔️\nArt,Sketch,,☑️\nArt,Paint,,☐",
    [{ text: "Page 12 @math", dueAt: "2027-01-20", status: "done" }, { status: "done" }, { status: "open", notes: "" }],
  ],
  ["Chore,Room,Due\nMop,Hall,2027-04-01", [{ text: "Mop @hall", dueAt: "2027-04-01" }]],
  [
    "To-do item,When,Done?\nCall Al,tomorrow,no\nBins,every Monday,",
    [
      { text: "Call Al", dueAt: "2027-03-11" },
      { dueAt: "2027-03-15", repeat: { rule: "FREQ=WEEKLY;BYDAY=MO" } },
    ],
  ],
  [
    "Task #,Description,Status\n1,Mend it,✅ Done\n2,Test it,3/5",
    [{ text: "Mend it", status: "done" }, { status: "open" }],
  ],
  ["WBS,Task\n1,Roof\n1.1,Tiles\n1.10,Gutter", [{ parent: null }, { parent: "Roof" }, { parent: "Roof" }]],
])("%j is read by its headings", async (text, wanted) => {
  const { tasks, files, warnings } = await table(text);
  expect(tasks).toMatchObject(wanted);
  expect([files[0].isGuess, warnings]).toEqual([false, []]);
});

test.each([
  ["Wer;Was;Wann\nAda;Rasen mähen;2.4.2027\nBo;Zaun streichen;", true],
  ["1,Rasen mähen,2027-04-02,no\n2,Zaun streichen,,no", false],
])("%j has no known heading, so its columns are guessed and asked about", async (text, hasHeadings) => {
  const { tasks, files } = await table(text);
  expect(tasks).toMatchObject([{ text: "Rasen mähen", dueAt: "2027-04-02" }, { text: "Zaun streichen" }]);
  expect(files[0]).toMatchObject({ kind: "table", isGuess: true, table: { hasHeadings } });
});

test.each([
  "Aufgabe;Termin;Priorität;Status\nA;15. März 2027;Hoch;Offen\nB;03. Okt 27;Niedrig;Abgeschlossen",
  "Tâche;Date limite;Priorité;Statut\nA;15 mars 2027;Haute;À faire\nB;3 oct. 2027;Basse;Terminé",
  "Tarea;Fecha límite;Prioridad;Estado\nA;15 de marzo de 2027;Alta;Pendiente\nB;03-oct-27;Baja;Completada",
  "Tarefa;Prazo;Prioridade;Feito\nA;15 de março de 2027;Alta;Não\nB;03/out/27;Baixa;Sim",
  "Attività;Scadenza;Priorità;Fatto\nA;15-mar-27;Alta;FALSO\nB;3 ottobre 2027;Bassa;VERO",
  "Taak;Einddatum;Prioriteit;Klaar\nA;15-mrt-27;Hoog;ONWAAR\nB;3 oktober;Laag;WAAR",
  "Task;Due;Priority;Done\nA;2027年3月15日;High;\nB;2027. 10. 3.;Low;x",
])("%j is read in its own language", async (text) => {
  expect((await table(text)).tasks).toMatchObject([
    { text: "A", dueAt: "2027-03-15", manualBias: 1.5, status: "open", notes: "" },
    { text: "B", dueAt: "2027-10-03", manualBias: 0.5, status: "done", notes: "" },
  ]);
});

test("a month that could be two is not guessed", async () => {
  const { tasks } = await table("Task;Due\nA;1er aou\u0302t 2027\nB;3 juil. 2027\nC;3 jui 2027");
  expect(tasks.map(({ dueAt }) => dueAt)).toEqual(["2027-08-01", "2027-07-03", null]);
});

test("the preview points out unknown statuses and unused dates, until the person says what they are", async () => {
  const file = { "a.csv": "Task,Status,Goal\nA,Stuck,2027-04-01\nB,Shipped,\nC,shipped," };
  const device = await openDevice();
  const detected = await previewOf(device, file);
  expect(detected.files[0].table!.statuses.map(({ word }) => word)).toEqual(["Shipped", "Stuck"]);
  expect(previewInWords(detected).cautions).toEqual([
    expect.stringContaining("dates in “Goal”"),
    expect.stringContaining("No status"),
  ]);
  const corrected = await previewOf(device, file, false, { 0: { doneWords: ["SHIPPED"], fields: { 2: "due" } } });
  expect(corrected.tasks).toMatchObject([
    { status: "open" },
    { status: "done" },
    { status: "done", notes: "Status: shipped" },
  ]);
  expect(previewInWords(corrected).cautions).toEqual([]);
});

test("a row of sums, or 120%, does not change a column's scale", async () => {
  const { tasks } = await table("No,Task,% Complete,Priority\n1,A,1,1\n2,B,5.00E-01,2\n3,C,1.2,3\nTotal,,2.7,6");
  expect(tasks.map(({ status, manualBias }) => `${status} ${manualBias}`)).toEqual(["done 1.5", "open 1", "done 0.5"]);
});

test("Outlook: what nobody filled in stays out of the notes", async () => {
  const { tasks, formats } = await table(
    "Subject,Reminder On/Off,Total Work,Sensitivity\nA,False,0,Normal\nB,FALSE,90,Normal",
  );
  expect([formats, tasks.map(({ notes }) => notes)]).toEqual([["Outlook"], ["", "Total Work: 90"]]);
});

test("a task that is called like a heading hides none above it", async () => {
  expect((await table("Milk\nEggs, large\nHomework\nBread\n")).texts).toEqual([
    "Milk",
    "Eggs, large",
    "Homework",
    "Bread",
  ]);
});

test.each(["Write the essay,Homework,2027-04-01\nMop the hall,Chore,", "Write the essay,Task\nMop the hall,Task"])(
  "%j has no headings",
  async (text) => {
    expect((await table(text)).texts).toEqual(["Write the essay", "Mop the hall"]);
  },
);

test("the columns, the headings, the priority scale and the kind can be corrected", async () => {
  const text = "Name,Thing,Rank,Secret\nAda,Sweep,1,x\nBo,Dust,3,y\n";
  const detected = await table(text);
  expect(detected.files[0].table!.columns[1]).toEqual({ heading: "Thing", example: "Sweep", field: "extra" });
  const fields = { 1: "title", 2: "priority", 3: "ignored" };
  expect((await table(text, { fields })).tasks).toMatchObject([
    { text: "Sweep", notes: "Name: Ada", manualBias: 1.5, id: detected.tasks[0].id },
    { manualBias: 0.5 },
  ]);
  expect((await table(text, { fields, highestPriority: "largest" })).tasks).toMatchObject([
    { manualBias: 0.5 },
    { manualBias: 1.5 },
  ]);
  expect((await table(text, { fields, hasHeadings: false })).texts).toEqual(["Thing", "Sweep", "Dust"]);
  expect((await table(text, { kind: "list" })).texts).toEqual(text.trim().split("\n"));
  expect((await table(text, { fields: { 0: "notes" } })).tasks).toEqual([]);
});

test("OmniFocus: projects become keywords, and nesting and flags are kept", async () => {
  const { formats, tasks, omissions, warnings } = await read(fixture("omnifocus.csv"));
  const mast = "Varnish the mast @fix-the-boat @shed";
  expect(tasks).toMatchObject([
    {
      text: mast,
      parent: null,
      manualBias: 1.5,
      dueAt: "2027-04-10T15:00:00.000Z",
      snoozedUntil: Date.UTC(2027, 3, 1, 6),
    },
    { text: "Buy varnish", parent: mast, manualBias: 0, notes: "" },
    { parent: mast, status: "done" },
    { text: "Ring the harbour", parent: null },
  ]);
  expect(omissions).toMatchObject([{ place: "Row 2", kind: "heading", text: "“Fix the boat”" }]);
  expect([formats, warnings]).toEqual([["OmniFocus"], []]);
});

test("the actions of a project that was dropped do not arrive open", async () => {
  const rows = ["1,Project,Old,dropped,0", "1.1,Action,Plan,,0", "2,Project,New,active,0", "2.1,Action,Build,,0"];
  expect((await table(["Task ID,Type,Name,Status,Flagged", ...rows].join("\n"))).tasks).toMatchObject([
    { status: "done", notes: "Project: dropped" },
    { status: "open", notes: "" },
  ]);
});

test("ticks under an unknown heading are pointed out, and so is the repeat that a ticked row loses", async () => {
  const preview = await previewOf(await openDevice(), { "a.csv": "Homework,Turned in?\nEssay,✅\nSums," });
  expect(JSON.stringify(previewInWords(preview))).toContain(
    "“Turned in?” goes into the notes. If it says what is done",
  );
  const { tasks, warnings } = await table("Chore,How often,Done\nMop,weekly,x");
  expect([tasks[0].notes, warnings.length]).toEqual(["Repeat: weekly", 1]);
});

test.each([
  ["2027-01-07", "Dec 28", "2026-12-28"],
  ["2027-01-07", "10/15", "2027-10-15"],
  ["2027-11-20", "1/20", "2028-01-20"],
])("on %s, %s is %s", (today, cell, due) =>
  expect(dueOf(new DateReader(false, Date.parse(today)).read(cell)!)).toBe(due),
);

test("Trello: completed and archived cards are done", async () => {
  expect((await read(fixture("trello.csv"))).tasks).toMatchObject([
    { text: "Print the flyers @fair @doing @print @town-hall", notes: "Two hundred", status: "open" },
    { status: "done", notes: "" },
    { status: "done", notes: "Status: archived" },
  ]);
});

test("Toodledo: 3 is the highest priority", async () => {
  const { tasks, files, warnings } = await read(fixture("toodledo.csv"));
  expect(tasks.map(({ manualBias }) => manualBias)).toEqual([1.5, 1, 0.5, 0]);
  expect([files[0].table!.highestPriority, warnings]).toEqual(["largest", []]);
});

test("Notion: each task comes once, with its project, its parent and its page", async () => {
  const [a, b, c] = ["a", "b", "c"].map((digit) => digit.repeat(32));
  const [shed, roof] = [
    `New shed (Projects%20${b}/New%20shed%20${c}.md)`,
    `Roof (big) (Tasks%20${a}/Roof%20(big)%20${c}.md)`,
  ];
  const files = {
    [`Tasks ${a}.csv`]: "Name,Status\nRoof (big),Not started\nNails,Done",
    [`Tasks ${a}_all.csv`]: `Name,Status,Due,Project,Parent item\nRoof (big),Not started,"May 1, 2027 → May 3, 2027",${shed},\nNails,Done,,${shed},${roof}`,
    [`Tasks ${a}/Roof (big) ${c}.md`]: "# Roof (big)\n\nStatus: Not started\n\n- [ ] Felt first",
    [`Projects ${b}_all.csv`]: "Name,Status\nNew shed,Planning",
    [`Projects ${b}/New shed ${c}/Tasks ${c}.csv`]: "Name,Status\nNails,Done",
  };
  const inner = zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
  const chosen = { "Export.zip": zipSync({ "Part-1.zip": inner }) };
  const preview = await read(chosen);
  expect(preview.tasks).toMatchObject([
    { text: "Roof (big) @new-shed", notes: "- [ ] Felt first", dueAt: "2027-05-03" },
    { text: "Nails", parent: "Roof (big) @new-shed", status: "done" },
  ]);
  expect(preview.files.map(({ kind }) => kind)).toEqual(["skipped", "table", "skipped", "skipped"]);
  expect((await read(chosen, false, { 2: { kind: "table" } })).texts).toContain("New shed");
});
