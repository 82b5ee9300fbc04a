import { pino, stdTimeFunctions, type Logger } from "pino";
import { driverError } from "@/server/db/database";

export function createLog(level: string): Logger {
  return pino({
    level,
    base: { pid: process.pid },
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
  });
}

/** An error without the values of the query that failed, which are personal data. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { code, constraint, message = error.message } = driverError(error);
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at "));
  // PostgreSQL's messages of class 22 quote the value that it could not read.
  const safeMessage = code?.startsWith("22") ? message.replace(/".*"/s, "a value") : message;
  return { name: error.name, message: safeMessage, code, constraint, frames };
}
