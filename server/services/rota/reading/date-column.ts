import { blank, cellAt, type Row } from "@/server/services/rota/reading/cells";
import { dayIn, startsNextMonth } from "@/server/services/rota/reading/days";
import { spotAt, type Dated, type Findings } from "@/server/services/rota/reading/entries";

interface Layout {
  column: number;
  weekdayColumn?: number;
  /** Whether each row is later than the one above, so that a bare 1 after 31 is in the next month. */
  inOrder: boolean;
}

/** Reads each row's date, from the top down. It answers undefined after noting why a row has none. */
export function dateColumn(layout: Layout): (row: Row, findings: Findings) => Dated | undefined {
  let above: Dated | undefined;
  return (row, findings) => {
    const dayAt = spotAt(row, layout.column);
    // A date merged over several rows reaches a CSV file or the clipboard on its first row only.
    if (dayAt.cell === blank && above) return { ...above, dayAt, fromAbove: true };
    const day = dayIn(dayAt.cell);
    if (!day) {
      findings.problems.push({ at: dayAt, refusal: { code: "date_format" } });
      return (above = undefined);
    }
    const monthsOn = (above?.monthsOn ?? 0) + Number(layout.inOrder && startsNextMonth(above?.day, day));
    return (above = { day, dayAt, monthsOn, weekday: cellAt(row, layout.weekdayColumn) });
  };
}
