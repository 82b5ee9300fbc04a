import { visibleText } from "@/shared/rules/typed-text";

/** A cell as a file gives it. One typed as a date or time arrives as `YYYY-MM-DD HH:mm` or `HH:mm`. */
export type CellValue = string | number | null;

export interface Cell {
  value: CellValue;
  /** What the coordinator sees, on one line. */
  text: string;
  /** The text without case or accents. A long note is cut, since only short cells are searched for meaning. */
  plain: string;
}

const longestMeaningful = 200;

export function plainText(text: string): string {
  return visibleText(text).normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}

export function cellOf(value: CellValue): Cell {
  const text = typeof value === "number" ? String(value).replace(".", ",") : visibleText(value ?? "").normalize();
  return { value, text, plain: plainText(text.slice(0, longestMeaningful)) };
}

export const blank = cellOf(null);

/** Makes equal values one `Cell`. A rota repeats a few hundred values, so `once` then spares most of the reading. */
export function cellMaker(): (value: CellValue) => Cell {
  const made = new Map<CellValue, Cell>();
  return (value) => {
    const cell = made.get(value) ?? cellOf(value);
    made.set(value, cell);
    return cell.text ? cell : blank;
  };
}

export function once<Result>(read: (cell: Cell) => Result): (cell: Cell) => Result {
  const results = new WeakMap<Cell, Result>();
  return (cell) => {
    if (!results.has(cell)) results.set(cell, read(cell));
    return results.get(cell) as Result;
  };
}

export interface Row {
  /** As the spreadsheet numbers it. */
  line: number;
  cells: Cell[];
}

export function cellAt(row: Row | undefined, column: number | undefined): Cell {
  return row?.cells[column ?? -1] ?? blank;
}

/** The row's different texts. A merged cell repeats its text in each column. */
export function textsOf(row: Row): Cell[] {
  return [...new Set(row.cells)].filter((cell) => cell !== blank);
}

/** `A` for 0, `AA` for 26. */
export function columnName(column: number): string {
  return (column >= 26 ? columnName(Math.floor(column / 26) - 1) : "") + String.fromCharCode(65 + (column % 26));
}
