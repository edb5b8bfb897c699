import type * as Adapter from "@/platform/sqlite/sqlite";
import type * as SharedServices from "@/runtime/shared-services";
import { launch } from "@test/phone";

import { CONTRACT, runCase } from "./contract";

test("the phone's SQLite keeps the contract of every adapter", async () => {
  const phone = await launch();
  const { databaseFile } = phone.app.modules.require<typeof Adapter>("src/platform/sqlite/sqlite.ts");
  const { withDatabaseClosed } = phone.app.modules.require<typeof SharedServices>("src/runtime/shared-services.ts");
  await phone.inApp(() =>
    withDatabaseClosed(async () => {
      await databaseFile.remove();
      for (const [name, { expected }] of Object.entries(CONTRACT))
        expect({ [name]: await runCase(name, databaseFile) }).toEqual({ [name]: expected });
    }),
  );
});
