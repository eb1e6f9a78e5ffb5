import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** These folders hold files whose names change with their contents. */
const HASHED = /^(_expo|assets)\//;

/** npm gives packed files one fixed date, so a validator could match a page from an earlier release. */
const ALWAYS_FRESH = { cacheControl: false, etag: false, lastModified: false };

const SELF = "'self'";

/** Serves the web build. Any page address gets `index.html`, and the app routes from there. */
export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    index: false,
    acceptRanges: false,
  });
  await app.register(helmet, {
    global: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, "data:"],
        baseUri: [SELF],
        formAction: [SELF],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  app.get<{ Params: { "*": string } }>("/*", { schema: { hide: true } }, (request, reply) => {
    const path = request.params["*"];
    void reply.header("vary", "accept, accept-encoding");
    if (HASHED.test(path)) return reply.sendFile(path, { maxAge: "1y", immutable: true });
    const isPage = path === "" || path === "index.html" || request.headers.accept?.includes("text/html");
    if (!isPage) return reply.sendFile(path);
    reply.helmet();
    return reply.header("cache-control", "no-cache").sendFile("index.html", ALWAYS_FRESH);
  });
}
