import { eq, inArray } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import type { notifications } from "@/drizzle/notifications";
import { orgMembers } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import type { Viewer } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { nameSeenBy } from "@/server/services/visibility/person";
import { textsIn } from "@/server/translator";
import type { Wording } from "@/shared/contracts/live";
import type { Language } from "@/shared/locales/translator";

type Row = Pick<typeof notifications.$inferSelect, "userId" | "kind" | "notice" | "payload" | "personId">;

/** By the person's id. */
type Names = Map<string, string | null>;

/** The people whom these messages are about, as their reader may see them now. */
export async function namesIn(ctx: Context, reader: Viewer, rows: Row[]): Promise<Names> {
  const personIds = rows.flatMap(({ personId }) => personId ?? []);
  if (personIds.length === 0) return new Map();
  const people = await ctx.db
    .select({ id: users.id, name: nameSeenBy(reader) })
    .from(users)
    .innerJoin(professionals, eq(professionals.userId, users.id))
    .where(inArray(users.id, personIds));
  return new Map(people.map(({ id, name }) => [id, name]));
}

/** The same for a message that is on its way to someone who has not asked for it. */
export async function namesForRecipient(ctx: Context, row: Row): Promise<Names> {
  if (!row.personId) return new Map();
  const recipient = await ctx.db
    .select({ userId: users.id, role: users.role, orgId: orgMembers.orgId })
    .from(users)
    .leftJoin(orgMembers, eq(orgMembers.userId, users.id))
    .where(eq(users.id, row.userId));
  return namesIn(ctx, onlyRow(recipient), [row]);
}

/** A notice that this version does not know, written by a newer or older one, reads as its kind. */
export function word({ kind, notice, payload, personId }: Row, names: Names, language: Language): Wording {
  const t = textsIn(language);
  const replace = { ...payload, person: (personId && names.get(personId)) || t("notifications.someone") };
  // With `replace`, i18next takes the plural from here and not from the values.
  const count = payload.count as number | undefined;
  const unknownTitle = t(`notifications.kinds.${kind}`, { defaultValue: t("common.appName") });
  return {
    title: t(`notices.${notice}.title`, { replace, count, defaultValue: unknownTitle }),
    body: t(`notices.${notice}.body`, { replace, count, defaultValue: t("notifications.unknownNotice") }),
  };
}
