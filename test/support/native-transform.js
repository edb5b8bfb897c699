const { createTransformer: createBabel } = require("babel-jest").default;
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const hashOf = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const SETUP_FILES = [__filename, require.resolve("../../babel.config.js"), require.resolve("../../package-lock.json")];
const setup = hashOf(...SETUP_FILES.map((file) => readFileSync(file)));

/** Babel as Metro runs it for the phones. Jest keeps a cache for each preset; this one serves both. */
exports.createTransformer = ({ platform }) => {
  const [forOurs, forLibraries] = [false, true].map((isNodeModule) =>
    createBabel({
      caller: { name: "metro", bundler: "jest", engine: "hermes", platform, isNodeModule, supportsReactCompiler: true },
      plugins: ["@babel/plugin-transform-dynamic-import"],
    }),
  );
  // Outside production, the platform's one effect on the code is to replace `process.env.EXPO_OS`.
  const getCacheKey = (source, path, { instrument }) =>
    hashOf(setup, path, source, instrument, source.includes("EXPO_OS") && platform);

  function transform(source, path, options) {
    const folder = join(options.config.cacheDirectory, "native-transforms");
    const file = join(folder, getCacheKey(source, path, options));
    if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));

    const result = (path.includes("node_modules") ? forLibraries : forOurs).process(source, path, options);
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
    renameSync(`${file}.${process.pid}`, file);
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transform };
};
