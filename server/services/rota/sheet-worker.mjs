// Turns a file into rows of cells, in the decoder's process. Plain JavaScript, so that it loads without a build.
import { Buffer } from "node:buffer";

const maxInflatedBytes = 24 * 2 ** 20;
const maxFilledCells = 300_000;
const maxLines = 110_000;
const maxColumns = 400;

class Unreadable extends Error {}

/** Keeps the rows that hold something, without their empty ends. */
function filledRows(rows) {
  let cells = 0;
  return rows.flatMap((row, index) => {
    const width = row.findLastIndex((value) => value !== null && value !== "") + 1;
    cells += width;
    if (width > maxColumns || cells > maxFilledCells) throw new Unreadable("rota_too_large");
    return width === 0 ? [] : [{ line: index + 1, values: row.slice(0, width).map(cellValue) }];
  });
}

function cellValue(value) {
  // PostgreSQL stores neither NUL nor half a character.
  if (typeof value === "string") return value.replaceAll("\0", "").toWellFormed();
  if (!(value instanceof Date)) return typeof value === "boolean" ? String(value) : value;
  // A workbook stores 19:00 as 0.791666…, which comes back a hair short of the minute.
  const written = new Date(Math.round(value / 60_000) * 60_000).toJSON() ?? "";
  return written.slice(value.getUTCFullYear() <= 1904 ? 11 : 0, 16).replace("T", " ");
}

/** A merged range holds its value in its first cell only. */
function withMergesFilled({ rows, merges = [] }) {
  for (const { startRow, startCol, endRow, endCol } of merges) {
    const value = rows[startRow]?.[startCol] ?? null;
    for (const row of rows.slice(startRow, endRow + 1)) row.fill(value, startCol, endCol + 1);
  }
  return rows;
}

/** The workbook's reader holds each part to its declared size, but takes a size of zero to mean no limit. */
async function refuseIfInflatesHugely(file) {
  const { unzipSync } = await import("fflate");
  let bytes = 0;
  unzipSync(file, { filter: (part) => void (bytes += part.originalSize || part.size * 1032) });
  if (bytes > maxInflatedBytes) throw new Unreadable("rota_too_large");
}

/** A formula is never run: its cell gives the result that was saved with it. */
async function workbookSheets(file, isZip) {
  const { read, EncryptedFileError } = await import("hucre");
  if (isZip) await refuseIfInflatesHugely(file);
  const { sheets } = await read(file).catch((error) => {
    throw error instanceof EncryptedFileError ? new Unreadable("rota_locked") : error;
  });
  return sheets
    .filter((sheet) => !sheet.hidden && !sheet.veryHidden)
    .map((sheet) => ({ name: sheet.name.trim(), rows: filledRows(withMergesFilled(sheet)) }));
}

async function textSheets(file, delimiter) {
  const [{ detect }, { default: iconv }, { parse }] = await Promise.all([
    import("jschardet"),
    import("iconv-lite"),
    import("csv-parse/sync"),
  ]);
  const { encoding } = detect(file, { detectEncodings: ["utf-8", "utf-16", "windows-1252"] });
  if (!encoding) throw new Unreadable("rota_not_recognised");
  const text = iconv.decode(file, encoding);
  const options = { relax_column_count: true, relax_quotes: true, record_delimiter: ["\r\n", "\n", "\r"] };
  const rows = parse(text, { ...options, delimiter, ltrim: delimiter !== "\t", to: maxLines });
  if (rows.length === maxLines) throw new Unreadable("rota_too_large");
  return [{ name: "", rows: filledRows(rows) }];
}

export async function readSheets({ file, kind, separator }) {
  try {
    return {
      sheets: await (kind === "text" ? textSheets(Buffer.from(file), separator) : workbookSheets(file, kind === "zip")),
    };
  } catch (error) {
    if (error.code === "CSV_QUOTE_NOT_CLOSED") return { code: "rota_open_quote", details: { line: error.records + 1 } };
    return { code: error instanceof Unreadable ? error.message : "rota_damaged" };
  }
}
