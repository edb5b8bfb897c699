import { addOutline } from "@/core";
import { launch } from "@test/phone";

const withCompletions = (count: number, now = "2027-03-09T10:20:00+01:00") =>
  launch("/insights", {
    now,
    seed: (workspace) => addOutline(workspace, `Open @home\n${"- [x] Done\n".repeat(count)}`),
  });

test("below five completions there is a message and no chart", async () => {
  const phone = await withCompletions(4);
  await phone.find("Complete a few tasks to see patterns.");
  expect(phone.has({ role: "img" })).toBe(false);
});

test("from five on, each chart says what it shows, and the heatmap's numbers follow the week start", async () => {
  const phone = await withCompletions(5);
  await phone.find(/^Tuesdays, 10(:00)?–11/);
  await phone.find({ role: "img", name: /^Line chart: 1 open task now, 1 more than/ });
  await phone.find("@home");
  await phone.tap("30 days");
  await phone.find({ role: "img", name: /^Bar chart: 5 tasks completed in the last 30 days/ });

  await phone.tap("Show When you finish things as numbers");
  expect(phone.names({ role: "listitem" })[1]).toMatch(/^Tuesday 5 at 10/);
  await phone.inApp((core, { workspace }) => core.changeSettings(workspace, { weekStart: 0 }));
  expect(phone.names({ role: "listitem" })[0]).toBe("Sunday None");
});

test("completions with no time of day are charted by day, and name no hour", async () => {
  const phone = await withCompletions(5, "2027-03-09T00:00:00+01:00");
  await phone.find({ role: "img", name: /^Bar chart: 5 tasks completed/ });
  expect(phone.names(/^(Most productive|When you finish things)$/)).toEqual([]);
});
