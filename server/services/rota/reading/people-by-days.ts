// The third shape: a row for each person, a column for each day, and a code in each cell.
import { blank, cellAt, textsOf, type Cell, type Row } from "@/server/services/rota/reading/cells";
import { dayIn, startsNextMonth } from "@/server/services/rota/reading/days";
import {
  rowTerms,
  spotAt,
  timedBy,
  valueAt,
  type Candidate,
  type Dated,
  type RowReader,
  type Spot,
} from "@/server/services/rota/reading/entries";
import { hoursIn, peopleIn } from "@/server/services/rota/reading/values";
import {
  columnsOf,
  headingOf,
  isFreeSlot,
  isNoShift,
  specialtyIn,
  weekdaysOf,
} from "@/server/services/rota/reading/words";

/** A day may be merged over several columns, which a CSV file or the clipboard leaves blank. */
function daysAcross(row: Row): Dated[] {
  const days: Dated[] = [];
  row.cells.forEach((cell, column) => {
    const [day, before] = [dayIn(cell), days.at(-1)];
    if (cell === blank && before?.dayAt.column === column - 1) {
      days.push({ ...before, dayAt: { ...before.dayAt, column } });
    } else if (day && day.day >= 1 && day.day <= 31) {
      const monthsOn = (before?.monthsOn ?? 0) + Number(startsNextMonth(before?.day, day));
      days.push({ day, dayAt: spotAt(row, column), monthsOn });
    }
  });
  // The row ends at its last filled cell, so the last day is taken to be as wide as the first.
  const widthOf = (one?: Dated): number => days.filter(({ day }) => day === one?.day).length;
  for (let last = days.at(-1); last && widthOf(last) < widthOf(days[0]); last = days.at(-1)) {
    if (cellAt(row, last.dayAt.column + 1) !== blank) break;
    days.push({ ...last, dayAt: { ...last.dayAt, column: last.dayAt.column + 1 } });
  }
  return days;
}

/** The most days in a row that follow one another, which tells a header from a row of counts. */
function longestRun(days: Dated[]): number {
  let [longest, run] = [0, 0];
  days.forEach(({ day }, index) => {
    const before = days[index - 1]?.day;
    if (day !== before) run = day.day - 1 === before?.day || (day.day === 1 && (before?.day ?? 0) > 27) ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  return longest;
}

const isNumber = ({ plain }: Cell): boolean => /^[\d,.]+$/.test(plain);

/** Beside a column of hours, these only mark the days on which that person works. */
const isMark = ({ plain }: Cell): boolean => plain === "x" || plain === "p";

const fewestDaysInHeader = { first: { named: 1, unnamed: 3 }, later: { named: 2, unnamed: 7 } };
const longestCode = 12;

export function gridReader({ row: header, above, below, earlier }: Candidate): RowReader | undefined {
  const own = columnsOf(header);
  const isNamed = own.names !== undefined && !header.cells.slice(0, own.names).some(dayIn);
  const repeats = isNamed && cellAt(earlier, own.names) === cellAt(header, own.names);
  const fewestDays = fewestDaysInHeader[earlier && !repeats ? "later" : "first"][isNamed ? "named" : "unnamed"];
  if (header.cells.length <= fewestDays) return undefined;
  const days = daysAcross(header);
  if (longestRun(days) < fewestDays) return undefined;
  const firstDay = days[0]?.dayAt.column ?? 0;
  const cellsOf = (row: Row): Cell[] => days.map(({ dayAt }) => cellAt(row, dayAt.column));

  // Someone who works "D" every day has a name, which the row of weekdays has not.
  const isWeekdays = (row: Row | undefined): boolean =>
    row !== undefined &&
    cellsOf(row).filter((cell) => weekdaysOf(cell).length > 0).length >
      new Set(days.map(({ day }) => day)).size * 0.8 &&
    row.cells
      .slice(0, firstDay)
      .every((cell, column) => [blank, header.cells[column]].includes(cell) || headingOf(cell));
  const weekdays = [above, below].find(isWeekdays);
  const columns = { ...columnsOf(weekdays), ...own };
  const headed = new Set(Object.values({ ...columns, day: -1, date: -1, weekday: -1 }));
  let section: Spot | undefined;

  function labelOf(row: Row): Cell {
    if (columns.names !== undefined) return cellAt(row, columns.names);
    const isLabel = (cell: Cell, column: number): boolean => cell !== blank && !headed.has(column) && !isNumber(cell);
    return row.cells.slice(0, firstDay).find(isLabel) ?? blank;
  }

  return (row, findings) => {
    if (row === weekdays) return true;
    const label = labelOf(row);
    const [first, second] = textsOf(row);
    const filled = cellsOf(row).filter((cell) => cell !== blank);
    if (first && !second && (first === label || filled.length === 0 || first.text.length > 3)) {
      // "TÉCNICOS" alone on a row heads those below it. "Téc. Ana" alone is someone with no shifts.
      if (
        /^(\w+s|equipe|enfermagem|fisioterapia)\b/.test(first.plain) &&
        (specialtyIn(first) || /^aux/.test(first.plain))
      ) {
        section = spotAt(row, row.cells.indexOf(first));
      }
      return false;
    }
    const rowHours = hoursIn(label) ?? hoursIn(cellAt(row, columns.hours)) ?? hoursIn(cellAt(row, columns.period));
    // A row that is headed by hours and no name is a post, and its cells hold the people.
    const postHours = columns.names === undefined && (label === blank || hoursIn(label)) ? rowHours : undefined;
    if (/:$|^(legenda|obs)\b/.test(first?.plain ?? "")) return false;
    if (!postHours && label === blank && filled.every((cell) => isNumber(cell) || cell.text.length > longestCode)) {
      return false;
    }

    const terms = rowTerms(row, columns, findings);
    const person = { slots: 1, names: label === blank || isFreeSlot(label.plain) ? [] : [label.text.slice(0, 120)] };
    for (const dated of days) {
      const at = spotAt(row, dated.dayAt.column);
      if (isNoShift(at.cell.plain)) continue;
      const people = postHours ? valueAt(at, peopleIn, findings) : person;
      const timed = rowHours && (postHours || isMark(at.cell)) ? { hours: rowHours } : timedBy(at.cell);
      if (!terms || !people?.slots) continue;
      const [weekday, specialty] = [cellAt(weekdays, at.column), terms.specialty ?? section];
      // The problem with a 31st of April is the shift on it, and not the heading that every month's sheet has.
      const dayAt = { ...dated.dayAt, line: row.line };
      findings.entries.push({ at, ...dated, dayAt, weekday, ...timed, ...terms, specialty, ...people });
    }
    return true;
  };
}
