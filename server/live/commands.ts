import { createInterface } from "node:readline";
import { z } from "zod";
import { connect } from "@/server/db/connect";
import { refusalAnswer } from "@/server/http/answer";
import { validated } from "@/server/http/read-input";
import { assembleLive } from "@/server/live/start-live";
import { createLog } from "@/server/log";
import { issueResetCode } from "@/server/services/accounts/password-reset";
import { createUser } from "@/server/services/accounts/sign-in";
import type { Context } from "@/server/services/context";
import { Refused } from "@/server/services/refused";
import { requireSettings, StartupError, type Settings } from "@/server/settings";
import { email, newPassword, personName } from "@/shared/contracts/accounts";
import type { RefusalBody } from "@/shared/contracts/fields";

export function inWords(refused: Refused): string {
  const { message, fields } = refusalAnswer(refused, "en").body as RefusalBody;
  const reasons = Object.entries(fields ?? {}).map(([field, reason]) => `${field}: ${reason}`);
  return reasons.join("\n") || message;
}

/** Runs one act on the live database, beside any servers that are using it. */
export async function onLiveDatabase(settings: Settings, act: (ctx: Context) => Promise<string>): Promise<string> {
  const { ctx, connection } = await assembleLive({ ...settings, pixRailModule: undefined });
  try {
    return await act(ctx);
  } catch (error) {
    throw error instanceof Refused ? new StartupError(inWords(error)) : error;
  } finally {
    await connection.close();
  }
}

/** From a pipe, the first line. At a terminal it is typed twice, unseen: readline is given no output to echo to. */
async function readPassword(): Promise<string> {
  const { isTTY } = process.stdin;
  const reader = createInterface({ input: process.stdin, terminal: isTTY });
  const lines = reader[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string> => {
    if (isTTY) process.stderr.write(prompt);
    const { value } = await lines.next();
    if (isTTY) process.stderr.write("\n");
    if (value === undefined) throw new StartupError("No password was given. Type it when asked, or pipe it in.");
    return value;
  };
  try {
    const password = await ask("Password: ");
    if (isTTY && password !== (await ask("Again: "))) throw new StartupError("The passwords differ. Try again.");
    return password;
  } finally {
    reader.close();
  }
}

export async function migrate(settings: Settings): Promise<string> {
  const { databaseUrl } = requireSettings(settings, "databaseUrl");
  const connection = await connect({ url: databaseUrl, use: "live" }, createLog(settings.logLevel));
  await connection.close();
  return "The database is up to date.";
}

export function addReviewer(settings: Settings, given: { email: string; name: string }): Promise<string> {
  return onLiveDatabase(settings, async (ctx) => {
    const person = validated(z.object({ email, name: personName }), given);
    const { password } = validated(z.object({ password: newPassword }), { password: await readPassword() });
    await createUser(ctx, { ...person, password, role: "reviewer", phone: "" });
    return `${person.email} can now sign in as a reviewer.`;
  });
}

export function resetCode(settings: Settings, givenEmail: string): Promise<string> {
  return onLiveDatabase(settings, async (ctx) => {
    const issued = await issueResetCode(ctx, givenEmail);
    if (!issued) throw new StartupError(`No account has the e-mail ${givenEmail}. Check its spelling with its owner.`);
    return `${issued.code}\nIt works once, until ${issued.expiresAt.toISOString()}, on the app's screen for a forgotten password.`;
  });
}
