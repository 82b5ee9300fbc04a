import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import QRCode from "qrcode";
import type { AttemptRow } from "@/drizzle/payouts";
import type { PixCode } from "@/shared/contracts/payouts";
import { formatCpf, maskCpf } from "@/shared/rules/cpf";

/** A static BR Code for the exact amount. Banks show the key's registered holder, not the name and town written here. */
export function brCode(attempt: AttemptRow, amountCents: number, payeeName: string | null): PixCode {
  const { id, pixKeyType, pixKey, payeeCpf } = attempt;
  const payload = generatePixPayload({
    // The mask tells a CPF from a mobile number with the same digits.
    key: pixKeyType === "cpf" ? formatCpf(pixKey) : pixKey,
    amount: amountCents / 100,
    txid: id,
    // The field is required, and holds ASCII only.
    merchantName: payeeName && /[a-z]/i.test(payeeName) ? payeeName : "Profissional",
    merchantCity: "Brasil",
  });
  if (!payload) throw new Error(`No Pix code can be made for attempt ${id}`);
  const { size, data } = QRCode.create(payload).modules;
  const qrRows = Array.from({ length: size }, (_, row) => data.subarray(row * size, (row + 1) * size).join(""));
  return { attemptId: id, payload, qrRows, payeeCpf: maskCpf(payeeCpf) };
}
