import { z } from "zod";
import { route } from "@/shared/contracts/route";

export const modes = ["demo", "stand-in", "live"] as const;
export type Mode = (typeof modes)[number];

/** Every answer carries the server's clock in this header. The app keeps time by it, not by the phone's. */
export const serverTimeHeader = "x-server-time";

export const health = route({
  method: "get",
  path: "/health",
  summary: "Whether the process is up, and how it was started",
  role: "anyone",
  output: z.object({ status: z.literal("ok"), mode: z.enum(modes) }),
});

export const readiness = route({
  method: "get",
  path: "/health/ready",
  summary: "Whether the database answers",
  role: "anyone",
  output: z.object({ status: z.literal("ready") }),
});

export const openApiDocument = route({
  method: "get",
  path: "/openapi.json",
  summary: "This API as an OpenAPI document",
  role: "anyone",
  output: z.record(z.string(), z.unknown()),
});
