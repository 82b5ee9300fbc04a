import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui/toast";
import { useApproveHours } from "@/hooks/approvals";
import type { Allocation } from "@/shared/contracts/allocations";

/** Approves the amount on screen, then goes straight to paying when the manager is the one who must pay it. */
export function useApproveAndPay({ id, amountCents }: Allocation): { onPress: () => void; busy: boolean } {
  const { t } = useTranslation();
  const approve = useApproveHours();
  const onPress = (): void =>
    approve.mutate(
      { params: { id }, body: { amountCents: amountCents ?? undefined } },
      {
        onSuccess: ({ awardedCents, payoutToPayId }) => {
          showToast(t("approvals.approved", { amountCents: awardedCents }), "success");
          if (payoutToPayId) router.push(`/org/pay/${payoutToPayId}`);
        },
        onError: (error) => showToast(error.message, "error"),
      },
    );
  return { onPress, busy: approve.isPending };
}
