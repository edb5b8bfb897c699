import { join } from "node:path";

import { Refusal } from "@/core/domain/refusal";

import { dataFolder } from "../device/data-folder";
import { print } from "../terminal/output";
import { serveApp } from "./app-server";

/** From dist-cli, where this is bundled. */
const BUILT_APP = join(__dirname, "../dist");

export async function serve(): Promise<void> {
  const port = process.env.PORT || "4400";
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65535)
    throw new Refusal(`PORT must be a number from 1 to 65535, not "${port}".`);
  await serveApp(Number(port), BUILT_APP, join(dataFolder(), "browser-backups")).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Refusal(
        error.code === "EADDRINUSE"
          ? `Port ${port} is in use. Stop what is using it, or set PORT; a browser keeps separate tasks for each port.`
          : `Could not listen on port ${port}: ${error.message}`,
      );
    },
  );
  print([`Updraft is at http://localhost:${port}`]);
}
