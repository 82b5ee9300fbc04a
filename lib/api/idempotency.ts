import { randomUUID } from "expo-crypto";
import { isFinalRefusal } from "@/lib/api/errors";
import { keepWriteOfDraft, writeOfDraft, type KeyedWrite } from "@/lib/offline/drafts";

/** The latest write to each target that our server has not yet decided. */
const undecided = new Map<string, KeyedWrite>();
const draftsBeingSent = new Set<string>();

const onlyChangesStatus = ({ content }: KeyedWrite): boolean => /^(\{("version":\d+)?\})?$/.test(content);
const holdsPassword = (content: string): boolean => /"\w*password":/i.test(content);

function settle(target: string, key: string): void {
  for (const [other, write] of undecided) {
    // Once another write has acted (apply, withdraw, apply), the same tap is a new intention, and the old key would
    // only replay a stale answer.
    if (write.key === key || (other !== target && onlyChangesStatus(write))) undecided.delete(other);
  }
}

/** While `send` runs, the key of each write is stored with this draft, so the restored form sends the same key. */
export async function sendingDraft(name: string, send: () => Promise<unknown>): Promise<void> {
  draftsBeingSent.add(name);
  try {
    await send();
  } finally {
    draftsBeingSent.delete(name);
  }
}

/** Runs a write with an `Idempotency-Key` that stays the same until the server decides it, however often it is tapped. */
export async function withIdempotencyKey<Result>(
  target: string,
  content: string,
  write: (key: string) => Promise<Result>,
): Promise<Result> {
  const draft = holdsPassword(content) ? undefined : [...draftsBeingSent].at(-1);
  const earlier = [undecided.get(target), draft ? writeOfDraft(draft, target) : undefined];
  const key = earlier.find((sent) => sent?.content === content)?.key ?? randomUUID();
  undecided.set(target, { content, key });
  if (draft) await keepWriteOfDraft(draft, target, { content, key });
  try {
    const result = await write(key);
    settle(target, key);
    return result;
  } catch (error) {
    if (isFinalRefusal(error)) {
      settle(target, key);
      if (draft) await keepWriteOfDraft(draft, target, undefined);
    }
    throw error;
  }
}
