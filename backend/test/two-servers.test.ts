import { once } from "node:events";
import { connect, createServer } from "node:net";
import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test } from "vitest";
import { client, family, ids, snap, times } from "./support/client";
import { POSTGRES_URL } from "./support/databases";
import { testRaces } from "./support/races";
import { useCommand } from "./support/use-command";

/** Passes connections on to the database, until it is stopped as a database would be. */
async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far])
      sockets.add(socket.on("error", () => [near, far].forEach((each) => each.destroy())));
    near.pipe(far).pipe(near);
  });
  const start = (port) => once(relay.listen(port, "127.0.0.1"), "listening");
  const stop = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  await start(0);
  onTestFinished(stop);
  const { port } = relay.address();
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href;
  return { url, stop, restart: () => start(port) };
}

describe.skipIf(!POSTGRES_URL)("on PostgreSQL", async () => {
  const command = POSTGRES_URL && (await useCommand());
  const store = await command?.newStore();

  describe("two server processes that start together", async () => {
    const servers = command ? await Promise.all(times(2, () => command.serve(store))) : [];
    testRaces(
      servers.map(({ url }) => url),
      Date.now,
    );
  });

  test("a stopped database gives a clear error, and the same writes arrive once it is back", async () => {
    const relay = await startRelay(store.DATABASE_URL);
    const server = await command.serve({ DATABASE_URL: relay.url });
    const { owner, at } = await family(server.url);
    const queue = times(60, () => snap(1, { id: randomUUID() }));
    const flush = () => queue.map((body) => owner.outcome("POST", `${at}/responses`, body));

    const interrupted = flush();
    await Promise.race(interrupted);
    relay.stop();
    expect(new Set(await Promise.all(interrupted))).toEqual(new Set(["201", "503 database_unavailable"]));
    expect(await client(server.url).outcome("GET", "/health")).toBe("503 database_unavailable");

    await relay.restart();
    expect(new Set(await Promise.all(flush()))).toEqual(new Set(["201"]));
    expect(ids(await owner.list(`${at}/responses`))).toEqual(ids(queue));
    expect(server.output.stderr).toContain("POST /patients/:patientId/responses failed");
    expect(server.output.stderr).not.toContain(at);
  });
});
