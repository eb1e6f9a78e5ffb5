import { testRaces } from "./support/races";
import { useServer } from "./support/server";

const server = await useServer();

testRaces([server.url], server.clock.now);
