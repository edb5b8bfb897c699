import { openDevice } from "@test/support/workspace";

import { addOutline, addTask } from "./add-tasks";
import { loadLineReader } from "./typed-lines";

test("one reader serves a typed line and a pasted list, whose ticked lines stay as written", async () => {
  const { workspace } = await openDevice();
  const read = await loadLineReader(workspace, { dayFirst: false, weekStart: 0 });
  const { id } = await addTask(workspace, read("Pay rent @home on 4/5").task);
  const pasted = "- Trip friday\n  - Stretch every day\n- [x] Book tomorrow\n- Socks";
  const { ids } = await addOutline(workspace, pasted, null, "@travel ", (line) => read(line).task);

  const tasks = await workspace.read((db) => db.get("task", [id, ...ids]));
  expect([id, ...ids].map((each) => tasks.find((task) => task.id === each))).toMatchObject([
    { text: "Pay rent @home", dueAt: "2027-04-05" },
    { text: "@travel Trip", dueAt: "2027-03-12", repeat: null },
    { text: "Stretch", dueAt: "2027-03-10", repeat: { rule: "FREQ=DAILY" }, parentId: ids[0] },
    { text: "@travel Book tomorrow", dueAt: null, status: "done" },
    { text: "@travel Socks", dueAt: null },
  ]);
});
