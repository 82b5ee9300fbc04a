import { sql } from "drizzle-orm";
import { v7 } from "uuid";
import { history } from "@/drizzle/history";
import type { Transaction } from "@/server/services/context";
import type { Act } from "@/server/services/history/record";
import type { RecordType } from "@/shared/rules/vocabulary";

/** The same line on many records, in one statement. */
export async function recordOnEach(
  tx: Transaction,
  recordType: RecordType,
  recordIds: string[],
  { actorId, action }: Pick<Act, "actorId" | "action">,
): Promise<void> {
  const lineIds = recordIds.map(() => v7());
  await tx.db.execute(sql`insert into ${history} (id, record_id, actor_id, action, record_type, facts, at)
    select line.*, ${actorId}::uuid, ${action}::text, ${recordType}::text, '{}', ${tx.now.toISOString()}::timestamptz
    from unnest(${sql.param(lineIds)}::uuid[], ${sql.param(recordIds)}::uuid[]) as line`);
}
