import { setImmediate } from "node:timers/promises";
import { badValue } from "@/server/services/refused";
import { blank, cellMaker, plainText, textsOf, type CellValue, type Row } from "@/server/services/rota/reading/cells";
import { postsReader } from "@/server/services/rota/reading/dates-by-posts";
import { monthIn } from "@/server/services/rota/reading/days";
import type { Findings, RowReader } from "@/server/services/rota/reading/entries";
import { isLegend, legendIn } from "@/server/services/rota/reading/legend";
import { listReader } from "@/server/services/rota/reading/list";
import { gridReader } from "@/server/services/rota/reading/people-by-days";
import { isTotal } from "@/server/services/rota/reading/words";
import { maxRotaShifts, type Legend } from "@/shared/rules/rota";
import { maxSlots } from "@/shared/rules/shift-terms";

export interface Sheet {
  name: string;
  /** Only the rows that hold something, each with its number. */
  rows: { line: number; values: CellValue[] }[];
}

export interface SheetReading extends Findings {
  name: string;
  legend: Legend;
}

/** Other requests get a turn after this many. */
const cellsInOneTurn = 1000;

/** What a sheet says, table by table, or undefined if it has no header of any of the three shapes. */
export async function readSheet({ name, rows }: Sheet): Promise<SheetReading | undefined> {
  const reading: SheetReading = { name, entries: [], problems: [], legend: {} };
  const cellFor = cellMaker();
  const rowAt = (index: number): Row | undefined =>
    rows[index] && { line: rows[index].line, cells: rows[index].values.map(cellFor) };
  let readRow: RowReader | undefined;
  let cellsRead = 0;
  let header: Row | undefined;
  let latestMonth = monthIn(plainText(name));
  let titleMonth = latestMonth;
  let [above, row, below] = [rowAt(-1), rowAt(0), rowAt(1)];

  for (let index = 0; row; [above, row, below] = [row, below, rowAt(++index + 1)]) {
    cellsRead += row.cells.length;
    if (cellsRead > cellsInOneTurn) cellsRead = await setImmediate(0);
    if (reading.entries.length > maxRotaShifts * maxSlots) {
      throw badValue({ code: "rota_too_many", details: { maximum: maxRotaShifts } }, "file");
    }
    const first = row.cells.find((cell) => cell !== blank);
    if (!first || isTotal(first.plain)) continue;
    if (isLegend(row)) {
      Object.assign(reading.legend, legendIn(row));
      continue;
    }
    const candidate = { row, above, below, earlier: header };
    const opened = listReader(candidate) ?? gridReader(candidate) ?? postsReader(candidate);
    const entriesBefore = reading.entries.length;
    if (opened) {
      [readRow, header, titleMonth] = [opened, row, latestMonth];
    } else if (readRow?.(row, reading)) {
      for (const entry of reading.entries.slice(entriesBefore)) entry.titleMonth = titleMonth;
    } else {
      const title = textsOf(row).map(({ plain }) => plain);
      latestMonth = monthIn(title.join(" ").replace(/ ano:? /, " ")) ?? latestMonth;
    }
  }
  return readRow && reading;
}
