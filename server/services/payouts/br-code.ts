import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import QRCode from "qrcode";
import type { TransferRow } from "@/drizzle/transfers";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { paymentsHeld } from "@/server/services/payment-hold";
import type { PixCode } from "@/shared/contracts/payouts";
import { formatCpf, maskCpf } from "@/shared/rules/cpf";
import { isCnpj } from "@/shared/rules/pix-key";

/** A static BR Code for the exact amount. Banks show the key's registered holder, not the name and town written here. */
function brCode({ netCents, pixKeyType, pixKey, payeeName, payeeDocument }: TransferRow, attemptId: string): PixCode {
  const payload = generatePixPayload({
    // The mask tells a CPF from a mobile number with the same digits.
    key: pixKeyType === "cpf" ? formatCpf(pixKey) : pixKey,
    amount: netCents / 100,
    txid: attemptId,
    // The field is required, and holds ASCII only.
    merchantName: /[a-z]/i.test(payeeName) ? payeeName : "Profissional",
    merchantCity: "Brasil",
  });
  if (!payload) throw new Error(`No Pix code can be made for attempt ${attemptId}`);
  const { size, data } = QRCode.create(payload).modules;
  const qrRows = Array.from({ length: size }, (_, row) => data.subarray(row * size, (row + 1) * size).join(""));
  return { attemptId, payload, qrRows, payeeCpf: isCnpj(payeeDocument) ? "" : maskCpf(payeeDocument) };
}

/** Only the organisation sees a code, and only while paying it is safe. */
export async function codeShownTo(
  ctx: Context,
  actor: Actor,
  transfer: TransferRow,
  attemptId: string,
): Promise<PixCode | null> {
  const isPayable = actor.role === "org_manager" && transfer.state === "code_open" && !transfer.keyReplacedAt;
  return isPayable && !(await paymentsHeld(ctx)) ? brCode(transfer, attemptId) : null;
}
