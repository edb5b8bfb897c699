import { expectCachesRight } from "@test/support/cache-check";
import { type Device, openDevice } from "@test/support/workspace";
import fc from "fast-check";

import { DAY_MS } from "@/core/domain/dates/due";
import { fitElevations } from "@/core/domain/learning/fit";

import { addOutline } from "../tasks/add-tasks";
import { moveTask, moveWithoutLesson } from "../moves/move";
import { setElevation } from "./elevation";
import {
  acceptSuggestion,
  declineSuggestion,
  keywordHistoryQuery,
  keywordTrendsQuery,
  movesByWeekQuery,
  orderKeywords,
  suggestionQuery,
} from "./learning";
import { isReadyForQuickStart } from "./quick-start";
import { renameKeyword } from "./rename";

const elevationsOf = ({ workspace }: Device) => Object.fromEntries(workspace.database.keywords.elevations);
const idsOf = async (device: Device) => (await device.rows()).map(({ id }) => id);

async function misjudged(moves: number) {
  const device = await openDevice({ pro: true });
  await addOutline(device.workspace, "Report @work\nSlides @work\nDishes @home\nUntouched @garden");
  await orderKeywords(device.workspace, ["work", "home"]);
  const { database } = device.workspace;
  for (let time = 0; time < moves; time++) {
    device.clock.now += 1000;
    const before = await database.read((db) => db.get("keyword", ["work", "home"]));
    const passedId = (await device.rows()).find(({ text }) => text.includes("@work")).id;
    await moveTask(device.workspace, { id: await device.add("Chore @home"), passedId, direction: "up" });
    // As if another device's elevations kept winning: the moves are logged, and their lessons are gone.
    await database.write((tx) => tx.put("keyword", before));
  }
  return device;
}

test("the fit finds the order behind the moves, centred on 5, and weighs recent moves more", () => {
  const row = (name) => ({ keywords: [name], overdue: false });
  const prefers = (winner, loser, count) =>
    Array(count).fill({ direction: "up", task: row(winner), passed: [row(loser)], shortOf: [] });
  const drifted = new Map([
    ["a", 1],
    ["b", 1],
    ["c", 1],
    ["unseen", 9],
  ]);
  const fit = (moves) => fitElevations(drifted, { moves, statements: new Map() }).elevations;

  const steady = fit([...prefers("a", "b", 20), ...prefers("b", "c", 20)]);
  expect([...steady.keys()]).toEqual(["a", "b", "c"]);
  expect(steady.get("a")).toBeGreaterThan(steady.get("b") + 1);
  expect(steady.get("b")).toBeGreaterThan(steady.get("c") + 1);
  expect(steady.get("a") + steady.get("b") + steady.get("c")).toBeCloseTo(15, 0);

  const changedMind = fit([...prefers("b", "a", 100), ...prefers("a", "b", 100)]);
  expect(changedMind.get("b")).toBeGreaterThan(changedMind.get("a"));
});

test("a suggestion needs eight moves, changes nothing unasked, and is one undo step", async () => {
  const few = await misjudged(7);
  expect(await few.ask(suggestionQuery)).toBeNull();

  const device = await misjudged(8);
  const [elevations, rows] = [elevationsOf(device), await device.rows()];
  const suggestion = await device.ask(suggestionQuery);
  expect(suggestion.changes[0].name).toBe("home");
  expect(suggestion.agreement.after).toBeGreaterThan(suggestion.agreement.before);
  expect(elevationsOf(device)).toEqual(elevations);

  device.clock.now += 1000;
  await acceptSuggestion(device.workspace, suggestion);
  expect(device.keyword("home").elevation).toBeGreaterThan(device.keyword("work").elevation);
  expect(await device.ask(suggestionQuery)).toBeNull();
  await device.workspace.undo();
  expect([elevationsOf(device), await device.rows()]).toEqual([elevations, rows]);
});

test("a suggestion that is turned down stays away", async () => {
  const device = await misjudged(8);
  await declineSuggestion(device.workspace);
  expect(await device.ask(suggestionQuery)).toBeNull();
});

test("past moves and history follow a renamed keyword", async () => {
  const device = await misjudged(8);
  const history = await device.ask(keywordHistoryQuery("home"));
  await renameKeyword(device.workspace, "home", "house");
  expect((await device.ask(suggestionQuery)).changes[0].name).toBe("house");
  expect(await device.ask(keywordHistoryQuery("house"))).toEqual(history);
  await renameKeyword(device.workspace, "garden", "house");
  expect(await device.ask(keywordHistoryQuery("house"))).toEqual(history);
});

test("dragged tasks keep their places when all elevations change", async () => {
  const line = fc
    .uniqueArray(fc.nat(3), { maxLength: 2 })
    .map((names) => `task ${names.map((n) => `@k${n}`).join(" ")}`);
  const property = fc.asyncProperty(
    fc.array(line, { minLength: 4, maxLength: 14 }),
    fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 2, maxLength: 8 }),
    fc.shuffledSubarray(["k0", "k1", "k2", "k3"], { minLength: 2 }),
    async (lines, drags, order) => {
      const device = await openDevice({ pro: true });
      await addOutline(device.workspace, lines.join("\n"));
      const moved = new Set<string>();
      for (const [from, to] of drags.map((pair) => pair.map((index) => index % lines.length))) {
        const ids = await idsOf(device);
        if (from === to) continue;
        await moveTask(device.workspace, { id: ids[from], passedId: ids[to], direction: to < from ? "up" : "down" });
        moved.add(ids[from]);
      }
      const places = async () => (await idsOf(device)).map((id) => (moved.has(id) ? id : null));
      const before = await places();
      await orderKeywords(device.workspace, order);
      expect(await places()).toEqual(before);
      await expectCachesRight(device);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 80 });
});

test("the quick start is for a few untaught keywords, and spreads them around 5", async () => {
  const device = await openDevice();
  const isReady = () => isReadyForQuickStart(device.workspace.database.keywords);
  await device.add("@a @b @c");
  expect(isReady()).toBe(false);
  await device.add("@d");
  expect(isReady()).toBe(true);
  await orderKeywords(device.workspace, ["c", "a", "d", "b"]);
  expect(elevationsOf(device)).toEqual({ c: 8, a: 6, d: 4, b: 2 });
  expect(isReady()).toBe(false);
});

test("a trend covers the last week, and moves are counted by week against the tasks added", async () => {
  const device = await openDevice();
  const { ids } = await addOutline(device.workspace, "@work\n@home\nthree\nfour");
  await setElevation(device.workspace, "work", 7);
  await device.travelTo(device.clock.now + 8 * DAY_MS);
  await setElevation(device.workspace, "work", 8);
  const move = { id: ids[1], passedId: ids[0], direction: "up" } as const;
  await moveWithoutLesson(device.workspace, await moveTask(device.workspace, move));
  await moveTask(device.workspace, { id: ids[3], passedId: ids[2], direction: "up" });

  expect(await device.ask(keywordTrendsQuery)).toEqual({ "@work": 1 });
  expect((await device.ask(movesByWeekQuery)).slice(-2)).toEqual([
    { day: "2027-03-08", added: 4, moves: 0 },
    { day: "2027-03-15", added: 0, moves: 2 },
  ]);
});
