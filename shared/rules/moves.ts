/** For each status, the moves that it allows and where each leads. */
export type Moves<Status extends string> = Record<Status, Readonly<Record<string, Status>>>;

export type MoveIn<Table> = { [Status in keyof Table]: keyof Table[Status] & string }[keyof Table];

export function canMove<Status extends string, Table extends Moves<Status>>(
  table: Table,
  from: Status,
  move: MoveIn<Table>,
): boolean {
  return move in table[from];
}

/** A command refuses what its user may not do, so a move that the table lacks is a fault in our code. */
export function afterMove<Table extends Moves<string>>(
  table: Table,
  from: keyof Table & string,
  move: MoveIn<Table>,
): keyof Table & string {
  const next = table[from]?.[move];
  if (!next) throw new Error(`Nothing that is ${from} can ${move}`);
  return next;
}
