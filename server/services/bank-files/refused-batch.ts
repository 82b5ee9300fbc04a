import { and, eq, gte, sql } from "drizzle-orm";
import { subDays } from "date-fns/subDays";
import { bankFiles } from "@/drizzle/bank-files";
import { idsOf } from "@/server/db/by-ids";
import { selectFiles, type SummedFile } from "@/server/services/bank-files/queries";
import type { BankReturn, BatchAnswer } from "@/server/services/bank-files/read-return";
import { stampOf } from "@/server/services/bank-files/write-remittance";
import type { Transaction } from "@/server/services/context";

const searchedDays = 90;

/** A header's date and time, year first. */
const inOrder = (stamp: string): string => stamp.replace(/^(..)(..)(....)/, "$3$2$1");

/**
 * The file that a bank refused without listing its payments. A wrong guess would free payments that the bank is about to
 * make, and some banks number their returns apart from our files, so the header alone is never enough.
 */
export async function fileOfBatch(
  tx: Transaction,
  orgId: string,
  said: BankReturn,
  { totalCents }: BatchAnswer,
): Promise<SummedFile | undefined> {
  const recent = await tx.db
    .select()
    .from(bankFiles)
    .where(
      and(
        eq(bankFiles.orgId, orgId),
        gte(bankFiles.createdAt, subDays(tx.now, searchedDays)),
        sql`${bankFiles.payer}->>'bankCode' = ${said.bankCode}`,
      ),
    );
  const sent = recent.filter(
    ({ payer, downloadedAt }) =>
      parseInt(payer.account) === said.account && downloadedAt && inOrder(stampOf(downloadedAt)) <= inOrder(said.stamp),
  );
  const unanswered = sent.filter(({ answeredAt, voidedAt }) => !answeredAt && !voidedAt);
  const hasStamp = ({ downloadedAt }: Pick<SummedFile, "downloadedAt">): boolean =>
    downloadedAt !== null && stampOf(downloadedAt) === said.stamp;

  const named = sent.filter((file) => (said.fileNumber ? file.number === said.fileNumber : hasStamp(file)));
  const confirmed = (await selectFiles(tx, orgId, idsOf(named))).filter((file) => {
    if (totalCents > 0) return file.totalCents === totalCents;
    const isOnlyOneSent = unanswered.length === 1 && unanswered[0]?.id === file.id;
    const nothingAtStake = file.waitingCount + file.paidCount === 0;
    return hasStamp(file) || isOnlyOneSent || nothingAtStake;
  });
  return confirmed.length === 1 ? confirmed[0] : undefined;
}
