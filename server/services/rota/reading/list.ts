// The first shape: a row for each shift.
import { minutesInDay } from "date-fns/constants";
import { blank, cellAt, textsOf, type Cell, type Row } from "@/server/services/rota/reading/cells";
import { dateColumn } from "@/server/services/rota/reading/date-column";
import { dayIn, timeAfterDay, type Day } from "@/server/services/rota/reading/days";
import {
  filledSpot,
  holdsDate,
  rowTerms,
  spotAt,
  timedBy,
  valueAt,
  type Candidate,
  type Findings,
  type RowReader,
  type Spot,
  type Timed,
} from "@/server/services/rota/reading/entries";
import { countIn, hoursIn, peopleIn, timeAtMinute, timeIn } from "@/server/services/rota/reading/values";
import { columnsOf, headingOf, isNoShift, type Columns } from "@/server/services/rota/reading/words";
import type { Reading } from "@/shared/rules/refusal";
import { timesOf, type ClockHours } from "@/shared/rules/typed-hours";

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function readTimed(cell: Cell): Reading<Timed> {
  const timed = timedBy(cell);
  return timed.code && !/^[a-z]/.test(cell.plain) ? { refusal: { code: "hours_format" } } : { value: timed };
}

/** Beside a date and hours, "n/a" may mean none or unknown. */
function slotsIn(cell: Cell): Reading<number> {
  return cell.plain === "n/a" ? { refusal: { code: "not_a_count" } } : countIn(cell);
}

function timedAt(at: Spot, row: Row, columns: Columns, findings: Findings): Timed | undefined {
  const endColumn = columns.end ?? columns.length;
  const isStart = at.column === columns.start || timeIn(at.cell).value;
  if (!isStart || endColumn === undefined || hoursIn(at.cell)) return valueAt(at, readTimed, findings);
  const start = valueAt(at, timeIn, findings);
  const second = valueAt(spotAt(row, endColumn), timeIn, findings);
  if (!start || !second) return undefined;
  const end = endColumn === columns.end ? second : timeAtMinute(minutesOf(start) + minutesOf(second));
  return { hours: `${start}-${end}` };
}

/** Whether a written end date is the one that the hours imply. A shift lasts a day at most. */
function endsAsWritten(start: Day, end: Day, hours: ClockHours): boolean {
  const [from, to] = timesOf(hours);
  if (to > from) return end.day === start.day && end.month === start.month;
  const next = new Date(Date.UTC(start.year ?? 2001, (start.month ?? 1) - 1, start.day, 0, minutesInDay));
  return end.day === next.getUTCDate() && end.month === next.getUTCMonth() + 1;
}

/** "Início" and "Término" may each head a date, a time, or both in one cell. */
function listColumns({ row, below }: Candidate): Columns & { endDate?: number } {
  const columns = columnsOf(row);
  const under = (heading: "start" | "end" | "hours"): number[] =>
    row.cells.flatMap((cell, column) => (headingOf(cell) === heading ? [column] : []));
  const hasDate = (column: number): boolean => {
    const cell = cellAt(below, column);
    return dayIn(cell)?.month !== undefined && (timeAfterDay(cell) !== undefined || !timeIn(cell).value);
  };
  const timeAmong = (found: number[]): number | undefined => found.find((column) => !hasDate(column)) ?? found[0];
  // "Horário" merged over a start and an end.
  const next = (columns.hours ?? NaN) + 1;
  const isSpread = [blank, cellAt(row, columns.hours)].includes(cellAt(row, next)) && timeIn(cellAt(below, next)).value;
  return {
    ...columns,
    date: columns.date ?? under("start").find(hasDate) ?? columns.day,
    start: timeAmong(under("start")),
    end: timeAmong(under("end")) ?? (isSpread ? next : undefined),
    endDate: under("end").find(hasDate),
  };
}

export function listReader(candidate: Candidate): RowReader | undefined {
  const { start, hours, period } = columnsOf(candidate.row);
  if ((start ?? hours ?? period) === undefined || candidate.row.cells.some(hoursIn) || holdsDate(candidate.row))
    return undefined;
  const columns = listColumns(candidate);
  if (columns.date === undefined) return undefined;
  const timeColumns = [columns.start, hours, period].filter((column) => column !== undefined);
  const dateOf = dateColumn({ column: columns.date, weekdayColumn: columns.weekday ?? columns.day, inOrder: false });
  const width = candidate.row.cells.findLastIndex((cell) => cell !== blank) + 1;

  return (row, findings) => {
    const at = spotAt(row, timeColumns.find((column) => cellAt(row, column) !== blank) ?? timeColumns[0] ?? 0);
    const dateCell = cellAt(row, columns.date);
    const hasHours = at.cell !== dateCell && (hoursIn(at.cell) || /^\d|^\w{1,3}$/.test(at.cell.plain));
    const hasFields =
      textsOf(row).length > 1 && (/^\d/.test(dateCell.plain) || (dateCell === blank && at.cell !== blank));
    if (!dayIn(dateCell) && !hasHours && !hasFields) return false;

    const dated = dateOf(row, findings);
    const [countAt, namesAt] = [filledSpot(row, columns.slots), filledSpot(row, columns.names)];
    const isEmptyDay =
      at.cell === blank ? !(countAt ?? namesAt ?? filledSpot(row, columns.pay)) : isNoShift(at.cell.plain);
    if (isEmptyDay) return true;
    // In a file of commas, an unquoted 289,90 is two cells, and the pay would silently lose its cents.
    const spilled = filledSpot(row, width);
    if (spilled && columns.pay !== undefined && /^\d\d?$/.test(cellAt(row, columns.pay + 1).text)) {
      findings.problems.push({ at: spilled, refusal: { code: "rota_extra_cell" } });
      return true;
    }

    const timed = timedAt(at, row, columns, findings);
    const count = countAt ? valueAt(countAt, slotsIn, findings) : 1;
    const people = namesAt ? valueAt(namesAt, peopleIn, findings) : { slots: 0, names: [] };
    const terms = rowTerms(row, columns, findings);
    if (!dated || !timed || count === undefined || !people || !terms) return true;
    const endAt = filledSpot(row, columns.endDate);
    const end = endAt && dayIn(endAt.cell);
    if (endAt && end?.month && timed.hours && !endsAsWritten(dated.day, end, timed.hours)) {
      findings.problems.push({ at: endAt, refusal: { code: "rota_end_date" } });
    } else if (count + people.slots > 0) {
      findings.entries.push({ at, ...dated, ...timed, ...terms, ...people, slots: Math.max(count, people.slots) });
    }
    return true;
  };
}
