import { addTask } from "@/core";
import { launch, type Phone } from "@test/phone";
import { quickAdd } from "@test/phone/tasks";
import { titlesAt } from "@test/support/calendar";
import { buyProSync } from "@test/support/pro";
import { newEmail, openPair, openSyncDevice, PASSWORD } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";

let server: SyncServer;

beforeAll(async () => {
  server = await SyncServer.start();
});
afterAll(() => server.stop());

async function signIn(phone: Phone, email: string, password: string, address = server.url) {
  await phone.fill("Server address", address);
  await phone.fill("E-mail", email);
  await phone.fill("Password", password);
  await phone.tap("Sign in");
}

test("sign-up goes through the mailed deep link, and the tokens go to the keychain", async () => {
  const email = newEmail();
  const phone = await launch("/", { seed: (_, services) => buyProSync(services) });
  await phone.tap("Sign in");
  await phone.fill("Server address", server.url);
  await phone.fill("E-mail", email);
  await phone.tap("Create account");
  await phone.find("Check your e-mail");

  const { action, key } = server.linkFor(email);
  await phone.relaunch(`/account?action=${action}&key=${key}`);
  await phone.fill("Password", "short");
  await phone.tap("Create account");
  await phone.find("Choose a password of at least 8 characters.");
  expect(phone.has("Server address")).toBe(false);
  await phone.fill("Password", PASSWORD);
  await phone.tap("Create account");
  await phone.find("Up to date");
  await phone.find(email);
  expect(phone.device.keychain.size).toBe(1);

  await phone.tap("Delete account");
  await phone.find("Delete your account?");
  await phone.tap("Delete account");
  await phone.find("E-mail");
  expect(phone.device.keychain.size).toBe(0);
  expect(await phone.inApp((_, { entitlements }) => entitlements.current.fromAccount)).toBe(false);
});

test("a failed sign-in says why, and keeps what was typed", async () => {
  const phone = await launch("/account");
  await signIn(phone, "me@example.com", "wrong", "");
  await phone.find("Enter the address of your sync server first.");
  await signIn(phone, "me@example.com", "wrong", "http://example.com");
  await phone.find(/Use https/);
  await signIn(phone, "me@example.com", "wrong");
  await phone.find(/address and password don’t match/);

  await phone.setOnline(false);
  await phone.tap("Sign in");
  await phone.find("Can't sign in right now");
  expect((await phone.find({ role: "textbox", name: "E-mail" })).text).toBe("me@example.com");
});

test("the merge prompt counts both sides, and offline edits are counted until they are sent", async () => {
  const { a, email } = await openPair(server);
  await a.add("From the account");
  await a.add("Also from the account");
  await a.sync();
  const phone = await launch("/account", { seed: (workspace) => addTask(workspace, { text: "From the phone" }) });
  await signIn(phone, email, PASSWORD);
  await phone.find("2 tasks");
  await phone.find("1 open, 0 done");
  expect(phone.has(/another account/)).toBe(false);
  await phone.tap("Merge");
  await phone.find("Up to date");

  await phone.setOnline(false);
  await phone.relaunch();
  await phone.find("Complete From the account");
  await quickAdd(phone, "Made offline");
  await phone.tap("1 change waiting");
  phone.device.online = true;
  await phone.tap("Sync now");
  await phone.find("Up to date");
  await a.sync();
  expect(await a.texts()).toEqual(expect.arrayContaining(["From the phone", "Made offline"]));

  await phone.tap("Sign out");
  await phone.find(/^Signed out/);
  expect(phone.device.keychain.size).toBe(0);

  await signIn(phone, email, PASSWORD);
  await phone.find("Merge");
  expect(phone.has(/another account/)).toBe(false);
  await phone.tap("Cancel");
  await signIn(phone, (await openPair(server)).email, PASSWORD);
  await phone.find(/last used with another account/);
});

test("where only the operator gives sync, Account says so and sells nothing", async () => {
  const own = await SyncServer.start({ env: { BILLING: "operator" } });
  try {
    const email = newEmail();
    await (await openSyncDevice(own)).signUp(email);
    const phone = await launch("/account");
    await signIn(phone, email, PASSWORD, own.url);
    await phone.find(/^Ask whoever runs this server/);
    expect([phone.has("Get Pro+Sync"), phone.has(/^Pending changes/)]).toEqual([false, false]);
    await own.operator("grant", email);
    await phone.tap("Sync now");
    await phone.find("Up to date");
  } finally {
    await own.stop();
  }
});

