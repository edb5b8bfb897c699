import { ToastQueue, type ShownToast } from "./toast-queue";

const withAction = (label: string) => ({ actions: [{ label, onPress() {} }] });
const UNDO = withAction("Undo");
const wait = (seconds: number) => jest.advanceTimersByTime(seconds * 1000);

let queue: ToastQueue;
let current: ShownToast | null;
const shown = () => current && current.toast.message + (current.waiting ? ` +${current.waiting}` : "");

beforeEach(() => {
  jest.useFakeTimers();
  queue = new ToastQueue((next) => (current = next));
  queue.enterScreen("/", false);
});
afterEach(() => jest.useRealTimers());

test("an error covers an Undo, which comes back with the time that it had left", () => {
  queue.add("Completed", false, UNDO);
  wait(1);
  queue.add("The disk is full", true);
  expect(shown()).toBe("The disk is full +1");
  wait(12 + 6.9);
  expect(shown()).toBe("Completed");
  wait(0.1);
  expect(shown()).toBeNull();
});

test.each([
  [1, "The disk is full"],
  [4, null],
])("an error that is covered after %d s comes back only if there was no time to read it", (seconds, afterwards) => {
  queue.add("The disk is full", true);
  wait(seconds);
  queue.add("Completed", false, UNDO);
  expect(current?.toast.message).toBe("Completed");
  wait(8);
  expect(shown()).toBe(afterwards);
});

test("an offer goes before the report of the same command, and behind that of the next", () => {
  queue.add("Not tracked", false, { key: "offer", ...withAction("Get Pro") });
  queue.add("Added", false, UNDO);
  expect(shown()).toBe("Not tracked +1");
  queue.showNext();
  expect(shown()).toBe("Added +1");
  queue.showNext();
  wait(1);
  queue.add("Completed", false, UNDO);
  expect(shown()).toBe("Completed +1");
});

test("reminders wait for an Undo, keep their order, and never hide the next one", () => {
  queue.add("Completed", false, UNDO);
  for (const key of ["First", "Second"]) queue.add(key, false, { key, pinned: true });
  expect(shown()).toBe("Completed +2");
  wait(3600);
  expect(shown()).toBe("First +1");
  queue.add("Deleted", false, UNDO);
  expect(shown()).toBe("Deleted +2");
  queue.dismiss();
  queue.dismiss("First");
  expect(shown()).toBe("Second");
});

test("an offer that nobody answers does not hold up a reminder", () => {
  queue.add("A new version", false, { key: "update", duration: Infinity, ...withAction("Update") });
  queue.add("Due now", false, { key: "reminder", pinned: true });
  expect(shown()).toBe("Due now +1");
});

test("a toast stays with its screen, where its time runs on, and an error shows on every screen", () => {
  queue.add("Completed", false, UNDO);
  wait(1);
  queue.enterScreen("/more", false);
  expect(shown()).toBeNull();
  queue.add("The disk is full", true);
  wait(1);
  queue.enterScreen("/", false);
  expect(shown()).toBe("The disk is full +1");
  queue.enterScreen("/more", false);
  wait(6);
  queue.enterScreen("/", false);
  expect(shown()).toBe("The disk is full");
});

test("a toast follows from the editor, and to the screen that its command opens", () => {
  queue.enterScreen("/task/1", true);
  queue.add("Changes saved", false, UNDO);
  wait(2);
  queue.enterScreen("/search", false);
  expect(shown()).toBe("Changes saved");
  queue.add("Imported", false, UNDO);
  queue.enterScreen("/", false);
  expect(shown()).toBe("Imported");
});

test("a toast stays under the pointer, and for a moment after", () => {
  queue.add("Completed", false, UNDO);
  wait(7.9);
  queue.hold(true);
  wait(60);
  queue.hold(false);
  wait(2.9);
  expect(shown()).toBe("Completed");
  wait(0.1);
  expect(shown()).toBeNull();
});
