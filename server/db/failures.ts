import { driverError } from "@/server/db/database";

const unreachable =
  /^(E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|08...|57P0[123]|57014|53300)$/;
// The driver gives these no code.
const cutOff =
  /^(Connection terminated|Query read timeout|timeout expired|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function reasonOf(error: unknown): { code: string; message: string } {
  const own = error as { code?: string; message?: string } | undefined;
  const { code = own?.code ?? "", message = own?.message ?? "" } = driverError(error);
  return { code, message };
}

/** The database is down, restarting, full or too slow: nothing is wrong with the request, and a retry may succeed. */
export function isOutage(error: unknown): boolean {
  const { code, message } = reasonOf(error);
  return unreachable.test(code) || cutOff.test(message);
}

function fixFor(error: unknown): string {
  const { code, message } = reasonOf(error);
  if (isOutage(error)) return "Start PostgreSQL, or correct the host and port in DATABASE_URL.";
  if (code.startsWith("28") || message.startsWith("SASL")) return "Correct the user and password in DATABASE_URL.";
  if (code === "3D000") return "Create it with `createdb`, or correct its name in DATABASE_URL.";
  if (code === "42501") return "Make the user in DATABASE_URL the owner of the database.";
  if (code === "0A000" || code === "58P01")
    return "Install PostgreSQL's contrib modules, which hold btree_gist and pg_trgm.";
  if (code === "42P07") return "It holds another program's tables: point DATABASE_URL at a new, empty database.";
  if (code === "25006") return "Point DATABASE_URL at the primary server, not a read-only copy.";
  return "Check DATABASE_URL, its `sslmode` included, and PostgreSQL's own log.";
}

/** Why a database could not be opened and what to do about it, without the password in its address. */
export function explainOpenFailure(url: string, error: unknown): string {
  const { host, pathname } = new URL(url);
  const { code, message } = reasonOf(error);
  return `Cannot use the database at ${host}${pathname}: ${message || code}.\n${fixFor(error)}`;
}
