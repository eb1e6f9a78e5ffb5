import { afterAll, afterEach, beforeEach, expect } from "vitest";
import { startStandIn, type StandInOptions } from "../stand-in";
import { freshDatabase } from "./databases";

/** Wednesday 3 March 2027, 10:00 in New York. */
export const NOW = Date.parse("2027-03-03T10:00:00-05:00");
export const TODAY = "2027-03-03";

/** One stand-in for a test file. Each test starts at `NOW`, and fails if the server logged a fault. */
export async function useServer(options: StandInOptions = {}) {
  const database = await freshDatabase();
  const server = await startStandIn({ now: NOW, frozen: true, databaseUrl: database.url, ...options });
  beforeEach(() => server.clock.set(NOW));
  afterEach(() => expect(server.logs.splice(0)).toEqual([]));
  afterAll(async () => {
    await server.close();
    await database.drop();
  });
  const { paths } = (await server.app.inject("/openapi.json")).json();
  return { ...server, paths, travelTo: (instant) => server.clock.set(Date.parse(instant)) };
}
