const { execFileSync } = require("node:child_process");

/** Builds the bundle that most tests run, which each of Jest's workers would otherwise do for itself. */
module.exports = () => {
  execFileSync(process.execPath, [require.resolve("../../../scripts/phone/bundle.mjs"), process.env.PHONE ?? "ios"]);
};
