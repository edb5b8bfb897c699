import { scrubError } from "./scrub-error";

const thrown = (message: string, stack: string, name = "TypeError") =>
  Object.assign(new Error(message), { name, stack });

test.each([
  ["V8", "    at save (http://localhost:4400/entry-1a.js:12:34)", "save (http://localhost:4400/entry-1a.js:12:34)"],
  ["V8, unnamed", "    at async http://localhost/entry.js?q=milk:1:2", "anonymous (http://localhost/entry.js:1:2)"],
  ["Hermes", "    at save (address at index.android.bundle:1:9876)", "save (index.android.bundle:1:9876)"],
  ["Safari", "save@https://tasks.example/entry.js:5:6", "save (https://tasks.example/entry.js:5:6)"],
])("a frame from %s is kept", (_, frame, kept) => {
  expect(scrubError(thrown("milk", `TypeError: milk\n${frame}`), "render").stack).toBe(
    `TypeError: render\n    at ${kept}`,
  );
});

test.each([
  ["a message", new Error("Buy milk")],
  ["a message that looks like a frame", new Error("Bad text:\n    at milk (milk.js:1:1)")],
  ["a message that was changed afterwards", Object.assign(new Error("Buy milk"), { message: "Other" })],
  ["a cause", new Error("Failed", { cause: new Error("Buy milk") })],
  ["a name", thrown("", "", "Buy milk")],
  ["the page's address", thrown("", "Error\n    at http://localhost/search?q=milk.js:1:1")],
  ["a thrown string", "Buy milk"],
  ["a thrown object", { message: "Buy milk", stack: "at milk (milk.js:1:1)" }],
])("text in %s is dropped", (_, error) => {
  const scrubbed = scrubError(error, "command");
  expect(JSON.stringify(scrubbed, Object.getOwnPropertyNames(scrubbed))).not.toContain("milk");
  expect(scrubbed.message).toBe("command");
});
