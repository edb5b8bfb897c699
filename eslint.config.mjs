import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import ts from "typescript-eslint";

const services = ["workspace", "sync", "account", "billing", "transfer", "upkeep", "backups"].map(
  (name) => `core/${name}`,
);
const foundations = ["core/ports", "core/db", "core/domain"];
const layers = ["cli", "app", "features", "components", "ui", "runtime", "platform", ...services, ...foundations];
/** What the core offers to the layers above it, besides `@/core` itself. */
const entryPoints = "core/(transfer/(import|export)|backups/repair)$";

const everywhere = [
  { regex: "^react$", importNames: ["useSyncExternalStore"], message: "Use @/use-store, which hidden screens need." },
  { regex: "^lucide-react-native$", allowTypeImports: true, message: "Import lucide-react-native/icons/<name>." },
  { regex: "^date-fns$", allowTypeImports: true, message: "Import date-fns/<function>: Metro bundles whole modules." },
  {
    regex: `^(\\.\\./)+(${layers.join("|").replaceAll("core/", "")})/`,
    message: "Reach another layer through the @/ alias.",
  },
];

const noReactNative = [
  { regex: "^(react|expo|@expo|@react-native)", message: "The core runs anywhere: take this as a port." },
  { regex: "^@/core$", message: "That is the way in from outside: import the module itself." },
];

/** Holds the files of one layer to the layers that they may import. */
function layer(name, allowed, extra = []) {
  const forbidden = layers.filter((other) => other !== name && !allowed.includes(other));
  const oneWay = {
    regex: `^@/(?!${entryPoints})(${forbidden.join("|")})(/|$)`,
    message: `${name} may import: ${allowed.join(", ")}.`,
  };
  return {
    files: [`src/${name}/**`],
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns: [...everywhere, oneWay, ...extra] }] },
  };
}

/** `wayOut` starts a relative import that would leave the feature from these files. */
function features(files, wayOut) {
  const apart = {
    regex: `^(@/features/|${wayOut})`,
    message: "Features never import each other: share through components.",
  };
  return { ...layer("features", ["components", ...belowScreens], [apart]), files: [files] };
}

const laxDates = "Hermes takes month 13 and hour 25: use parseIsoInstant, or date-fns/parseISO.";
const lacking = (object, ...names) => names.map((property) => ({ object, property, message: "Hermes lacks it." }));

/** What works on Node and in a browser, and goes wrong on a phone. */
const hermes = {
  "no-restricted-globals": ["error", { name: "Temporal", message: "Hermes lacks it." }],
  "no-restricted-properties": [
    "error",
    { object: "Date", property: "parse", message: laxDates },
    { property: "toSorted", message: "Hermes lacks it." },
    ...lacking("Object", "groupBy"),
    ...lacking("Map", "groupBy"),
    ...lacking("Intl", "DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector: "NewExpression[callee.name=Date] > :matches(TemplateLiteral, Literal[value=type(string)])",
      message: laxDates,
    },
    {
      selector: "Program:has(Identifier[name=groups]) MemberExpression[property.name=matchAll]",
      message: "Hermes' matchAll drops named groups: call exec in a loop.",
    },
  ],
};

const belowScreens = ["ui", "runtime", "core/domain"];

export default defineConfig(
  globalIgnores(["dist", "dist-cli", ".cache", ".expo", "android", "ios", "server", "test-results"]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-undef": "off",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.js", "test/**", "**/*.test.*"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["src/**"], rules: { "no-console": "error" } },
  { files: ["src/**"], ignores: ["**/*.test.*", "**/*.web.*", "src/cli/**"], rules: hermes },
  { files: ["src/{app,features,components,ui,runtime}/**"], extends: [reactHooks.configs.flat.recommended] },
  // A hook that the React Compiler skips gives a new result each time, and every row that uses it renders again.
  { files: ["src/{components,ui,runtime}/**"], rules: { "react-hooks/todo": "error" } },
  layer("app", ["features", "ui"]),
  features("src/features/**", "\\.\\./"),
  features("src/features/*/*/*", "\\.\\./\\.\\./"),
  layer("components", belowScreens),
  layer("ui", [], [{ regex: "^@/core", message: "The kit knows nothing of tasks." }]),
  layer("runtime", ["platform", "core/ports", "core/domain"]),
  layer("cli", ["platform", "core/ports", "core/domain"]),
  layer("platform", foundations),
  layer("core", [...services, ...foundations], noReactNative),
  layer("core/db", foundations, noReactNative),
  layer("core/domain", [], noReactNative),
);
