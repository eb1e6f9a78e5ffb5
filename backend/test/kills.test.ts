import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays } from "@focus/core";
import { expect, test } from "vitest";
import { inspectStore } from "../src/db/open";
import { storeOf } from "../src/settings";
import { seededRandom } from "./stand-in";
import { client, daily, family, ids, snap, times } from "./support/client";
import { useCommand } from "./support/use-command";

const command = await useCommand();

test(
  "50 kills during writes lose no acknowledged write, and leave none half done",
  { timeout: 600_000 },
  async () => {
    const store = await command.newStore();
    let server = await command.serve(store);
    const { owner, at } = await family(server.url);
    const anchorDate = "1990-01-01";
    const { id: taskId } = await owner.post(`${at}/tasks`, daily({ points: 1, anchorDate }));
    const random = seededRandom(1);
    const acknowledged = [];
    let day = 0;

    async function writeUntilKilled(writer, onFirstReply) {
      for (let count = 0; count < 50; count++) {
        const [collection, body] =
          count % 2
            ? ["responses", snap()]
            : ["completions", { taskId, occurrenceDate: addDays(anchorDate, day++) }];
        const reply = await writer
          .send("POST", `${at}/${collection}`, { ...body, id: randomUUID() })
          .catch(() => null);
        if (!reply) return "interrupted";
        onFirstReply();
        expect(reply.status).toBe(201);
        acknowledged.push(reply.body.id);
      }
    }

    for (let kill = 0; kill < 50; kill++) {
      if (kill > 0) server = await command.serve(store);
      let writers;
      await new Promise((resolve) => {
        writers = times(4, () => writeUntilKilled(client(server.url, owner.token), resolve));
      });
      await sleep(random() * 25);
      await server.stop("SIGKILL");
      expect(await Promise.all(writers)).toContain("interrupted");
    }

    const { db } = await inspectStore(storeOf(store));
    const [completions, responses, [patient]] = await Promise.all(
      ["completions", "responses", "patients"].map((table) => db.selectFrom(table).selectAll().execute()),
    );
    await db.destroy();
    expect(ids([...completions, ...responses])).toEqual(expect.arrayContaining(acknowledged));
    expect(patient.pointsBalance).toBe(completions.length);
  },
);
