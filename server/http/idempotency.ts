import { and, eq, sql } from "drizzle-orm";
import { answeredWrites } from "@/drizzle/requests";
import { given, onlyRow, prepared } from "@/server/db/database";
import type { Answer } from "@/server/http/answer";
import { sealBody, unsealBody } from "@/server/services/accounts/stored-answers";
import { keyedHash, transact, type Context } from "@/server/services/context";
import { badValue, conflict } from "@/server/services/refused";

const maxKeyLength = 200;

interface KeyedWrite {
  userId: string;
  key: string;
  /** The method, path and input, to tell a repeat from a key used for something else. */
  request: string;
}

const thisWrite = and(eq(answeredWrites.userId, given("userId")), eq(answeredWrites.key, given("key")));

const claimKey = prepared((db) =>
  db
    .insert(answeredWrites)
    .values({ userId: given("userId"), key: given("key"), requestHash: given("requestHash"), createdAt: given("now") })
    .onConflictDoNothing()
    .returning({ key: answeredWrites.key }),
);

const firstAnswer = prepared((db) => db.select().from(answeredWrites).where(thisWrite));

const storeAnswer = prepared((db) =>
  db
    .update(answeredWrites)
    .set({
      status: sql`${given("status")}`,
      sealedBody: sql`${given("sealedBody")}`,
      mentions: sql`${given("mentions")}`,
    })
    .where(thisWrite),
);

/**
 * The key, the write and its answer commit together, so a crash leaves all or none of them. A concurrent repeat waits
 * on the key's row, and then reads the first answer.
 */
export function answerOnce(ctx: Context, write: KeyedWrite, act: (ctx: Context) => Promise<Answer>): Promise<Answer> {
  const { userId, key } = write;
  if (key.length > maxKeyLength) {
    throw badValue({ code: "too_long", details: { maximum: maxKeyLength } }, "Idempotency-Key");
  }
  const requestHash = keyedHash(ctx, "write", write.request);

  return transact(ctx, async (tx) => {
    const claimed = await claimKey(tx.db).execute({ userId, key, requestHash, now: tx.now });
    if (claimed.length === 0) {
      const first = onlyRow(await firstAnswer(tx.db).execute({ userId, key }));
      if (first.requestHash !== requestHash) throw badValue({ code: "key_reused" });
      if (first.status === null) throw conflict("already_done");
      return { status: first.status, body: await unsealBody(tx, first.sealedBody) };
    }
    const answer = await act(tx);
    await storeAnswer(tx.db).execute({ userId, key, status: answer.status, ...(await sealBody(tx, answer.body)) });
    return answer;
  });
}
