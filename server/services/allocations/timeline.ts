import { and, asc, eq } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { history } from "@/drizzle/history";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import type { AllocationAct } from "@/server/services/allocations/changes";
import { readAllocation } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { textsIn } from "@/server/translator";
import type { Page } from "@/shared/contracts/fields";
import type { timelineLine } from "@/shared/contracts/timeline";
import type { Language } from "@/shared/locales/translator";
import type { RefusalCode, RefusalDetails } from "@/shared/rules/refusal";
import type { AllocationFlag } from "@/shared/rules/vocabulary";

/** The facts that any line may carry, besides those of its own sentence. */
interface Evidence {
  happenedAt?: string;
  distanceM?: number | null;
  accuracyM?: number | null;
  flags?: AllocationFlag[];
  refusal?: RefusalCode;
  refusalDetails?: RefusalDetails;
}

/** Lines name a side, never a person, so that they stay whole after an account is deleted. */
export async function readTimeline(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  language: Language,
): Promise<Page<z.input<typeof timelineLine>>> {
  const { applicationId, shift } = await readAllocation(ctx, actor, allocationId);
  const { id, action, facts, note, at } = history;
  const acts = await ctx.db
    .select({ id, action, facts, note, at, actorRole: users.role })
    .from(history)
    .leftJoin(users, eq(users.id, history.actorId))
    .where(and(eq(history.recordId, allocationId), eq(history.recordType, "allocation")))
    .orderBy(asc(history.at), asc(history.id));
  const { createdAt } = onlyRow(await ctx.db.select().from(applications).where(eq(applications.id, applicationId)));
  const applied = { id: applicationId, action: "applied", facts: {}, note: null, actorRole: "professional" } as const;
  // Applying again after a release moves the application's date past this allocation.
  const appliedAt = acts[0] && acts[0].at < createdAt ? acts[0].at : createdAt;

  const t = textsIn(language);
  const items = [{ ...applied, at: appliedAt }, ...acts].map((act) => {
    const evidence: Evidence = act.facts;
    const replace = { timeZone: shift.site.timeZone, ...act.facts };
    return {
      ...act,
      text: t(`lines.${act.action as AllocationAct["action"]}`, { replace }),
      happenedAt: evidence.happenedAt ? new Date(evidence.happenedAt) : act.at,
      arrivedAt: act.at,
      distanceM: evidence.distanceM ?? null,
      accuracyM: evidence.accuracyM ?? null,
      flags: evidence.flags ?? [],
      refusal: evidence.refusal ? t(`refusals.${evidence.refusal}`, { replace: evidence.refusalDetails }) : null,
    };
  });
  return { items, nextCursor: null };
}
