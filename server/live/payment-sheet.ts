// The spreadsheet on which an operator marks what the banks paid after a backup was made.
import { parse, type Info } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { z } from "zod";
import { validated } from "@/server/http/read-input";
import { inWords } from "@/server/live/commands";
import { Refused } from "@/server/services/refused";
import type { Doubt, PaidSince } from "@/server/services/restore/reconcile";
import { StartupError } from "@/server/settings";
import { id, requiredText, typed } from "@/shared/contracts/fields";
import { readDate } from "@/shared/rules/calendar";
import { moneyAsTyped, readMoney } from "@/shared/rules/money";
import { withholdingKinds } from "@/shared/rules/withholdings";

const given = ["id", "organisation", "cnpj", "payee", "pixKey", "shiftDate", "amount", "state"];
const paidRow = z.object({ id, reference: requiredText(100), paidOn: typed(readDate) });
const withheld = z.record(z.string(), typed(readMoney));

export function writeSheet(doubts: Doubt[]): string {
  const rows = doubts.map((doubt) => ({ ...doubt, amount: moneyAsTyped(doubt.amountCents) }));
  const columns = [...given, "reference", "paidOn", ...withholdingKinds];
  return stringify(rows, { columns, header: true, bom: true, delimiter: ";", escape_formulas: true });
}

function readRow(record: Record<string, string>): PaidSince {
  const entered = withholdingKinds.filter((kind) => !/^[0.,]*$/.test(record[kind] ?? ""));
  const amounts = validated(withheld, Object.fromEntries(entered.map((kind) => [kind, record[kind]])));
  const withholdings = withholdingKinds.map((kind) => ({ kind, amountCents: amounts[kind] ?? 0 }));
  return { ...validated(paidRow, record), withholdings };
}

/** A spreadsheet saves it with semicolons, commas or tabs, and the character after the first heading says which. */
export function readSheet(sheet: string): PaidSince[] {
  const delimiter = /^\uFEFF?"?id"?([;,\t]).*reference.*paidOn/.exec(sheet)?.[1];
  if (!delimiter)
    throw new StartupError("This is not the sheet that `restore` wrote. Keep its first row, and save it as CSV.");
  const options = { delimiter, columns: true, bom: true, trim: true, skip_empty_lines: true, info: true } as const;
  return parse<{ record: Record<string, string>; info: Info }>(sheet, options)
    .filter(({ record }) => record.reference || record.paidOn)
    .map(({ record, info }) => {
      try {
        return readRow(record);
      } catch (error) {
        throw error instanceof Refused ? new StartupError(`Line ${info.lines}, ${inWords(error)}`) : error;
      }
    });
}
