import { errorSchema } from "@focus/core";
import { create, isAxiosError, type CreateAxiosDefaults } from "axios";
import type { ZodType } from "zod";
import { AppError, deviceError } from "./errors";

export interface Call {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  url: string;
  data?: object;
  params?: object;
}

export interface Api {
  send(call: Call): Promise<void>;
  /** Sends, and checks the reply against its schema. */
  read<T>(call: Call, schema: ZodType<T>): Promise<T>;
}

export type Connection = Pick<CreateAxiosDefaults, "baseURL" | "adapter">;

const TIMEOUT_MS = 30_000;

export function createApi(connection: Connection, session?: { token: string; onEnded: () => void }): Api {
  const headers = session ? { Authorization: `Bearer ${session.token}` } : {};
  const http = create({ ...connection, headers, timeout: TIMEOUT_MS });

  async function request(call: Call): Promise<{ status: number; data: unknown }> {
    try {
      return await http.request(call);
    } catch (error) {
      const reply = isAxiosError(error) ? error.response : undefined;
      const body = errorSchema.safeParse(reply?.data).data;
      // A reply that is not the server's own (a proxy's page) says nothing about the request.
      if (!reply || !body) throw deviceError("offline");
      if (reply.status === 401) session?.onEnded();
      throw new AppError(body, reply.status);
    }
  }

  return {
    async send(call) {
      const { status, data } = await request(call);
      // A Wi-Fi sign-in page answers 200 with HTML, which must not pass for a saved write.
      if (status !== 204 && typeof data !== "object") throw deviceError("offline");
    },
    async read(call, schema) {
      const parsed = schema.safeParse((await request(call)).data);
      if (!parsed.success) throw deviceError("offline");
      return parsed.data;
    },
  };
}
