import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import ts from "typescript-eslint";

const services = ["workspace", "sync", "account", "billing", "transfer"];
const layers = ["app", "features", "components", "ui", "runtime", ...services, "db", "domain", "platform"];

const everywhere = [
  { regex: "^react$", importNames: ["useSyncExternalStore"], message: "Use @/use-store, which hidden screens need." },
  { regex: "^lucide-react-native$", allowTypeImports: true, message: "Import lucide-react-native/icons/<name>." },
  { regex: "^date-fns$", allowTypeImports: true, message: "Import date-fns/<function>: Metro bundles whole modules." },
  { regex: `^(\\.\\./)+(${layers.join("|")})(/|$)`, message: "Reach another layer through the @/ alias." },
];

const noReactNative = [
  { regex: "^(react|expo|@expo|@react-native)", message: "Services run anywhere: take this as an argument." },
  { regex: "^@/platform/(?!.*\\.types$)", message: "Only runtime picks a platform module; import its .types file." },
];

/** Holds the files of one layer to the layers that they may import. */
function layer(name, allowed, extra = []) {
  const forbidden = layers.filter((other) => other !== name && !allowed.includes(other));
  const oneWay = { regex: `^@/(${forbidden.join("|")})(/|$)`, message: `${name} may import: ${allowed.join(", ")}.` };
  return {
    files: [`src/${name}/**`],
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns: [...everywhere, oneWay, ...extra] }] },
  };
}

const belowScreens = ["ui", "runtime", ...services, "domain"];

export default defineConfig(
  globalIgnores(["dist", ".cache", ".expo", "android", "ios", "server", "test-results"]),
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
  { files: ["src/{app,features,components,ui,runtime}/**"], extends: [reactHooks.configs.flat.recommended] },
  // A hook that the React Compiler skips gives a new result each time, and every row that uses it renders again.
  { files: ["src/{components,ui,runtime}/**"], rules: { "react-hooks/todo": "error" } },
  layer("app", ["features", "ui"]),
  layer(
    "features",
    ["components", ...belowScreens],
    [{ regex: "^(@/features/|\\.\\./)", message: "Features never import each other: share through components." }],
  ),
  layer("components", belowScreens),
  layer("ui", []),
  layer("runtime", [...services, "db", "domain", "platform"]),
  ...services.map((name) => layer(name, [...services, "db", "domain", "platform"], noReactNative)),
  layer("db", ["domain"], noReactNative),
  layer("domain", [], noReactNative),
  layer("platform", ["db", "domain"]),
);
