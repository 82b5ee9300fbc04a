import { z } from "zod";
import type { Mode } from "@/shared/contracts/service";

/** A problem that the operator can fix. The command prints its message, without a stack. */
export class StartupError extends Error {}

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }).optional(),
  DATA_DIR: z.string().default("data"),
  SECRET: z
    .string()
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, {
      error: "must be 32 or more random characters; make one with `openssl rand -base64 32`",
    })
    .optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).max(10).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(",").map((origin) => origin.trim()))
    .pipe(z.array(z.url()))
    .default([]),
  GEOCODER_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  PIX_RAIL_MODULE: z.string().optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).optional(),
});

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  databaseUrl?: string;
  dataDir: string;
  secret?: string;
  trustedProxies: number;
  corsOrigins: string[];
  geocoderUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  pixRailModule?: string;
  logLevel: string;
}

/** Reads and checks the environment once, at start. An empty variable counts as unset. */
export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new StartupError(parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join("\n"));
  }
  const env = parsed.data;
  return {
    mode,
    port: env.PORT,
    host: env.HOST ?? (mode === "live" ? "0.0.0.0" : "127.0.0.1"),
    databaseUrl: env.DATABASE_URL,
    dataDir: env.DATA_DIR,
    secret: env.SECRET,
    trustedProxies: env.TRUSTED_PROXIES,
    corsOrigins: env.CORS_ORIGINS,
    geocoderUrl: env.GEOCODER_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    pixRailModule: env.PIX_RAIL_MODULE,
    logLevel: env.LOG_LEVEL ?? (mode === "live" ? "info" : "warn"),
  };
}
