import { and, asc, eq, ne, sql } from "drizzle-orm";
import { credentials } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import { readPerson } from "@/server/services/credentials/people";
import { recordsOf } from "@/server/services/credentials/records";
import { warningsAbout } from "@/server/services/credentials/warnings";
import { found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/credential-review";
import type { Written } from "@/shared/contracts/route";

/** The case after this one, or else the oldest. */
async function nextInQueue(ctx: Context, current: { id: string; submittedAt: Date }): Promise<string | null> {
  const { id, submittedAt, status } = credentials;
  const later = sql`(${submittedAt}, ${id}) > (${current.submittedAt.toISOString()}::timestamptz, ${current.id}::uuid)`;
  for (const place of [later, ne(id, current.id)]) {
    const [next] = await ctx.db
      .select({ id })
      .from(credentials)
      .where(and(eq(status, "pending"), place))
      .orderBy(asc(submittedAt), asc(id))
      .limit(1);
    if (next) return next.id;
  }
  return null;
}

export async function readReviewCase(
  ctx: Context,
  id: string,
): Promise<Written<typeof contracts.readReviewCase, "output">> {
  const [owned] = await ctx.db.select({ userId: credentials.userId }).from(credentials).where(eq(credentials.id, id));
  const professional = await readPerson(ctx, found(owned).userId);
  const sent = await recordsOf(ctx, professional.id);
  const credential = found(sent.find((each) => each.id === id));
  const warnings = await warningsAbout(ctx, { ...professional, credential, sent });
  return { ...credential, professional, warnings, nextId: await nextInQueue(ctx, credential) };
}
