import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { z } from "zod";
import type { AutomaticRail } from "@/server/gateways/pix/automatic-rail";
import { StartupError } from "@/server/settings";
import { requiredText, typed } from "@/shared/contracts/fields";
import { readCnpj } from "@/shared/rules/cnpj";

const answerWithinMs = 20_000;

const states = [
  z.object({ status: z.literal("paid"), reference: requiredText(100), amountCents: z.int32().min(0).optional() }),
  z.object({ status: z.literal("processing") }),
  z.object({ status: z.literal("rejected"), code: requiredText(40) }),
] as const;
const sendAnswer = z.discriminatedUnion("status", [...states, z.object({ status: z.literal("already_exists") })]);
const askAnswer = z.discriminatedUnion("status", [...states, z.object({ status: z.literal("not_found") })]);

async function inTime(call: Promise<unknown>): Promise<unknown> {
  let timer: NodeJS.Timeout | undefined;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${answerWithinMs / 1000} s`)), answerWithinMs);
  });
  return Promise.race([call, late]).finally(() => clearTimeout(timer));
}

type Adapter = Pick<AutomaticRail, "send" | "ask"> & { payers: string[] };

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
  const { rail, payers } = await createRail(path).catch((error: Error) => {
    throw new StartupError(`PIX_RAIL_MODULE: cannot use ${path}: ${error.message}`);
  });
  return {
    paysFor: (cnpj) => payers.includes(cnpj),
    send: async (transfer) => sendAnswer.parse(await inTime(rail.send(transfer))),
    ask: async (transfer) => askAnswer.parse(await inTime(rail.ask(transfer))),
  };
}
