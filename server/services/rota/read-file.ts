import { fileTypeFromBuffer } from "file-type";
import { decode } from "@/server/services/files/decode";
import { badValue } from "@/server/services/refused";
import { readSheet, type Sheet, type SheetReading } from "@/server/services/rota/reading/read-sheet";
import type { Reading, Refusal } from "@/shared/rules/refusal";

/** `cfb` holds an old .xls, or a newer workbook with a password. */
const workbookKinds: Record<string, string | undefined> = {
  xlsx: "zip",
  xlsm: "zip",
  ods: "zip",
  zip: "zip",
  cfb: "cfb",
};

const separators = ["\t", ";", "|", ","];

async function decodeSheets(input: { file: Buffer; kind: string; separator?: string }): Promise<Reading<Sheet[]>> {
  const module = new URL("./sheet-worker.mjs", import.meta.url);
  const decoded = await decode<Refusal | { sheets: Sheet[] }>({ module, name: "readSheets", input });
  if (!("value" in decoded)) return { refusal: { code: decoded.tooHeavy ? "rota_too_large" : "rota_damaged" } };
  return "sheets" in decoded.value ? { value: decoded.value.sheets } : { refusal: decoded.value };
}

/** What each sheet that holds a rota says. A file with none is refused. */
export async function readRotaFile(file: Buffer): Promise<SheetReading[]> {
  const type = await fileTypeFromBuffer(file).catch(() => ({ ext: "zip" }));
  const kind = workbookKinds[type?.ext ?? ""] ?? "text";
  let cause: Refusal | undefined;
  // The right separator is the one under which the text has a header. Titles and decimal commas defeat counting them.
  for (const separator of kind === "text" ? separators.filter((mark) => file.includes(mark)) : [undefined]) {
    const { value: sheets = [], refusal } = await decodeSheets({ file, kind, separator });
    // A picture or a PDF that fails as text is not a damaged CSV file.
    if (!type || kind !== "text") cause ??= refusal;
    if (refusal?.code === "rota_too_large") break;
    const readings: SheetReading[] = [];
    for (const sheet of sheets) {
      const reading = await readSheet(sheet);
      if (reading) readings.push(reading);
    }
    const filled = readings.filter(({ entries, problems }) => entries.length + problems.length > 0);
    if (filled.length > 0) return filled;
    if (readings.length > 0) throw badValue({ code: "rota_empty" }, "file");
  }
  throw badValue(cause ?? { code: "rota_not_recognised" }, "file");
}
