import type { UseQueryResult } from "@tanstack/react-query";
import { moneyMoves } from "@/hooks/payouts";
import { usePages, useRead, useWrite, type Pages, type ReadOptions, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import * as payments from "@/shared/contracts/payments";
import type { Written } from "@/shared/contracts/route";
import * as transfers from "@/shared/contracts/transfers";

export function usePayees(
  query: Written<typeof payments.listPayees, "query"> = {},
  options?: ReadOptions,
): Pages<typeof payments.listPayees> {
  return usePages(payments.listPayees, "payouts", { query }, options);
}

/** The next person by name who is due or has an open Pix code, and how many such people are left. */
export function useDueAfter(payeeId: string | undefined): UseQueryResult<Answer<typeof payments.listPayees>> {
  const query = { due: true, openCode: true, limit: 1, cursor: payeeId };
  return useRead(payments.listPayees, "payouts", { query }, { staleTime: 0 });
}

export function usePayee(id: string): UseQueryResult<payments.Payee> {
  return useRead(payments.readPayee, "payouts", { params: { id } }, { staleTime: 0 });
}

export function useNextPayments(): Pages<typeof payments.listNextPayments> {
  return usePages(payments.listNextPayments, "earnings", {}, { offline: true });
}

export function useTransfers(
  query: Written<typeof transfers.listTransfers, "query">,
  options?: ReadOptions,
): Pages<typeof transfers.listTransfers> {
  return usePages(transfers.listTransfers, "payouts", { query }, options);
}

/** Keep it offline for the professional only: a manager's stored Pix code could be paid a second time. */
export function useTransfer(id: string, { offline }: { offline: boolean }): UseQueryResult<transfers.Transfer> {
  return useRead(transfers.readTransfer, "payouts", { params: { id } }, { offline, staleTime: 0 });
}

export function useTransferCase(caseId: string): UseQueryResult<Answer<typeof transfers.readTransferCase>> {
  return useRead(transfers.readTransferCase, "cases", { params: { id: caseId } });
}

export function useCreateTransfer(): Write<typeof transfers.createTransfer> {
  return useWrite(transfers.createTransfer, moneyMoves);
}

export function useEnterWithholdings(): Write<typeof transfers.enterWithholdings> {
  return useWrite(transfers.enterWithholdings, { refreshes: ["payouts"] });
}

export function useRecordPayment(): Write<typeof transfers.recordTransferPayment> {
  return useWrite(transfers.recordTransferPayment, moneyMoves);
}

export function useCorrectPayment(): Write<typeof transfers.correctTransferPayment> {
  return useWrite(transfers.correctTransferPayment, moneyMoves);
}

export function useRecordRefusal(): Write<typeof transfers.recordTransferRefusal> {
  return useWrite(transfers.recordTransferRefusal, moneyMoves);
}

export function useConfirmReceived(): Write<typeof transfers.confirmTransferReceived> {
  return useWrite(transfers.confirmTransferReceived, moneyMoves);
}

/** The actions on a transfer that consist of saying something. */
export const messageRoutes = {
  report_not_received: transfers.reportTransferMissing,
  challenge_withholdings: transfers.challengeWithholdings,
  refer: transfers.referTransfer,
  reply: transfers.replyToChallenge,
};
export type TransferMessage = keyof typeof messageRoutes;

export function useTransferMessage(action: TransferMessage): Write<(typeof messageRoutes)[TransferMessage]> {
  return useWrite(messageRoutes[action], moneyMoves);
}
