import { ERROR_CODES } from "@focus/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { dump } from "./support/databases";
import { aim, fullRecord, routesOf, validBodies } from "./support/record";
import { useServer } from "./support/server";

const server = await useServer();
const routes = routesOf(server);

/** No field of any route takes these. */
const NEVER_VALID = [{ a: 1 }, [[]], -1, 1e21, 0.5, "x".repeat(600)];
/** Some fields take these, and no database or library may choke on them. */
const AWKWARD = [
  ...[
    null,
    true,
    0,
    2 ** 31,
    [],
    "",
    " ",
    "a\u0000b",
    "\ud800",
    "'; drop table users; --",
    "__proto__",
    "%",
    "../..",
  ],
  ...["2027-02-30", "0000-01-01", "1900-01-01", "2199-12-31", "24:00", "2000-01-01T00:00:00+23:59", "+03:00"],
  ...["2199-12-31T23:59:59.999999Z", "00000000-0000-0000-0000-000000000000", "Etc/GMT+12", "AAAAAAAA"],
];

function fieldsOf(route) {
  const [method, path] = route.split(" ");
  const { requestBody, parameters = [] } = server.paths[path][method.toLowerCase()];
  return {
    body: Object.keys(requestBody?.content["application/json"].schema.properties ?? {}),
    query: parameters.filter((each) => each.in === "query").map((each) => each.name),
  };
}

const inject = (world, method, url, payload = undefined, type = "application/json") =>
  server.app.inject({
    method,
    url,
    payload,
    headers: { authorization: `Bearer ${world.owner.token}`, "content-type": type },
  });

function expectRefusal(reply, what) {
  expect(Math.floor(reply.statusCode / 100), what).toBe(4);
  expect(ERROR_CODES).toContain(reply.json().code);
}

test("a wrong value in any field of any route gets a 400 that names the field, and nothing is stored", async () => {
  const world = await fullRecord(server);
  const before = await dump(server.db);
  for (const route of routes) {
    for (const field of fieldsOf(route).body) {
      for (const value of NEVER_VALID) {
        const reply = await inject(world, ...aim(route, world), {
          ...validBodies(world)[route],
          [field]: value,
        });
        const expected = { code: "invalid_input", field, message: expect.stringMatching(`^${field}: .`) };
        expect([reply.statusCode, reply.json()], `${route} ${field}`).toEqual([400, expected]);
      }
    }
  }
  expect(await dump(server.db)).toEqual(before);
});

test("a body that is not a JSON object, or a path that is not an id, gets a 4xx", async () => {
  const world = await fullRecord(server);
  for (const route of routes) {
    const [method, path] = aim(route, world);
    if (fieldsOf(route).body.length > 0) {
      for (const body of [
        "{",
        "null",
        "[]",
        '"text"',
        '{"__proto__":{"a":1}}',
        "[".repeat(8_000),
        Buffer.from([0xff, 0]),
      ]) {
        expectRefusal(await inject(world, method, path, body), `${route} ${body}`);
      }
      for (const type of ["text/plain", "application/xml", ";;"])
        expectRefusal(await inject(world, method, path, "{}", type), route);
    }
    for (const id of route.includes("{") ? ["x", "%00", "%ff", "9".repeat(500)] : []) {
      const url = route.split(" ")[1].replace(/\{\w+\}/g, id);
      expectRefusal(await inject(world, method, url, validBodies(world)[route]), `${method} ${url}`);
    }
  }
});

test.each(routes.filter((route) => Object.values(fieldsOf(route)).flat().length > 0))(
  "generated input never makes %s fail",
  async (route) => {
    const world = await fullRecord(server);
    const [method, path] = aim(route, world);
    const { body, query } = fieldsOf(route);
    const fields = [...body, ...query];
    const generated = fc.dictionary(
      fc.constantFrom(...fields),
      fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }), fc.constantFrom(...AWKWARD)),
      { maxKeys: 3 },
    );
    const examples = fields.flatMap((field) => AWKWARD.map((value) => [{ [field]: value }]));
    await fc.assert(
      fc.asyncProperty(generated, async (changes) => {
        const reply =
          body.length > 0
            ? await inject(world, method, path, { ...validBodies(world)[route], ...changes })
            : await inject(
                world,
                method,
                `${path}?${new URLSearchParams(Object.entries(changes).map(([key, value]) => [key, typeof value === "string" ? value : JSON.stringify(value)]))}`,
              );
        if (reply.statusCode >= 300) expectRefusal(reply, reply.body);
      }),
      { seed: 1, examples, numRuns: examples.length + 40 },
    );
  },
);
