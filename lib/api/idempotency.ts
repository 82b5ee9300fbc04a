import { randomUUID } from "expo-crypto";
import { isFinalRefusal } from "@/lib/api/errors";

/** The latest write to each target that our server has not yet decided. */
const undecided = new Map<string, { content: string; key: string }>();

function settle(target: string, key: string): void {
  for (const [other, write] of undecided) {
    // A write with no content is a change of status. Once another write has acted (apply, withdraw, apply),
    // the same tap is a new intention, and the old key would only replay a stale answer.
    if (write.key === key || (other !== target && write.content === "")) undecided.delete(other);
  }
}

/** Runs a write with an `Idempotency-Key` that stays the same until the server decides it, however often it is tapped. */
export async function withIdempotencyKey<Result>(
  target: string,
  content: string,
  write: (key: string) => Promise<Result>,
): Promise<Result> {
  const earlier = undecided.get(target);
  const key = earlier?.content === content ? earlier.key : randomUUID();
  undecided.set(target, { content, key });
  try {
    const result = await write(key);
    settle(target, key);
    return result;
  } catch (error) {
    if (isFinalRefusal(error)) settle(target, key);
    throw error;
  }
}
