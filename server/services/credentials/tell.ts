import type { Transaction } from "@/server/services/context";
import type { CredentialRow } from "@/server/services/credentials/held";
import { notify, type Message } from "@/server/services/notifications/notify";

export function tellHolder(tx: Transaction, credential: CredentialRow, notice: Message["notice"]): Promise<void> {
  const { id, userId, councilType, status, validUntil } = credential;
  const payload = { councilType, status, validUntil };
  return notify(
    tx,
    { userIds: [userId] },
    { kind: "credential", notice, recordType: "credential", recordId: id, payload },
  );
}
