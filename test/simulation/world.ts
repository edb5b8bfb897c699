import { DAY_MS } from "@/core/domain/dates/due";
import type { Synced, TextCopy } from "@/core/domain/records/records";
import { expectCachesRight } from "@test/support/cache-check";
import { newEmail } from "@test/support/sync-device";
import type { SyncServer } from "@test/support/sync-server";
import { NOW } from "@test/support/workspace";

import { Random } from "../../bench/workspaces/random";
import type { App } from "../versions";
import * as present from "../versions/app";
import { WAYS_TO_JOIN } from "./joining";
import { type Contents, Ledger, liveKeys, Violation } from "./ledger";
import { Participant, type Scene } from "./participant";

export type Episode =
  "ordinary" | "slowLink" | "putBack" | "emptied" | "lateReturn" | "pastThePurge" | "importing" | "joining";

const isLive = (record: Synced | undefined) => record?.deletedAt === null;
const deletedIn = (contents: Contents) => [...contents].filter(([, record]) => !isLive(record)).map(([key]) => key);

/** One account with three devices. After each episode they all sync, and the guarantees are checked. */
export class World implements Scene {
  readonly email = newEmail();
  readonly ledger = new Ledger();
  readonly exports: string[] = [];
  now = NOW;
  newest: App = present;
  weather: Scene["weather"] = "fair";
  private readonly random: Random;
  private readonly people: Participant[];
  private marks = 0;
  private edits = 0;
  private settled: Contents = new Map();

  constructor(
    readonly server: SyncServer,
    private readonly emptyCopy: string,
    seed: number,
    private readonly tally: Map<string, number>,
    firstApp: App = present,
  ) {
    this.random = new Random(seed);
    this.people = ["a", "b", "c"].map((name) => new Participant(name, this, this.random.below(2 ** 31), firstApp));
  }

  readonly newMark = () => `~${++this.marks}~`;

  readonly count = (what: string) => {
    if (what === "edits") this.edits++;
    this.tally.set(what, (this.tally.get(what) ?? 0) + 1);
  };

  async begin(): Promise<void> {
    for (const person of this.people) await person.launch();
    await this.people[0]!.device.signUp(this.email);
    for (const person of this.people.slice(1)) await person.signIn();
  }

  async play(episode: Episode, edits: number): Promise<void> {
    this.count(`episode: ${episode}`);
    for (const person of this.people)
      person.skewMs = (this.random.pick([0, 1, -1, this.random.next() * 2 - 1]) * DAY_MS) | 0;
    this.weather = episode === "slowLink" ? "slow" : "stormy";
    const isRestore = episode === "putBack" || episode === "emptied";

    if (isRestore) await this.loseServerData(episode, edits);
    else if (episode === "lateReturn") await this.returnLate(edits);
    else if (episode === "pastThePurge") await this.returnPastThePurge(edits);
    else if (episode === "importing") await this.importAmidEdits(edits);
    else if (episode === "joining") await this.leaveAndJoin(edits);
    else await this.editAndSync(this.people, edits);

    const contents = await this.settle(this.people);
    for (const [key, record] of this.settled)
      if (this.isExpiring(record) && !contents.has(key)) this.ledger.forget(key);
    this.ledger.check(contents, {
      lossGuarantee: isRestore ? 7 : 5,
      allowsNeedlessCopies: isRestore || ["slowLink", "importing", "joining"].includes(episode),
    });
    this.settled = contents;
  }

  /** Amid edits one device upgrades, and then the server and a second device in either order. The third never does. */
  async upgrade(app: App, serverRoot: string, edits: number): Promise<void> {
    const [first, second] = this.people as [Participant, Participant];
    const install = (person: Participant) => () => ((person.app = app), person.launch());
    const later = [install(second), () => this.server.upgradeTo(serverRoot)];
    [this.newest, this.weather] = [app, "stormy"];
    for (const step of [install(first), ...(this.random.chance(0.5) ? later : later.reverse())]) {
      await this.editAndSync(this.people, edits / 4);
      await step();
    }
    await this.play("ordinary", edits / 4);
  }

