// SIM_EDITS and SIM_SEED make a longer or another run; docs/sync.md describes it.
import type * as localOnly from "@/core/db/write/local-only";
import type * as merge from "@/core/domain/merge/merge";
import type * as change from "@/core/workspace/change";
import { SyncServer } from "@test/support/sync-server";

import { firstReleaseApp, nextApp, nextServer } from "../versions";
import { type Episode, World } from "./world";

const EPISODES: Episode[] = [
  "ordinary",
  "slowLink",
  "putBack",
  "importing",
  "lateReturn",
  "pastThePurge",
  "joining",
  "importing",
  "emptied",
  "ordinary",
];
const EDITS = Number(process.env.SIM_EDITS ?? 1200);
const SEED = Number(process.env.SIM_SEED ?? 1);
const EDITS_PER_EPISODE = Math.min(400, EDITS / EPISODES.length);

let server: SyncServer;
let emptyCopy: string;

beforeAll(async () => {
  server = await SyncServer.start({ postgres: process.env.TEST_DATABASE_URL || process.env.DATABASE_URL });
  emptyCopy = await server.copy();
}, 300_000);
afterAll(() => server.stop());

test(
  "three devices keep every guarantee through faults, restores, imports, changes of account and a purge",
  async () => {
    const tally = new Map<string, number>();
    for (let seed = SEED; (tally.get("edits") ?? 0) < EDITS; seed++) {
      const world = new World(server, emptyCopy, seed, tally);
      try {
        await world.begin();
        for (const episode of EPISODES) await world.play(episode, EDITS_PER_EPISODE);
        await world.end();
      } catch (error) {
        (error as Error).message +=
          `\nRepeat it with SIM_SEED=${seed} SIM_EDITS=${EDITS_PER_EPISODE * EPISODES.length}`;
        throw error;
      }
    }
    if (process.env.SIM_EDITS)
      process.stdout.write(
        `${[...tally]
          .sort()
          .map((line) => line.join(": "))
          .join("\n")}\n`,
      );
    for (const met of [
      "crashes",
      "dropped responses",
      "recoveries",
      "text copies",
      "restored exports",
      "undone imports",
    ])
      expect(tally.get(met)).toBeGreaterThan(0);
  },
  300_000 + EDITS * 100,
);

test(
  "devices and the server upgrade amid edits, beside a device that never does",
  async () => {
    const checkout = process.env.SIM_FIRST_RELEASE;
    const [older, newer] = [checkout ? await firstReleaseApp(checkout) : undefined, await nextApp()];
    const tally = new Map<string, number>();
    for (let seed = SEED; (tally.get("edits") ?? 0) < EDITS / 4; seed++) {
      const upgrading = await SyncServer.start({ root: checkout && `${checkout}/server` });
      try {
        const world = new World(upgrading, emptyCopy, seed, tally, older);
        await world.begin();
        await world.upgrade(newer, nextServer(upgrading.folder), 400);
        await world.play("pastThePurge", 80);
        await world.end();
      } catch (error) {
        (error as Error).message += `\nRepeat it with SIM_SEED=${seed}`;
        throw error;
      } finally {
        await upgrading.stop();
      }
    }
    for (const met of ["edit: estimate", "edit: comment"]) expect(tally.get(met)).toBeGreaterThan(0);
  },
  300_000 + EDITS * 100,
);

const wholeRecords: typeof merge.mergeRecords = (local, remote) => ({
  record: local.updatedAt > remote.updatedAt ? { ...local, rev: remote.rev } : remote,
  lost: [],
});

test.each<
  [
    fault: string,
    path: string,
    broken: (real: typeof localOnly & typeof change) => object,
    episode: Episode,
    caught: RegExp,
  ]
>([
  [
    "a merge that takes the later record whole",
    "domain/merge/merge",
    () => ({ mergeRecords: wholeRecords }),
    "ordinary",
    /^Guarantee [234]: .* is lost/,
  ],
  [
    "a join that sends every delete",
    "db/write/local-only",
    () => ({ keepDeletedLocal: async () => false }),
    "joining",
    /^Guarantee 8/,
  ],
  [
    "a change of account that takes deleted tasks along",
    "db/write/local-only",
    (real) => ({
      keepDeletedLocal: (...[tx, sendable, isSameAccount]: Parameters<typeof real.keepDeletedLocal>) =>
        isSameAccount && real.keepDeletedLocal(tx, sendable, true),
    }),
    "joining",
    /^Guarantee 9/,
  ],
  [
    "an import that is undone with ordinary deletes",
    "workspace/change",
    (real) => ({
      Change: class extends real.Change {
        beginImport() {}
      },
    }),
    "importing",
    /^Guarantee 10/,
  ],
  [
    "a restore that leaves the tasks that are here as they are",
    "transfer/import/own/merge-restored",
    () => ({ findMerges: async () => [] }),
    "importing",
    /^Guarantee 11/,
  ],
])(
  "the simulation catches %s",
  async (_, path, broken, episode, caught) => {
    jest.resetModules();
    jest.doMock(`@/core/${path}`, () => {
      const real = jest.requireActual(`@/core/${path}`);
      return { ...real, ...broken(real) };
    });
    const { World: BrokenWorld } = require("./world");
    // One account's random edits may not meet the fault, or may first break another guarantee.
    let violation = "";
    for (let seed = 1; seed <= 5 && !caught.test(violation); seed++) {
      const world: World = new BrokenWorld(server, emptyCopy, seed, new Map());
      await world.begin();
      await world.play(episode, episode === "joining" ? 30 : 120).catch((error: Error) => (violation = error.message));
    }
    jest.dontMock(`@/core/${path}`);
    expect(violation).toMatch(caught);
  },
  120_000,
);
