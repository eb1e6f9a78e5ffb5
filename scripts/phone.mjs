import { networkInterfaces } from "node:os";
import { build, SERVER } from "./lib/build.mjs";
import { install } from "./lib/install.mjs";
import { EXPO_ENV, fail, launch, MOBILE, tool } from "./lib/run.mjs";

const localAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

const host = process.env.HOST || localAddress();
if (!host) fail("This computer is on no network. Join the phone's network, or set HOST to its address.");
const url = `http://${host}:${process.env.PORT || 4000}`;
const apiUrl = process.env.EXPO_PUBLIC_API_URL || url;

install();
await build();
console.log(`\nThe phone app will use ${apiUrl}`);
// Only Expo reads the keyboard.
launch([process.execPath, SERVER], { env: { HOST: host }, stdio: ["ignore", "inherit", "inherit"] });
launch([...tool("expo"), "start", ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
