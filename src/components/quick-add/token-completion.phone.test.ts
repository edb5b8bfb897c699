import { addTask } from "@/core";
import { launch } from "@test/phone";
import { elevations, rowTexts } from "@test/phone/tasks";

test("Return takes the marked name, and saves a name that is whole or was chosen as new", async () => {
  const phone = await launch("/", { seed: (workspace) => addTask(workspace, { text: "Sweep @home @homework" }) });
  await phone.submit("Add a task", "Typo @ho");
  await phone.submit("Add a task");
  await phone.submit("Add a task", "Dust @home");
  await phone.submit("Add a task", "Plan @work");
  expect(Object.keys(await elevations(phone))).toEqual(["home", "homework", "work"]);
  await phone.fill("Add a task", "Wrap @ho");
  await phone.tap("New @ho");
  await phone.submit("Add a task");
  expect(rowTexts(phone)).toEqual(expect.arrayContaining(["Typo @home", "Dust @home", "Plan @work", "Wrap @ho"]));
});
