// A zone with daylight saving and an offset, so that no test passes only because it ran in UTC.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };
const roots = ["<rootDir>/src", "<rootDir>/test"];
const esmOnly = "sql-template-tag|nanoid|ky|@noble";

const unit = {
  displayName: "unit",
  testEnvironment: "node",
  roots,
  testMatch: ["**/*.test.ts"],
  moduleNameMapper,
  transform: { "\\.(ts|m?js)$": "<rootDir>/test/support/esbuild-transform.js" },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
};

module.exports = { projects: [unit], testTimeout: 30_000 };
