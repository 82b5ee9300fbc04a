// The second shape: a row for each date, and a column for each post with its hours in the heading.
import { blank, cellAt, cellOf, columnName, textsOf, type Cell, type Row } from "@/server/services/rota/reading/cells";
import { dateColumn } from "@/server/services/rota/reading/date-column";
import { dayIn } from "@/server/services/rota/reading/days";
import {
  holdsDate,
  rowTerms,
  spotAt,
  valueAt,
  type Candidate,
  type RowReader,
  type Spot,
  type Timed,
} from "@/server/services/rota/reading/entries";
import { hoursIn, peopleIn } from "@/server/services/rota/reading/values";
import { columnsOf, headingOf, isNoShift, specialtyIn, weekdaysOf } from "@/server/services/rota/reading/words";

type Post = Timed & { specialty?: Spot };

const isPeriod = (cell: Cell): boolean =>
  hoursIn(cell) !== undefined || /\b(diurno|noturno|manha|tarde|noite|night)\b|^(s?[dn]|mt?|t)$/.test(cell.plain);

/** A merged heading reaches a CSV file or the clipboard in its first column only. */
function headingOver(row: Row, column: number, firstColumn: number): Spot {
  const filled = row.cells.findLastIndex((cell, index) => index <= column && index >= firstColumn && cell !== blank);
  return spotAt(row, filled < 0 ? column : filled);
}

/** The header, with a row of groups above it or of posts below it. */
function headerRows({ row, above, below }: Candidate, date: number): Row[] {
  const adjoins = (other: Row | undefined): other is Row =>
    other !== undefined &&
    Math.abs(other.line - row.line) === 1 &&
    [blank, cellAt(row, date)].includes(cellAt(other, date)) &&
    other.cells.some((cell) => isPeriod(cell) || (specialtyIn(cell) && textsOf(other).length > 1));
  return [row, ...[below, above].filter(adjoins)];
}

export function postsReader(candidate: Candidate): RowReader | undefined {
  const { row: header, below, earlier } = candidate;
  const columns = columnsOf(header);
  const underBlankCorner = (cell: Cell, column: number): boolean =>
    cellAt(header, column) === blank && dayIn(cell)?.month !== undefined;
  const date = columns.date ?? columns.day ?? (earlier ? -1 : (below?.cells.findIndex(underBlankCorner) ?? -1));
  const isDayShift = earlier && columns.date === undefined && columnsOf(earlier).day !== date;
  if (date < 0 || isDayShift || holdsDate(header)) return undefined;
  const rows = headerRows(candidate, date);
  if (!rows.some(({ cells }) => cells.some(isPeriod))) return undefined;
  const width = Math.max(...rows.map(({ cells }) => cells.findLastIndex((cell) => cell !== blank) + 1));

  function postAt(column: number): Post | undefined {
    const heading = headingOf(cellAt(header, column));
    // Beside "Data", "Dia" heads either the weekdays or the day shift. Its cells tell which.
    if (column === date || (heading && heading !== "day" && heading !== "names")) return undefined;
    if (column >= width) return { code: cellOf(`(${columnName(column)})`) };
    const parts = rows.map((row) => headingOver(row, column, column > date ? date + 1 : 0));
    const specialty = parts.find(({ cell }) => specialtyIn(cell));
    const hours = parts.map(({ cell }) => hoursIn(cell)).find(Boolean);
    const name = [...new Set(parts.map(({ cell }) => cell.text))].join(" ").trim();
    return hours ? { hours, specialty } : { code: cellOf(name || `(${columnName(column)})`), specialty };
  }

  const posts = new Map<number, Post | undefined>();
  const dateOf = dateColumn({ column: date, weekdayColumn: columns.weekday ?? columns.day, inOrder: true });

  return (row, findings) => {
    if (rows.includes(row)) return true;
    const filled = row.cells.flatMap((cell, column) => {
      if (isNoShift(cell.plain) || weekdaysOf(cell).length > 0) return [];
      if (!posts.has(column)) posts.set(column, postAt(column));
      const post = posts.get(column);
      // A column that names neither hours nor a time of day may hold anything, such as phone numbers.
      const isAside = post?.code && !isPeriod(post.code) && peopleIn(cell).refusal;
      return post && !isAside ? [{ at: spotAt(row, column), post }] : [];
    });
    const dateCell = cellAt(row, date);
    const isNote =
      filled.every(({ at }) => at.cell === dateCell) || /:|^(legenda|obs)/.test(textsOf(row)[0]?.plain ?? "");
    if (!dayIn(dateCell) && isNote) return false;

    const dated = dateOf(row, findings);
    const terms = rowTerms(row, columns, findings);
    for (const { at, post } of filled) {
      const people = valueAt(at, peopleIn, findings);
      if (!dated || !terms || !people?.slots) continue;
      findings.entries.push({
        at,
        ...dated,
        ...terms,
        ...post,
        ...people,
        specialty: post.specialty ?? terms.specialty,
      });
    }
    return true;
  };
}
