import { availableParallelism, totalmem } from "node:os";
import { z } from "zod";
import type { Mode } from "@/shared/contracts/service";

/** A problem that the operator can fix. The command prints its message, without a stack. */
export class StartupError extends Error {}

const origins = z
  .string()
  .transform((list) => list.split(",").flatMap((origin) => origin.trim() || []))
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((address) => new URL(address).origin)));

/** Each description is both the help and, after a bad value, the fix. */
const environment = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .optional()
    .describe("PostgreSQL's address, such as postgres://user:password@localhost/plantonista"),
  SECRET: z
    .string()
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10)
    .optional()
    .describe("32 or more random characters, the same for every process; make one with `openssl rand -base64 32`"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe("a port number, or 0 for any free one"),
  HOST: z.string().optional().describe("the address to listen on"),
  WORKERS: z.coerce
    .number()
    .int()
    .min(1)
    .max(16)
    .optional()
    .describe("the number of processes that serve requests, from 1 to 16"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe("the address at which people open the app, for links in e-mail"),
  TRUSTED_PROXIES: z.coerce
    .number()
    .int()
    .min(0)
    .max(10)
    .default(0)
    .describe("the number of proxies in front of this server, from 0 to 10"),
  CORS_ORIGINS: origins
    .default([])
    .describe("the other origins that may call the API, such as https://a.example,https://b.example"),
  GEOCODER_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe("the http(s) address of your Nominatim-compatible server"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe("your mail server's address, such as smtps://user:password@mail.example"),
  MAIL_FROM: z.string().optional().describe("the address that mail is sent from"),
  PIX_RAIL_MODULE: z.string().optional().describe("the path of your adapter for a bank's Pix API"),
  DATA_DIR: z.string().default("data").describe("the folder for the demo's data"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .optional()
    .describe("debug, info, warn, error or silent"),
});
type Variable = keyof typeof environment.shape;

const fixFor = (variable: Variable): string => `Set it to ${environment.shape[variable].description}.`;

export function settingsHelp(): string {
  return Object.entries(environment.shape)
    .map(([variable, { description }]) => `  ${variable.padEnd(17)}${description}`)
    .join("\n");
}

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  workers: number;
  publicUrl?: string;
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

const mostWorkersByDefault = 8;
const uploadsMb = 500;
const workerMb = 300;

/** One for each core, as far as the memory of the machine or container allows. */
function workersThatFit(): number {
  const memoryMb = Math.min(totalmem(), process.constrainedMemory() || Infinity) / 2 ** 20;
  const byMemory = Math.max(1, Math.floor((memoryMb - uploadsMb) / workerMb));
  return Math.min(availableParallelism(), byMemory, mostWorkersByDefault);
}

/** Reads and checks the environment once, at start. An empty variable counts as unset. */
export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    const bad = new Set(parsed.error.issues.map(({ path }) => path[0] as Variable));
    throw new StartupError([...bad].map((variable) => `${variable} is not usable. ${fixFor(variable)}`).join("\n"));
  }
  const env = parsed.data;
  return {
    mode,
    port: env.PORT,
    host: env.HOST ?? (mode === "live" ? "0.0.0.0" : "127.0.0.1"),
    workers: env.WORKERS ?? workersThatFit(),
    publicUrl: env.PUBLIC_URL,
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

const liveVariables = { databaseUrl: "DATABASE_URL", secret: "SECRET" } as const;

/** Refuses to go on without settings that only live mode needs, naming all that are missing at once. */
export function requireSettings<Name extends keyof typeof liveVariables>(
  settings: Settings,
  ...names: Name[]
): Record<Name, string> {
  const missing = names.filter((name) => !settings[name]).map((name) => liveVariables[name]);
  if (missing.length === 0) return settings as Record<Name, string>;
  throw new StartupError(missing.map((variable) => `${variable} is not set. ${fixFor(variable)}`).join("\n"));
}
