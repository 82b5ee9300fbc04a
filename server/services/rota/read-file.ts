import { fileTypeFromBuffer } from "file-type";
import { decode } from "@/server/services/files/decode";
import { badValue } from "@/server/services/refused";
import { readSheet, type Sheet, type SheetReading } from "@/server/services/rota/reading/read-sheet";
import type { Refusal } from "@/shared/rules/refusal";

/** `cfb` holds an old .xls, or a newer workbook with a password. */
const workbookKinds: Record<string, string | undefined> = {
  xlsx: "zip",
  xlsm: "zip",
  ods: "zip",
  zip: "zip",
  cfb: "cfb",
};

async function decodeSheets(file: Buffer): Promise<Sheet[]> {
  const type = await fileTypeFromBuffer(file).catch(() => ({ ext: "zip" }));
  const kind = workbookKinds[type?.ext ?? ""] ?? "text";
  const decoded = await decode<Refusal | { sheets: Sheet[] }>({
    module: new URL("./sheet-worker.mjs", import.meta.url),
    name: "readSheets",
    input: { file, kind },
  });
  if (!("value" in decoded)) throw badValue({ code: decoded.tooHeavy ? "rota_too_large" : "rota_damaged" }, "file");
  if ("sheets" in decoded.value) return decoded.value.sheets;
  // A picture or a PDF that fails as text is not a damaged CSV file.
  throw badValue(type && kind === "text" ? { code: "rota_not_recognised" } : decoded.value, "file");
}

/** What each sheet that holds a rota says. A file with none is refused. */
export async function readRotaFile(file: Buffer): Promise<SheetReading[]> {
  const readings: SheetReading[] = [];
  for (const sheet of await decodeSheets(file)) {
    // A text file comes once for each separator, and the first under which it has a header is the right one.
    const reading = readings.some(({ name }) => name === sheet.name) ? undefined : await readSheet(sheet);
    if (reading) readings.push(reading);
  }
  if (readings.length === 0) throw badValue({ code: "rota_not_recognised" }, "file");
  const filled = readings.filter(({ entries, problems }) => entries.length + problems.length > 0);
  if (filled.length === 0) throw badValue({ code: "rota_empty" }, "file");
  return filled;
}
