import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Tiles } from "@/components/ui/tiles";
import { showToast } from "@/components/ui/toast";
import { useApprovalSummary, useApproveUnflagged } from "@/hooks/approvals";

/** The counts, and approving at once all the hours that have no flag. */
export function ApprovalOverview(): ReactElement | null {
  const { t } = useTranslation();
  const summary = useApprovalSummary().data;
  const approveAll = useApproveUnflagged();
  // Held as it was shown, so that hours arriving behind the sheet are not approved unseen.
  const [batch, setBatch] = useState<{ count: number; totalCents: number }>();
  if (!summary) return null;

  const { awaiting, unflagged, flaggedCount, disputedCount } = summary;
  function finish(message: string, tone: "success" | "error"): void {
    setBatch(undefined);
    showToast(message, tone);
  }
  return (
    <>
      <Tiles
        tiles={[
          { label: t("approvals.filter.awaiting"), value: awaiting.count, solid: true },
          { label: t("approvals.flagged"), value: flaggedCount },
          { label: t("approvals.filter.disputed"), value: disputedCount },
        ]}
      />
      {unflagged.count > 1 && (
        <Button variant="secondary" label={t("approvals.all.action", unflagged)} onPress={() => setBatch(unflagged)} />
      )}
      {batch && (
        <ConfirmSheet
          visible
          title={t("approvals.all.title")}
          text={t("approvals.all.text", batch)}
          confirmLabel={t("approvals.all.confirm", batch)}
          busy={approveAll.isPending}
          onClose={() => setBatch(undefined)}
          onConfirm={() =>
            approveAll.mutate(
              { body: batch },
              {
                onSuccess: ({ totalCents }) => finish(t("approvals.approved", { amountCents: totalCents }), "success"),
                onError: (error) => finish(error.message, "error"),
              },
            )
          }
        />
      )}
    </>
  );
}
