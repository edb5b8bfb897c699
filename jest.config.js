// A zone with daylight saving and an offset, so that no test passes only because it ran in UTC.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
  // Jest 29 cannot follow this package's wildcard exports.
  "^chrono-node/en$": require.resolve("chrono-node/en"),
};
const roots = ["<rootDir>/src", "<rootDir>/test"];
const esmOnly = "sql-template-tag|nanoid|ky|@noble|yoga-layout";

const unit = {
  displayName: "unit",
  testEnvironment: "node",
  roots,
  testMatch: ["**/*.test.ts?(x)", "!**/*.phone.test.ts"],
  moduleNameMapper,
  globalSetup: "<rootDir>/test/support/build-cli.js",
  transform: { "\\.(tsx?|m?js)$": "<rootDir>/test/support/esbuild-transform.js" },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
};

const phone = {
  ...unit,
  displayName: "phone",
  testMatch: ["**/*.phone.test.ts"],
  globalSetup: "<rootDir>/test/phone/jest/build-first.js",
  setupFilesAfterEnv: ["<rootDir>/test/phone/jest/after-each.ts"],
};

module.exports = { projects: [unit, phone], testTimeout: 120_000 };
