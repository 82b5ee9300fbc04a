import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui/toast";
import { useApproveHours } from "@/hooks/approvals";
import { serverNow } from "@/lib/server-clock";
import type { Allocation } from "@/shared/contracts/allocations";
import { siteDate } from "@/shared/rules/schedule";

/** Approves the amount on screen, then goes straight to paying when the manager is the one who must pay it now. */
export function useApproveAndPay(
  { id, amountCents, shift }: Allocation,
  { withdrawDispute }: { withdrawDispute?: boolean } = {},
): { onPress: () => void; busy: boolean } {
  const { t } = useTranslation();
  const approve = useApproveHours();
  const onPress = (): void =>
    approve.mutate(
      { params: { id }, body: { amountCents: amountCents ?? undefined, withdrawDispute } },
      {
        onSuccess: ({ awardedCents, extraCents, payDate, payoutToPayId }) => {
          showToast(t("approvals.approved", { amountCents: awardedCents - extraCents }), "success");
          const isDue = !payDate || payDate <= siteDate(serverNow(), shift.site.timeZone);
          if (payoutToPayId && isDue) router.push(`/org/pay/${payoutToPayId}`);
        },
        onError: (error) => {
          showToast(error.message, "error");
          // A colleague's dispute takes these hours off the list, so it is shown on their own screen.
          if ("code" in error && error.code === "in_dispute") router.navigate(`/allocations/${id}`);
        },
      },
    );
  return { onPress, busy: approve.isPending };
}
