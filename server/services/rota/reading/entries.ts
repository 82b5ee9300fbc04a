import { blank, cellAt, type Cell, type Row } from "@/server/services/rota/reading/cells";
import { dayIn, type Day, type NamedMonth } from "@/server/services/rota/reading/days";
import { hoursIn, payIn, type People } from "@/server/services/rota/reading/values";
import type { Columns } from "@/server/services/rota/reading/words";
import type { Reading, Refusal } from "@/shared/rules/refusal";
import { maxShiftTextLength } from "@/shared/rules/shift-terms";
import type { ClockHours } from "@/shared/rules/typed-hours";

/** A cell and where it stands. */
export interface Spot {
  line: number;
  column: number;
  cell: Cell;
}

export function spotAt(row: Row, column: number): Spot {
  return { line: row.line, column, cell: cellAt(row, column) };
}

export interface Problem {
  at: Spot;
  refusal: Refusal;
}

/** What a row may say beside its shifts, in any shape. */
export interface RowTerms {
  site?: Spot;
  specialty?: Spot;
  payCents?: number;
  description?: string;
  requirements?: string;
}

export interface Dated {
  day: Day;
  dayAt: Spot;
  /** How many months after the rota's first, for a run of bare days that passes a month's end. */
  monthsOn?: number;
  /** The row has no date, and this is the one above it. */
  fromAbove?: boolean;
  /** The weekday that the file gives it. */
  weekday?: Cell;
}

/** Either the hours, or a code for them that a legend must explain. */
export type Timed = { hours: ClockHours; code?: undefined } | { hours?: undefined; code: Cell };

/** Slots on one day, as far as the file describes them. */
export type Entry = RowTerms & Dated & Timed & People & { at: Spot; titleMonth?: NamedMonth };

export interface Findings {
  entries: Entry[];
  problems: Problem[];
}

/** Reads one row under a header. Answers false for a row that is no part of the table, such as a title or a note. */
export type RowReader = (row: Row, findings: Findings) => boolean;

/** A row that may be a header, with the filled rows above and below it. */
export interface Candidate {
  row: Row;
  above?: Row;
  below?: Row;
  /** The header in force. Under one, a row is most likely data, so only a clear header starts a new table. */
  earlier?: Row;
}

/** A row with a date is data, even if "Dia" or "Plantonista" stands in it. */
export const holdsDate = (row: Row): boolean => row.cells.some((cell) => dayIn(cell) && !hoursIn(cell));

/** The cell's value, or undefined after noting why it has none. */
export function valueAt<Value>(at: Spot, read: (cell: Cell) => Reading<Value>, findings: Findings): Value | undefined {
  const { value, refusal } = read(at.cell);
  if (refusal) findings.problems.push({ at, refusal });
  return value;
}

export function filledSpot(row: Row, column: number | undefined): Spot | undefined {
  return column === undefined || cellAt(row, column) === blank ? undefined : spotAt(row, column);
}

export function timedBy(cell: Cell): Timed {
  const hours = hoursIn(cell);
  return hours ? { hours } : { code: cell };
}

function shiftText({ value }: Cell): Reading<string> {
  const text = String(value).trim();
  if (text.length <= maxShiftTextLength) return { value: text };
  return { refusal: { code: "too_long", details: { maximum: maxShiftTextLength } } };
}

/** Undefined when one of them cannot be read. */
export function rowTerms(row: Row, columns: Columns, findings: Findings): RowTerms | undefined {
  const problemsBefore = findings.problems.length;
  function valueUnder<Value>(column: number | undefined, read: (cell: Cell) => Reading<Value>): Value | undefined {
    const at = filledSpot(row, column);
    return at && valueAt(at, read, findings);
  }
  const terms = {
    site: filledSpot(row, columns.site),
    specialty: filledSpot(row, columns.specialty),
    payCents: valueUnder(columns.pay, payIn),
    description: valueUnder(columns.description, shiftText),
    requirements: valueUnder(columns.requirements, shiftText),
  };
  return findings.problems.length === problemsBefore ? terms : undefined;
}
