// Builds the web app with the phone's own lists and swipes, into the given folder.
import { run } from "./run.mjs";

run("expo", ["export", "--platform", "web", "--output-dir", process.argv[2]], { PHONE_LISTS: "1" });
