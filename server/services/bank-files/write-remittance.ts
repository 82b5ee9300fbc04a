import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import type { Dialect } from "@/server/services/bank-files/dialect";
import { fieldsOf, joinLines, writeLine, type RecordName, type Values } from "@/server/services/bank-files/layout";
import { bankTimeZone, type Payer } from "@/shared/rules/bank-account";
import type { PayeeKeyType } from "@/shared/rules/pix-key";

export interface Payment {
  reference: string;
  amountCents: number;
  payeeName: string;
  /** A CPF or a CNPJ. */
  payeeDocument: string;
  pixKeyType: PayeeKeyType;
  pixKey: string;
}

const keyTypes: Record<PayeeKeyType, number> = { phone: 1, email: 2, cpf: 3, cnpj: 3, random: 4 };

/** A file header's date and time. */
export const stampOf = (at: Date): string => format(at, "ddMMyyyyHHmmss", { in: tz(bankTimeZone) });

function valuesOf(payment: Payment, index: number): Values {
  const { payeeName, payeeDocument, pixKeyType, pixKey } = payment;
  const keyIsDocument = pixKeyType === "cpf" || pixKeyType === "cnpj";
  return {
    ...payment,
    // The field is required, and the bank goes by the key and the document.
    payeeName: /[a-z]/i.test(payeeName) ? payeeName : "Profissional",
    payeeType: payeeDocument.length === 11 ? 1 : 2,
    keyType: keyTypes[pixKeyType],
    documentKey: keyIsDocument ? pixKey.padStart(14, "0") : "",
    keyUnlessDocument: keyIsDocument ? "" : pixKey,
    message: "PAGAMENTO DE PLANTAO",
    paymentNumber: index + 1,
  };
}

/** One batch of Pix transfers, to be paid on the day of `datedAt`. */
export function writeRemittance(
  { differences }: Dialect,
  { number, payer, datedAt }: { number: number; payer: Payer; datedAt: Date },
  payments: Payment[],
): string {
  const [branch, branchDigit] = payer.branch.split("-");
  const [account, accountDigit] = payer.account.split("-");
  const stamp = stampOf(datedAt);
  const ofFile = {
    ...{ ...payer, branch, branchDigit, account, accountDigit, agreementBranch: branch },
    ...{ fileNumber: number, date: stamp.slice(0, 8), time: stamp.slice(8) },
  };
  const line = (record: RecordName, values: Values = {}): string =>
    writeLine(fieldsOf(record, differences), { ...ofFile, ...values });

  const details = payments
    .map(valuesOf)
    .flatMap((values, index) => [
      line("segmentA", { ...values, sequence: 2 * index + 1 }),
      line("segmentB", { ...values, sequence: 2 * index + 2 }),
    ]);
  const totalCents = payments.reduce((sum, { amountCents }) => sum + amountCents, 0);
  return joinLines([
    line("fileHeader"),
    line("batchHeader"),
    ...details,
    line("batchTrailer", { records: details.length + 2, totalCents }),
    line("fileTrailer", { records: details.length + 4 }),
  ]);
}
