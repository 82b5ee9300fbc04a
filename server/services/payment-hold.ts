import { isNotNull } from "drizzle-orm";
import { installation } from "@/drizzle/installation";
import { statement } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import { conflict } from "@/server/services/refused";

const readHold = statement((db) =>
  db.select({ since: installation.restoredAt }).from(installation).where(isNotNull(installation.restoredAt)),
);

/** A restored backup may show as owed what has since been paid, so nothing is paid until the operator has reconciled it. */
export async function paymentsHeld(ctx: Context): Promise<boolean> {
  return (await readHold(ctx.db, {})).length > 0;
}

export async function refuseWhilePaymentsHeld(ctx: Context): Promise<void> {
  if (await paymentsHeld(ctx)) throw conflict("payments_held");
}