test("a phone whose account was deleted elsewhere says so, and carries on without it", async () => {
  const { a, email } = await openPair(server);
  const phone = await launch("/account");
  await signIn(phone, email, PASSWORD);
  await phone.find("Up to date");
  await a.client.deleteAccount();

  await phone.relaunch();
  await phone.tap("Account deleted");
  await phone.find(/has been deleted, so sync has stopped/);
  await phone.tap("Carry on without an account");
  expect(phone.device.keychain.size).toBe(0);
});

test("somebody else's link names its account and waits for a yes", async () => {
  const { a, email } = await openPair(server);
  await a.client.requestMail("email-auth-request", email);
  const phone = await launch(`/account?action=email-auth&key=${server.linkFor(email).key}`);
  await phone.fill("Server address", server.url);
  await phone.tap("Sign in");
  await phone.find(new RegExp(`signs in as ${email}`));
  expect(phone.device.keychain.size).toBe(0);
  await phone.tap("Yes, sign in");
  await phone.find("Up to date");
});

test("removing everything at sign-out warns of unsent changes, and takes drafts too", async () => {
  const { email } = await openPair(server);
  const phone = await launch("/account");
  await signIn(phone, email, PASSWORD);
  await phone.find("Up to date");
  await phone.setOnline(false);
  await phone.relaunch();
  await quickAdd(phone, "Made offline");
  await phone.fill("Add a task", "Half typed");
  await phone.tap("1 change waiting");
  await phone.tap("Sign out and remove everything from this device");
  await phone.find(/1 change has not been sent/);
  await phone.tap("Remove everything");
  await phone.find("Everything was removed from this device.");
  for (const showTasks of [() => phone.tap("Back"), () => phone.relaunch()]) {
    await showTasks();
    expect((await phone.find({ role: "textbox", name: "Add a task" })).text).toBe("");
    expect(phone.has("Complete Made offline")).toBe(false);
  }
});

test("a calendar address is made, shared, opened, replaced and turned off", async () => {
  const { a, email } = await openPair(server);
  await a.add("Pay rent", { dueAt: "2027-04-01" });
  await a.sync();
  const phone = await launch("/account");
  await signIn(phone, email, PASSWORD);
  await phone.tap({ role: "button", name: /^Show in your calendar/ }, "Make address", "Share address");
  await phone.tap("Open in calendar app");
  const [first] = phone.device.sharedTexts;
  expect(await titlesAt(first)).toEqual(["Pay rent"]);
  expect(phone.device.openedUrls).toEqual([first.replace("http:", "webcal:")]);

  await phone.tap("Replace address", "Replace");
  await phone.find(/^Address replaced/);
  const second = (await phone.find(/calendar\.ics/)).text;
  await expect(titlesAt(first)).rejects.toThrow("404");
  expect(await titlesAt(second)).toEqual(["Pay rent"]);

  await phone.tap("Turn calendar off", "Turn off");
  await phone.find("Tasks with a due date, as events");
  await expect(titlesAt(second)).rejects.toThrow("404");
});

test("the calendar says what is wrong when offline, with no calendar app, and without Pro+Sync", async () => {
  const { a, email } = await openPair(server);
  const { url } = await a.client.calendarAddress.change("create");
  const phone = await launch("/account");
  await signIn(phone, email, PASSWORD);
  await phone.find(url);
  await phone.setOnline(false);
  await phone.tap("Turn calendar off", "Turn off");
  await phone.find(/may not have been done/);

  await phone.relaunch("/account");
  await phone.find("Try again");
  await phone.setOnline(true);
  phone.device.opensUrls = false;
  await phone.tap("Try again", "Open in calendar app");
  await phone.find(/^No app here opens it/);

  await server.operator("revoke", email);
  await phone.tap("Sync now");
  await phone.find("Paused until you have Pro+Sync");
  await phone.tap("Turn calendar off", "Turn off");
  await phone.find("Needs Pro+Sync");
});
