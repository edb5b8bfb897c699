// A zone with daylight saving and an offset, so that no test passes only because it ran in UTC.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
  // Jest 29 cannot follow this package's wildcard exports.
  "^chrono-node/en$": "<rootDir>/node_modules/chrono-node/dist/cjs/locales/en",
};
const roots = ["<rootDir>/src", "<rootDir>/test"];
const esmOnly = "sql-template-tag|nanoid|ky|@noble|yoga-layout";

const unit = {
  displayName: "unit",
  testEnvironment: "node",
  roots,
  testMatch: ["**/*.test.ts", "!**/*.phone.test.ts"],
  moduleNameMapper,
  transform: { "\\.(ts|m?js)$": "<rootDir>/test/support/esbuild-transform.js" },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
};

const phone = {
  ...unit,
  displayName: "phone",
  testMatch: ["**/*.phone.test.ts"],
  globalSetup: "<rootDir>/test/phone/jest/build-first.js",
  setupFilesAfterEnv: ["<rootDir>/test/phone/jest/after-each.ts"],
};

function native(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = ["<rootDir>/test/support/native-transform.js", { platform }];
  const untranspiled = `react-native|newrelic|@react-native|expo|@expo|standard-navigation|lucide|gifted-charts-core|${esmOnly}`;
  return {
    ...preset,
    displayName: platform,
    roots,
    testMatch: ["**/*.test.tsx"],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    resolver: "<rootDir>/test/support/native-resolver.js",
    transform: { ...preset.transform, "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled}))`, ...preset.transformIgnorePatterns.slice(1)],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-setup.ts"],
  };
}

module.exports = { projects: [unit, phone, native("ios"), native("android")], testTimeout: 120_000 };
