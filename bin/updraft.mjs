#!/usr/bin/env node
// `npm run build` makes this from src/cli.
import "../dist-cli/main.mjs";
