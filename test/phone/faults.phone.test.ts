import { runInContext } from "node:vm";

import { launch } from ".";

test("whatever goes wrong inside the app fails the test", async () => {
  const phone = await launch();
  for (const [code, fault] of [
    ["expo.modules.ExpoCamera.takePictureAsync()", /No stand-in .* ExpoCamera.takePictureAsync/],
    ["new expo.modules.ExpoSQLite.NativeStatement().rewind()", /No stand-in .* NativeStatement.rewind/],
    ["setTimeout(() => { throw new Error('thrown') })", /Exception.*thrown/],
    ["console.error('logged')", /logged/],
  ]) {
    runInContext(code, phone.app.engine);
    await expect(phone.wait()).rejects.toThrow(fault);
  }
});
