import { failureWords } from "./failure";
import { program } from "./program";
import { remark } from "./terminal/output";

function fail(error: NodeJS.ErrnoException): void {
  // A reader such as `head` may go away early.
  if (error.code === "EPIPE") return;
  remark(failureWords(error));
  process.exitCode = 1;
}

process.stdout.on("error", fail);
const running = process.argv.length > 2 ? program.parseAsync() : import("./serve/serve").then(({ serve }) => serve());
running.catch(fail);
