import { and, eq, isNull } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { suspensions } from "@/drizzle/credentials";
import { amongGivenIds, inGivenOrder } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import { keyedHash, type Context } from "@/server/services/context";
import { found } from "@/server/services/refused";
import type { readProfessional } from "@/shared/contracts/directory";
import type { Written } from "@/shared/contracts/route";

type Person = Omit<Written<typeof readProfessional, "output">, "standing" | "credentials" | "history">;

/** Professionals as reviewers see them, who see everything. */
export const peopleByIds = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select({
      id: users.id,
      name: users.name,
      email: users.authSubject,
      phone: users.phone,
      createdAt: users.createdAt,
      cpf: professionals.cpf,
      specialties: professionals.specialties,
      verification: professionals.verification,
      suspendedAt: suspensions.suspendedAt,
    })
    .from(users)
    .innerJoin(professionals, eq(professionals.userId, users.id))
    .leftJoin(suspensions, eq(suspensions.userId, users.id))
    .where(and(isNull(users.deletedAt), amongGivenIds(users.id, given)))
    .orderBy(inGivenOrder(users.id, given)),
);

export async function readPerson(ctx: Context, userId: string): Promise<Person> {
  return found((await peopleByIds(ctx.db, { ids: [userId] }))[0]);
}

export function suspendedCpfHash(ctx: Context, cpf: string): string {
  return keyedHash(ctx, "suspended-cpf", cpf);
}