  /** A new device must get the same workspace, and every device must rank it alike. */
  async end(): Promise<void> {
    const newcomer = new Participant("d", this, 0, this.newest);
    await newcomer.launch();
    await newcomer.signIn();
    const everyone = [...this.people, newcomer];
    for (const person of everyone) person.skewMs = 0;
    const contents = await this.settle(everyone);
    for (const key of contents.keys()) if (key.startsWith("textCopy ")) this.count("text copies");
    const ranked = await newcomer.device.rows();
    for (const { device, app } of everyone) {
      if (app === this.newest) {
        await expectCachesRight(device);
        expect(await device.rows()).toEqual(ranked);
      }
      await device.workspace.database.close();
    }
  }

  private async editAndSync(people: Participant[], edits: number): Promise<void> {
    for (const last = this.edits + edits; this.edits < last;) {
      this.now += this.random.pick([0, 1, 1000, 60_000]);
      const person = this.random.pick(people);
      await person.catchUp();
      const roll = this.random.next();
      if (roll < 0.68) await person.edit();
      else if (roll < 0.93) await person.sync();
      else if (roll < 0.97) person.isOffline = !person.isOffline && this.random.chance(0.5);
      else if (roll < 0.995) await person.crash();
      else await person.device.client.signOut();
    }
  }

  private async importAmidEdits(edits: number): Promise<void> {
    const actions = ["saveExport", "restoreExport", "importList", "undoImport", "undoImport"] as const;
    await this.editAndSync(this.people.slice(0, 1), 5);
    await this.people[0]!.saveExport();
    for (const last = this.edits + edits; this.edits < last;) {
      await this.editAndSync(this.people, 3);
      await this.random.pick(this.people)[this.random.pick(actions)]();
    }
    // A restart ends undo, so that no later episode meets an import.
    for (const person of this.people) await person.launch();
  }

  private async leaveAndJoin(edits: number): Promise<void> {
    const ways = Object.entries(WAYS_TO_JOIN);
    for (const [name, leaveAndJoin] of ways) {
      this.weather = "stormy";
      await this.editAndSync(this.people, edits / ways.length);
      const before = await this.settle(this.people);
      const person = this.random.pick(this.people);
      await person.saveExport();
      const secret = `secret${++this.marks}x`;
      await leaveAndJoin(person, this.random, secret);
      await person.crash();
      const after = await this.settle(this.people);
      const held = (["task", "savedView", "activityEvent"] as const).flatMap((table) => liveKeys(before, table));
      const lost = held.find((key) => !isLive(after.get(key)));
      if (lost) throw new Violation(8, `${lost} is gone from the account after: ${name}`);
      if (JSON.stringify([...after.values()]).includes(secret))
        throw new Violation(9, `a deleted task was sent after: ${name}`);
      this.count(`joins: ${name}`);
    }
  }

  private async loseServerData(episode: Episode, edits: number): Promise<void> {
    await this.editAndSync(this.people, edits / 3);
    const copy = episode === "emptied" ? this.emptyCopy : await this.server.copy();
    await this.editAndSync(this.people, edits / 3);
    await this.server.putBack(copy);
    if (episode === "emptied") {
      const buyer = this.people[0]!;
      [this.weather, buyer.isOffline] = ["fair", false];
      await buyer.device.signUp(this.email);
      await buyer.answerMerge("merge");
      this.weather = "stormy";
    }
    await this.editAndSync(this.people, edits / 3);
  }

