import { changesPay } from "@/hooks/approvals";
import { useWrite, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/extras";

export function useAddExtra(): Write<typeof contracts.addExtra> {
  return useWrite(contracts.addExtra, changesPay);
}

export function useAcceptExtra(): Write<typeof contracts.acceptExtra> {
  return useWrite(contracts.acceptExtra, changesPay);
}

export function useDeclineExtra(): Write<typeof contracts.declineExtra> {
  return useWrite(contracts.declineExtra, changesPay);
}

export function useSettleOverpayment(): Write<typeof contracts.settleOverpayment> {
  return useWrite(contracts.settleOverpayment, changesPay);
}
