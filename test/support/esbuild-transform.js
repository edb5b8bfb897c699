const { transformSync } = require("esbuild");

/** Jest's transform: many times quicker than Babel. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? "js",
      jsx: "automatic",
      format: "cjs",
      target: "node20",
      supported: { "dynamic-import": false },
      sourcemap: "inline",
    }),
};
