import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { credentials } from "@/drizzle/credentials";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, orgIdOf, type Actor } from "@/server/services/actor";
import { applicationsVisibleTo } from "@/server/services/applications/queries";
import type { Transaction } from "@/server/services/context";
import { present, type HeldCredential } from "@/server/services/credentials/held";
import { found } from "@/server/services/refused";
import type { Role } from "@/shared/rules/vocabulary";

type Asked = Given<Actor & { applicationId: string | undefined }>;

const thisApplication = (given: Asked, role: Role): SQL | undefined =>
  and(eq(applications.id, given("applicationId")), applicationsVisibleTo(givenViewer(role, given)));

const holdCredentials = statement((db, given: Asked, role: Role) => {
  const applicant = sql`(select ${applications.professionalId} from ${applications} where ${thisApplication(given, role)})`;
  return db
    .select({ credential: credentials })
    .from(users)
    .innerJoin(credentials, and(eq(credentials.userId, users.id), isNull(credentials.replacedAt)))
    .where(and(eq(users.id, role === "professional" ? given("userId") : applicant), isNull(users.deletedAt)))
    .orderBy(desc(credentials.submittedAt), desc(credentials.id))
    .for("share");
});

/**
 * The credentials of the actor herself or, for a manager, of whoever sent the application. Call it before locking the
 * shift: a deletion or a suspension then either came first and is seen, or waits and sees what this transaction made.
 */
export async function holdApplicant(tx: Transaction, actor: Actor, applicationId?: string): Promise<HeldCredential[]> {
  const rows = await holdCredentials(tx.db, { ...actor, applicationId }, actor.role);
  return rows.map(({ credential }) => present(credential));
}

const lockItsShift = statement((db, given: Asked, role: Role) =>
  db
    .select({ shift: shifts, professionalId: applications.professionalId })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(thisApplication(given, role))
    .for("no key update", { of: shifts }),
);

/** Takes the lock of the application's shift. Read the application itself afterwards, to see the last holder's work. */
export async function lockApplication(
  tx: Transaction,
  actor: Actor,
  applicationId: string,
): Promise<{ shift: ShiftRow; professionalId: string }> {
  const orgId = actor.role === "org_manager" ? orgIdOf(actor) : null;
  return found((await lockItsShift(tx.db, { ...actor, orgId, applicationId }, actor.role))[0]);
}
