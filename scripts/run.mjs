import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync, statSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

const optionsWith = (env) => ({
  cwd: root,
  shell: process.platform === "win32",
  env: {
    ...process.env,
    PATH: join(root, "node_modules", ".bin") + delimiter + process.env.PATH,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...env,
  },
});

/** Runs a command in the project's root, and ends this process if it fails. */
export function run(command, args = [], env = {}) {
  const { status, error } = spawnSync(command, args, { ...optionsWith(env), stdio: "inherit" });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** The same for several `[command, args]` at once. The first prints as it goes, and the others after it. */
export async function runTogether(...commands) {
  const runs = commands.map(async ([command, args = []], index) => {
    const child = spawn(command, args, { ...optionsWith(), stdio: index === 0 ? "inherit" : "pipe" });
    const output = [];
    for (const stream of [child.stdout, child.stderr]) stream?.on("data", (part) => output.push(part));
    const [status] = await once(child, "close");
    return { status, output };
  });
  const results = await Promise.all(runs);
  await new Promise((written) => process.stdout.write(Buffer.concat(results.flatMap(({ output }) => output)), written));
  if (results.some(({ status }) => status !== 0)) process.exit(1);
}

export function filesUnder(folder) {
  return readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .sort();
}
