import { playBank, type BankReply } from "@/server/demo/pretend-bank";
import { formWith, usualShift } from "./cast";
import { approved } from "./payouts";

export const typedAccount = { bankCode: "1", branch: "1234-5", account: "67.890-x", agreement: "000123456" };

/** An organisation that pays by file, and owes the usual shift's pay to each of these people, in this order. */
export async function owingByFile(cast, people = [{}], { manager = undefined, account = typedAccount } = {}) {
  manager ??= await cast.manager();
  await manager.put("/payments/rail", { rail: "bank_file" });
  if (account) await manager.put("/bank-details", account);
  const professionals = [];
  const payouts = [];
  for (const person of people) {
    await cast.setClock(Date.parse(usualShift.startsAt) - 86_400_000);
    const professional = await cast.professional(person);
    payouts.push((await approved(cast, { manager, professional })).payout);
    professionals.push(professional);
  }
  return { manager, professionals, payouts };
}

export async function makeFile(manager, payouts) {
  const file = await manager.post("/bank-files", { payoutIds: payouts.map(({ id }) => id) });
  return { ...file, remittance: `${await manager.get(`/bank-files/${file.id}/remittance`)}` };
}

/** The bank's return, with one reply for each payment: its codes, or its codes and another amount. */
export function returnOf(remittance: string, ...replies: (string | BankReply)[]) {
  return playBank(remittance, ({ index }) => {
    const reply = replies[index];
    return typeof reply === "string" ? { codes: reply } : reply;
  });
}

export const asUpload = (content) => formWith({}, "file", content);

/** Writes `value` over a line of a file. Both the line and the column count from 1. */
export function overwritten(file: string, line: number, column: number, value: string) {
  const at = (line - 1) * 242 + column - 1;
  return file.slice(0, at) + value + file.slice(at + value.length);
}
