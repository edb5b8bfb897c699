#!/usr/bin/env node
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { builtApp, serveApp } from "./app-server.mjs";
import { dataFolder } from "./data-folder.mjs";

const backupFolder = join(dataFolder(), "browser-backups");

const USAGE = `Usage: updraft [--help | --version]

Serves the Updraft web app at http://localhost:4400, or on the port in PORT.
Tasks are kept by the browser, separately for each address.
A daily export of them goes to ${backupFolder}. Set UPDRAFT_HOME to move it.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

async function serve(port) {
  if (!/^\d+$/.test(port) || port < 1 || port > 65535) fail(`PORT must be a number from 1 to 65535, not "${port}".`);
  if (!existsSync(builtApp)) fail("The app is not built. Run `npm start` in its checkout.");
  await serveApp(Number(port), builtApp, backupFolder).catch((error) =>
    fail(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what is using it, or set PORT; a browser keeps separate tasks for each port.`
        : `Could not listen on port ${port}: ${error.message}`,
    ),
  );
  console.log(`Updraft is at http://localhost:${port}`);
}

const [argument] = process.argv.slice(2);
if (argument === undefined) await serve(process.env.PORT || "4400");
else if (argument === "--help" || argument === "-h") console.log(USAGE);
else if (argument === "--version")
  console.log(JSON.parse(readFileSync(new URL("../package.json", import.meta.url))).version);
else fail(`Unknown argument "${argument}".\n\n${USAGE}`);
