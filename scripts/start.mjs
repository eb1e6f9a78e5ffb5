import { build, SERVER } from "./lib/build.mjs";
import { install } from "./lib/install.mjs";
import { launch } from "./lib/run.mjs";

install();
await build();
launch([process.execPath, SERVER, ...process.argv.slice(2)]);
