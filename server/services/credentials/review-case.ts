import { and, asc, eq, ne } from "drizzle-orm";
import { credentials } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import { readPerson } from "@/server/services/credentials/directory";
import { recordsOf } from "@/server/services/credentials/records";
import { warningsAbout } from "@/server/services/credentials/warnings";
import { found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/credential-review";
import type { Written } from "@/shared/contracts/route";

export async function readReviewCase(
  ctx: Context,
  id: string,
): Promise<Written<typeof contracts.readReviewCase, "output">> {
  const [owned] = await ctx.db.select({ userId: credentials.userId }).from(credentials).where(eq(credentials.id, id));
  const professional = await readPerson(ctx, found(owned).userId);
  const sent = await recordsOf(ctx, professional.id);
  const credential = found(sent.find((each) => each.id === id));
  const [next] = await ctx.db
    .select({ id: credentials.id })
    .from(credentials)
    .where(and(eq(credentials.status, "pending"), ne(credentials.id, id)))
    .orderBy(asc(credentials.submittedAt), asc(credentials.id))
    .limit(1);
  const warnings = await warningsAbout(ctx, { ...professional, credential, sent });
  return { ...credential, professional, warnings, nextId: next?.id ?? null };
}
