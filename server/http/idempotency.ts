import { and, eq } from "drizzle-orm";
import { answeredWrites } from "@/drizzle/requests";
import { onlyRow } from "@/server/db/database";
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
  const thisWrite = and(eq(answeredWrites.userId, userId), eq(answeredWrites.key, key));

  return transact(ctx, async (tx) => {
    const claimed = await tx.db
      .insert(answeredWrites)
      .values({ userId, key, requestHash, createdAt: tx.now })
      .onConflictDoNothing()
      .returning({ key: answeredWrites.key });
    if (claimed.length === 0) {
      const first = onlyRow(await tx.db.select().from(answeredWrites).where(thisWrite));
      if (first.requestHash !== requestHash) throw badValue({ code: "key_reused" });
      if (first.status === null) throw conflict("already_done");
      return { status: first.status, body: await unsealBody(tx, first.sealedBody) };
    }
    const answer = await act(tx);
    await tx.db
      .update(answeredWrites)
      .set({ status: answer.status, ...(await sealBody(tx, answer.body)) })
      .where(thisWrite);
    return answer;
  });
}
