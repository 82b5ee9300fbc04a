import { eq } from "drizzle-orm";
import { credentials } from "@/drizzle/credentials";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { present, type CredentialRow, type HeldCredential } from "@/server/services/credentials/held";
import {
  changeCredential,
  lockHolder,
  retire,
  settleVerification,
  type Holder,
} from "@/server/services/credentials/holder";
import { sendCredentialNotice } from "@/server/services/credentials/notices";
import { badValue, conflict, found, type Refused } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/credential-review";
import type { Read } from "@/shared/contracts/route";
import { councilLookUps } from "@/shared/rules/council-look-up";
import { grantableSpecialties, proposedSpecialties, requiredCouncil } from "@/shared/rules/coverage";
import { credentialDate, longestValidityYears, yearsAfter } from "@/shared/rules/credential-validity";
import { specialties, type Specialty } from "@/shared/rules/vocabulary";

type Approval = Read<typeof contracts.approveCredential, "body">;
type Rejection = Read<typeof contracts.rejectCredential, "body">;

export const approvedElsewhere: Record<string, () => Refused> = {
  credentials_one_cpf: () => conflict("cpf_approved_elsewhere"),
  credentials_one_registration: () => conflict("registration_approved_elsewhere"),
};

async function lockPending(
  tx: Transaction,
  id: string,
  versionSeen?: number,
): Promise<{ holder: Holder; pending: CredentialRow }> {
  const [owned] = await tx.db.select({ userId: credentials.userId }).from(credentials).where(eq(credentials.id, id));
  const holder = found(await lockHolder(tx, found(owned).userId));
  const pending = holder.credentials.find((each) => each.id === id && each.status === "pending");
  if (!pending) throw conflict("credential_decided");
  if (versionSeen !== undefined && versionSeen !== pending.version) throw conflict("credential_changed");
  return { holder, pending };
}

function requireCleanCheck({ nameMatches, standing, category }: Approval["check"], pending: CredentialRow): void {
  if (!nameMatches) throw badValue({ code: "check_name_differs" }, "check");
  if (standing !== "regular") throw badValue({ code: "check_not_regular" }, "check");
  if (category && category !== pending.category) throw badValue({ code: "check_category_differs" }, "check");
}

function granted(pending: CredentialRow, named = proposedSpecialties(pending)): Specialty[] {
  const grantable = grantableSpecialties(pending);
  const specialty = named.find((each) => !grantable.includes(each));
  if (specialty) throw badValue({ code: "specialty_not_grantable", details: { specialty } }, "specialties");
  return specialties.filter((each) => named.includes(each) || requiredCouncil[each] === "NONE");
}

function lastValidDate(now: Date, named: string | null): string {
  const today = credentialDate(now);
  if (named && (named < today || named > yearsAfter(today, longestValidityYears))) {
    throw badValue({ code: "valid_until_range", details: { years: longestValidityYears } }, "validUntil");
  }
  return named ?? yearsAfter(today, 1);
}

export function approveCredential(ctx: Context, actor: Actor, id: string, approval: Approval): Promise<HeldCredential> {
  const approve = async (tx: Transaction): Promise<HeldCredential> => {
    const { holder, pending } = await lockPending(tx, id, approval.version);
    if (holder.suspended) throw conflict("professional_suspended");
    requireCleanCheck(approval.check, pending);
    const source = approval.check.source ?? councilLookUps[pending.councilType] ?? null;
    const terms = {
      councilCheck: { ...approval.check, category: pending.category, source },
      specialties: granted(pending, approval.specialties),
      validUntil: lastValidDate(tx.now, approval.validUntil ?? pending.validUntil),
    };
    const replaced = holder.credentials.filter((each) => each.lineageId === pending.lineageId && each.id !== id);
    for (const earlier of replaced) await retire(tx, earlier);
    const review = { reviewedBy: actor.userId, reviewedAt: tx.now, approvedCpf: holder.cpf };
    const approved = await changeCredential(
      tx,
      id,
      { ...terms, ...review, status: "approved", reason: null, remindedDays: null },
      { actorId: actor.userId, action: "approved", facts: terms },
    );
    await settleVerification(tx, holder);
    await sendCredentialNotice(tx, approved, "credential_approved");
    return present(approved);
  };
  return transact(ctx, approve, approvedElsewhere);
}

export function rejectCredential(
  ctx: Context,
  actor: Actor,
  id: string,
  rejection: Rejection,
): Promise<HeldCredential> {
  return transact(ctx, async (tx) => {
    const { holder } = await lockPending(tx, id, rejection.version);
    const rejected = await changeCredential(
      tx,
      id,
      {
        status: "rejected",
        reviewedBy: actor.userId,
        reviewedAt: tx.now,
        reason: rejection.reason,
        specialties: [],
        validUntil: null,
      },
      { actorId: actor.userId, action: "rejected", note: rejection.reason },
    );
    await settleVerification(tx, holder);
    await sendCredentialNotice(tx, rejected, "credential_rejected");
    return present(rejected);
  });
}