  /** One device edits offline while the others carry on, and then days pass. */
  private async goAway(edits: number) {
    const away = this.random.pick(this.people);
    const others = this.people.filter((person) => person !== away);
    away.isOffline = true;
    for (let done = 0; done < edits / 8; done++) await away.edit();
    await this.editAndSync(others, edits - edits / 8);
    const [theirs, own] = [await this.settle(others), await away.contents()];
    const edited = [...this.ledger.editedBy(away.name)];
    return { away, theirs, own, edited: new Set(edited), editedAndLive: edited.filter((key) => isLive(own.get(key))) };
  }

  private async returnLate(edits: number): Promise<void> {
    const { away, editedAndLive } = await this.goAway(edits);
    await this.pass(20);
    const contents = await this.settle(this.people);
    for (const key of editedAndLive.filter((each) => each.startsWith("task "))) {
      const deletedAt = contents.get(key)?.deletedAt;
      if (deletedAt === null) continue;
      this.count("edits that lost to a delete");
      if (!deletedAt || deletedAt < this.now + away.skewMs)
        throw new Violation(3, `${key} did not get a fresh 30 days`);
    }
  }

  private async returnPastThePurge(edits: number): Promise<void> {
    const { away, theirs, own, edited, editedAndLive } = await this.goAway(edits);
    await this.pass(40);
    await this.server.purge();
    const contents = await this.settle(this.people);
    const purged = new Set(deletedIn(theirs));
    for (const key of purged) {
      if (isLive(own.get(key))) this.count("purged rows that a returning device still held");
      // A keyword or tag is live while a task carries it.
      const isRevived = isLive(contents.get(key)) && !/^(keyword|tag) /.test(key);
      if (isRevived && !edited.has(key)) throw new Violation(6, `${away.name} revived ${key}`);
    }
    const ownCopies = [...own].filter(([key]) => key.startsWith("textCopy ")) as [string, TextCopy][];
    for (const [key, { taskId }] of ownCopies) if (!contents.has(`task ${taskId}`)) this.ledger.forget(key);
    const isHeld = (key: string) => contents.has(key) || editedAndLive.includes(key);
    for (const key of [...purged, ...deletedIn(own)]) {
      if (isHeld(key)) this.ledger.restart(key, isLive(own.get(key)) ? away.name : undefined);
      else this.ledger.forget(key);
    }
  }

  /** Each app purges when it is next opened. */
  private async pass(days: number): Promise<void> {
    this.now += days * DAY_MS;
    for (const person of this.people) {
      await person.catchUp();
      await person.app.purge(person.device.workspace);
    }
  }

  /** Devices purge by their own clocks, so they may differ on deletes of about 30 days' age. */
  private isExpiring({ deletedAt }: Synced): boolean {
    return deletedAt !== null && deletedAt < this.now - 28 * DAY_MS;
  }

  /** Syncs until nothing moves, and expects all to hold the same. */
  private async settle(people: Participant[]): Promise<Contents> {
    this.weather = "fair";
    for (let pass = 0, isMoving = true; isMoving; pass++) {
      if (pass === 10) throw new Violation(1, "the devices never come to rest");
      isMoving = false;
      for (const person of people) {
        person.isOffline = false;
        await person.catchUp();
        const stop = person.device.workspace.database.subscribe(() => (isMoving = true));
        if (!(await person.sync())) isMoving = true;
        stop();
      }
    }
    const [first, ...others] = await Promise.all(people.map((person) => person.contents()));
    const shown = (record?: Synced) => JSON.stringify(record && !this.isExpiring(record) ? record : null);
    for (const [index, other] of others.entries()) {
      const tables: string[] = people[index + 1]!.app.TABLES;
      for (const key of new Set([...first!.keys(), ...other.keys()])) {
        if (!tables.includes(key.split(" ")[0]!)) continue;
        const [ours, theirs] = [first!.get(key), other.get(key)];
        if (shown(ours) !== shown(theirs) || ours?.pending)
          throw new Violation(1, `${key} is ${shown(ours)} and ${shown(theirs)}`);
      }
    }
    return first!;
  }
}
