import { pino, type Logger } from "pino";
import { driverError } from "@/server/db/database";

export function createLog(level: string): Logger {
  return pino({ level, base: { pid: process.pid } });
}

/** An error without the values of the query that failed, which are personal data. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { code, constraint, message = error.message } = driverError(error);
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at "));
  return { name: error.name, message, code, constraint, frames };
}
