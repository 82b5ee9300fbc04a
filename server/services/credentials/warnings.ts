import { and, eq, inArray, isNull, ne, or, type SQLWrapper } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { credentialDocuments, credentials, suspensions } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import type { HeldCredential } from "@/server/services/credentials/held";
import { suspendedCpfHash } from "@/server/services/credentials/people";
import type { ReviewWarning } from "@/shared/contracts/credential-review";
import { grantableSpecialties } from "@/shared/rules/coverage";
import type { Specialty } from "@/shared/rules/vocabulary";

interface Subject {
  credential: HeldCredential;
  /** Everything that this professional has sent, replaced or not. */
  sent: HeldCredential[];
  cpf: string;
  specialties: Specialty[];
}

const accountsShown = 5;

function withRegistration(
  ctx: Context,
  { councilType, councilNumber, councilUf, category }: HeldCredential,
): SQLWrapper | [] {
  if (!councilNumber || !councilUf) return [];
  return ctx.db
    .select({ id: credentials.userId })
    .from(credentials)
    .where(
      and(
        eq(credentials.councilNumber, councilNumber),
        eq(credentials.councilType, councilType),
        eq(credentials.councilUf, councilUf),
        category ? or(eq(credentials.category, category), isNull(credentials.category)) : undefined,
      ),
    );
}

function withFile(ctx: Context, credentialId: string): SQLWrapper {
  const hashes = ctx.db
    .select({ sha256: credentialDocuments.sha256 })
    .from(credentialDocuments)
    .where(eq(credentialDocuments.credentialId, credentialId));
  return ctx.db
    .select({ id: credentials.userId })
    .from(credentialDocuments)
    .innerJoin(credentials, eq(credentials.id, credentialDocuments.credentialId))
    .where(inArray(credentialDocuments.sha256, hashes));
}

async function sharedWithOthers(ctx: Context, { credential, cpf }: Subject): Promise<ReviewWarning[]> {
  const holders = [
    ["same_registration", withRegistration(ctx, credential)],
    ["same_cpf", ctx.db.select({ id: professionals.userId }).from(professionals).where(eq(professionals.cpf, cpf))],
    ["same_file", withFile(ctx, credential.id)],
  ] as const;
  const warnings: ReviewWarning[] = [];
  for (const [kind, userIds] of holders) {
    const accounts = await ctx.db
      .select({ id: users.id, name: users.name })
      .from(users)
      .where(and(inArray(users.id, userIds), ne(users.id, credential.userId), isNull(users.deletedAt)))
      .limit(accountsShown);
    if (accounts.length > 0) warnings.push({ kind, accounts });
  }
  return warnings;
}

/** A chosen specialty is no misfit when another of the professional's credentials could cover it. */
function misfits({ credential, sent, specialties }: Subject): Specialty[] {
  const standing = sent.filter(({ status }) => status === "approved" || status === "pending");
  const possible = [credential, ...standing].flatMap(grantableSpecialties);
  return specialties.filter((specialty) => !possible.includes(specialty));
}

export async function warningsAbout(ctx: Context, subject: Subject): Promise<ReviewWarning[]> {
  const { credential, sent, cpf } = subject;
  const warnings = await sharedWithOthers(ctx, subject);
  const sameCpf = eq(suspensions.cpfHash, suspendedCpfHash(ctx, cpf));
  if (await ctx.db.$count(suspensions, and(sameCpf, ne(suspensions.userId, credential.userId)))) {
    warnings.push({ kind: "suspended_cpf" });
  }
  const reasons = sent.flatMap(
    ({ id, status, reason }) => (status === "rejected" && id !== credential.id && reason) || [],
  );
  if (reasons.length > 0) warnings.push({ kind: "earlier_rejection", reasons });
  const specialties = misfits(subject);
  if (specialties.length > 0) warnings.push({ kind: "category_misfit", specialties });
  if (credential.provisional) warnings.push({ kind: "provisional" });
  return warnings;
}
