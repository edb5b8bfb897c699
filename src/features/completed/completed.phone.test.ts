import { addOutline } from "@/core";
import { launch } from "@test/phone";

test("a done task shows under its day until it is reopened, which can be undone", async () => {
  const phone = await launch("/completed", {
    seed: (workspace) => addOutline(workspace, "- [x] Pay rent\nStill open"),
  });
  await phone.find({ role: "heading", name: "Today" });
  expect(phone.has("Still open")).toBe(false);
  await phone.tap("Reopen Pay rent");
  await phone.find("Nothing completed yet");
  await phone.tap("Undo");
  expect((await phone.find("Complete Pay rent")).checked).toBe(true);
});
