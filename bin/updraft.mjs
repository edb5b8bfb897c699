#!/usr/bin/env node
// `npm run build` makes this from src/cli. `require` loads it sooner than `import` would.
process.getBuiltinModule("node:module").createRequire(import.meta.url)("../dist-cli/launch.js");
