import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { joinLines, layout, writeLine } from "@/server/services/bank-files/layout";
import { bankTimeZone, type Payer } from "@/shared/rules/bank-account";
import type { PixKeyType } from "@/shared/rules/vocabulary";

export interface Payment {
  reference: string;
  amountCents: number;
  payeeName: string;
  payeeCpf: string;
  pixKeyType: PixKeyType;
  pixKey: string;
}

const keyTypes: Record<PixKeyType, string> = { phone: "01", email: "02", cpf: "03", random: "04" };

const bankTime = { in: tz(bankTimeZone) };

/** One batch of Pix transfers, to be paid on the day that the file was made. */
export function writeRemittance(file: { number: number; payer: Payer; createdAt: Date }, payments: Payment[]): string {
  const { bankCode } = file.payer;
  const [branch, branchDigit] = file.payer.branch.split("-");
  const [account, accountDigit] = file.payer.account.split("-");
  const payer = { ...file.payer, branch, branchDigit, account, accountDigit };
  const date = format(file.createdAt, "ddMMyyyy", bankTime);
  const time = format(file.createdAt, "HHmmss", bankTime);

  const details = payments.flatMap((payment, index) => [
    writeLine(layout.segmentA, {
      ...payment,
      // The field is required, and the bank goes by the key and the CPF.
      payeeName: /[a-z]/i.test(payment.payeeName) ? payment.payeeName : "Profissional",
      bankCode,
      sequence: 2 * index + 1,
      date,
    }),
    writeLine(layout.segmentB, {
      ...payment,
      bankCode,
      sequence: 2 * index + 2,
      keyType: keyTypes[payment.pixKeyType],
    }),
  ]);
  const totalCents = payments.reduce((sum, { amountCents }) => sum + amountCents, 0);
  return joinLines([
    writeLine(layout.fileHeader, { ...payer, date, time, fileNumber: file.number }),
    writeLine(layout.batchHeader, payer),
    ...details,
    writeLine(layout.batchTrailer, { bankCode, records: details.length + 2, totalCents }),
    writeLine(layout.fileTrailer, { bankCode, records: details.length + 4 }),
  ]);
}
