import { eq } from "drizzle-orm";
import { credentialDocuments, credentials } from "@/drizzle/credentials";
import { onlyRow } from "@/server/db/database";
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
import { inspectFile, type StoredFile } from "@/server/services/credentials/inspect-file";
import { recordHistory } from "@/server/services/history/record";
import { conflict, forbidden, found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/credentials";
import type { Read } from "@/shared/contracts/route";
import { formatRegistration, type StoredRegistration } from "@/shared/rules/registration";

type Submission = Read<typeof contracts.submitCredential, "body">;
type Fields = StoredRegistration & { registration: string | null };

const mostCredentials = 12;

/** The credentials that a submission follows: those of the same registration, or else of the one that it names. */
function predecessors(holder: Holder, fields: Fields, replaces?: string): CredentialRow[] {
  const named = replaces ? found(holder.credentials.find(({ id }) => id === replaces)) : undefined;
  const same = holder.credentials.find(({ registration }) => registration === fields.registration);
  const lineage = holder.credentials.filter(({ lineageId }) => lineageId === (same ?? named)?.lineageId);
  // Another registration never takes the place of one that is in force.
  return same || lineage.every(({ status }) => status !== "approved") ? lineage : [];
}

/** A correction keeps its place in the queue. */
async function correct(tx: Transaction, pending: CredentialRow, fields: Fields): Promise<CredentialRow> {
  await tx.db.delete(credentialDocuments).where(eq(credentialDocuments.credentialId, pending.id));
  const act = { actorId: pending.userId, action: "corrected" };
  return changeCredential(
    tx,
    pending.id,
    { ...fields, specialties: [], validUntil: null, version: pending.version + 1 },
    act,
  );
}

async function add(tx: Transaction, holder: Holder, earlier: CredentialRow[], fields: Fields): Promise<CredentialRow> {
  if (earlier.length === 0 && holder.credentials.length >= mostCredentials) {
    throw conflict("too_many_credentials", { maximum: mostCredentials });
  }
  for (const ended of earlier.filter(({ status }) => status !== "approved")) await retire(tx, ended);
  const values = { ...fields, userId: holder.userId, lineageId: earlier[0]?.lineageId, submittedAt: tx.now };
  const row = onlyRow(await tx.db.insert(credentials).values(values).returning());
  const action = earlier.length === 0 ? "submitted" : "resubmitted";
  await recordHistory(tx, "credential", row.id, { actorId: holder.userId, action });
  return row;
}

export async function submitCredential(
  ctx: Context,
  actor: Actor,
  { registration, replaces }: Submission,
  uploads: Buffer[],
  names: string[],
): Promise<HeldCredential> {
  const files: StoredFile[] = [];
  for (const [index, upload] of uploads.entries()) files.push(await inspectFile(upload, names[index] ?? ""));
  const fields = { ...registration, registration: formatRegistration(registration) };

  return transact(ctx, async (tx) => {
    const holder = await lockHolder(tx, actor.userId);
    if (!holder) throw forbidden("onboarding_needed");
    if (holder.suspended) throw conflict("professional_suspended");
    const earlier = predecessors(holder, fields, replaces);
    const pending = earlier.find(({ status }) => status === "pending");
    const row = await (pending ? correct(tx, pending, fields) : add(tx, holder, earlier, fields));
    await tx.db.insert(credentialDocuments).values(files.map((file) => ({ ...file, credentialId: row.id })));
    await settleVerification(tx, holder);
    return present(row);
  });
}
