import { and, eq, sql } from "drizzle-orm";
import { signIns } from "@/drizzle/accounts";
import { answeredWrites } from "@/drizzle/requests";
import { driverError, type Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Answer } from "@/server/http/answer";
import { inOneTransaction } from "@/server/http/write-transaction";
import { holdSignIn, lockSignIns } from "@/server/services/accounts/sign-in-locks";
import { sealBody, unsealBody } from "@/server/services/accounts/stored-answers";
import type { Actor } from "@/server/services/actor";
import { againAfterDeadlock, keyedHash, type Context } from "@/server/services/context";
import { badValue, conflict } from "@/server/services/refused";
import { encodeSignals, sendingSignals, sendSignals, type Signal } from "@/server/services/signals";

const maxKeyLength = 200;

export interface Write {
  actor: Actor;
  endsSignIns: boolean;
  keyed?: {
    key: string;
    /** The method, path and input, to tell a repeat from a key used for something else. */
    request: string;
    /** Whether the key had an answer when the request arrived. */
    answered: boolean;
  };
}

type Stored = typeof answeredWrites.$inferSelect;
type Claim = Pick<Stored, "userId" | "key" | "requestHash">;

const readAnswer = statement((db, given: Given<Claim>) =>
  db
    .select()
    .from(answeredWrites)
    .where(and(eq(answeredWrites.userId, given("userId")), eq(answeredWrites.key, given("key")))),
);

/** Stores nothing for a sign-in that has ended, so that a deleted account leaves no key. It also sends the signals. */
const storeAnswer = statement((db, given: Given<Stored & { signInId: string; signals: string[] }>) => {
  const inserting = db
    .insert(answeredWrites)
    .select(
      sql`select ${given("userId")}::uuid, ${given("key")}::text, ${given("requestHash")}::text, ${given("status")}::int,
        ${given("sealedBody")}::text, ${given("mentions")}::text[], ${given("createdAt")}::timestamptz
        from ${signIns} where id = ${given("signInId")} for key share`,
    )
    .returning({ key: answeredWrites.key });
  return db
    .with(db.$with("stored").as(inserting))
    .select({ sent: sql`sent` })
    .from(sendingSignals(given("signals")));
});

async function firstAnswer(ctx: Context, claim: Claim): Promise<Answer> {
  const [first] = await readAnswer(ctx.db, claim);
  if (first && first.requestHash !== claim.requestHash) throw badValue({ code: "key_reused" });
  if (!first?.status) throw conflict("already_done");
  return { status: first.status, body: await unsealBody(ctx, first.sealedBody) };
}

/**
 * Runs a signed-in write. With a key, the write and its answer commit together, so a crash leaves both or neither. Of
 * two copies that run at once, the second to store its answer is rolled back, and gives the first one's.
 */
export async function answerWrite(ctx: Context, write: Write, act: (ctx: Context) => Promise<Answer>): Promise<Answer> {
  const { actor, keyed } = write;
  if (keyed && keyed.key.length > maxKeyLength) {
    throw badValue({ code: "too_long", details: { maximum: maxKeyLength } }, "Idempotency-Key");
  }
  const claim = keyed && { userId: actor.userId, key: keyed.key, requestHash: keyedHash(ctx, "write", keyed.request) };
  if (claim && keyed.answered) return firstAnswer(ctx, claim);

  const open = (db: Database): Promise<void> => (write.endsSignIns ? lockSignIns(db, actor) : holdSignIn(db, actor));
  const close = async (db: Database, { status, body }: Answer, signals: Signal[]): Promise<void> => {
    // These ask for the same request again, later or with a newer token.
    const undecided = status === 401 || status === 429 || status >= 500;
    if (!claim || undecided) return sendSignals(db, signals);
    const stored = { ...claim, ...(await sealBody(ctx, body)), status, createdAt: ctx.clock.now() };
    await storeAnswer(db, { ...stored, signInId: actor.signInId, signals: encodeSignals(signals) });
  };
  try {
    return await againAfterDeadlock(() => inOneTransaction(ctx, { open, act, close }));
  } catch (error) {
    if (claim && driverError(error).constraint === "answered_writes_user_id_key_pk") return firstAnswer(ctx, claim);
    throw error;
  }
}
