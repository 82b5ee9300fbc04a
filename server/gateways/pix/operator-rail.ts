import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { z } from "zod";
import type { AutomaticRail, Transfer } from "@/server/gateways/pix/automatic-rail";
import { StartupError } from "@/server/settings";
import { calendarDate, requiredText, typed } from "@/shared/contracts/fields";
import { readCnpj } from "@/shared/rules/cnpj";

const answerWithinMs = 20_000;

const states = [
  z.object({
    status: z.literal("paid"),
    reference: requiredText(100),
    amountCents: z.int32().min(0).optional(),
    paidOn: calendarDate.optional(),
  }),
  z.object({ status: z.literal("processing") }),
  z.object({ status: z.literal("rejected"), code: requiredText(40) }),
] as const;
const sendAnswer = z.discriminatedUnion("status", [...states, z.object({ status: z.literal("already_exists") })]);
const askAnswer = z.discriminatedUnion("status", [...states, z.object({ status: z.literal("not_found") })]);

/** Gives up on a call that hangs, and tells the adapter so, which can then free its connection. */
async function inTime<Result>(call: (options: { signal: AbortSignal }) => Promise<Result>): Promise<Result> {
  const giveUp = new AbortController();
  const late = new Promise<never>((_, reject) =>
    giveUp.signal.addEventListener("abort", () => reject(giveUp.signal.reason)),
  );
  const timer = setTimeout(
    () => giveUp.abort(new Error(`No answer within ${answerWithinMs / 1000} s`)),
    answerWithinMs,
  );
  try {
    return await Promise.race([call({ signal: giveUp.signal }), late]);
  } finally {
    clearTimeout(timer);
  }
}

interface Adapter extends Record<
  "send" | "ask",
  (transfer: Transfer, options: { signal: AbortSignal }) => Promise<unknown>
> {
  payers: string[];
  paysCompanies?: boolean;
}

async function createRail(path: string): Promise<{ rail: Adapter; payers: string[] }> {
  const adapter = (await import(pathToFileURL(resolve(path)).href)) as { default?: () => Promise<Adapter> };
  if (typeof adapter.default !== "function") throw new Error("its default export must be a function");
  const rail = await adapter.default();
  if (typeof rail?.send !== "function" || typeof rail.ask !== "function") {
    throw new Error("its default export must return an object with `send` and `ask`");
  }
  const payers = z.array(typed(readCnpj)).min(1).safeParse(rail.payers).data;
  if (!payers) throw new Error("`payers` must list the valid CNPJ of each organisation that it pays for");
  return { rail, payers };
}

/** The operator's adapter. An answer that is late or malformed throws, and so counts as no answer. */
export async function loadOperatorRail(path: string): Promise<AutomaticRail> {
  const { rail, payers } = await inTime(() => createRail(path)).catch((error: Error) => {
    throw new StartupError(`PIX_RAIL_MODULE: cannot use ${path}: ${error.message}`);
  });
  return {
    paysFor: (cnpj) => payers.includes(cnpj),
    paysCompanies: rail.paysCompanies === true,
    send: async (transfer) => sendAnswer.parse(await inTime((options) => rail.send(transfer, options))),
    ask: async (transfer) => askAnswer.parse(await inTime((options) => rail.ask(transfer, options))),
  };
}
