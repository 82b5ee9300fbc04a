import Undo2 from "lucide-react-native/icons/undo-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { Pair } from "@/components/ui/pair";
import { showToast } from "@/components/ui/toast";
import { useSettleOverpayment } from "@/hooks/extras";
import type { Allocation } from "@/shared/contracts/allocations";

const outcomes = ["returned", "forgiven"] as const;
type Outcome = (typeof outcomes)[number];

/** Money that was sent before a correction took it away. Both sides see it until a manager says how it ended. */
export function Overpaid({
  allocation,
  canSettle,
}: {
  allocation: Allocation;
  canSettle: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const settle = useSettleOverpayment();
  const [chosen, setChosen] = useState<Outcome>();
  const { id, overpaidCents: amountCents } = allocation;
  if (amountCents === 0) return null;

  function record(outcome: Outcome): void {
    function onSuccess(): void {
      setChosen(undefined);
      showToast(t(`extras.overpaid.${outcome}.done`), "success");
    }
    settle.mutate({ params: { id }, body: { outcome } }, { onSuccess });
  }

  return (
    <>
      <Note
        tone="waiting"
        icon={Undo2}
        title={t("extras.overpaid.title", { amountCents })}
        text={t("extras.overpaid.text")}
      />
      {canSettle && (
        <Pair>
          {outcomes.map((outcome) => (
            <Button
              key={outcome}
              small
              variant="secondary"
              className="grow"
              label={t(`extras.overpaid.${outcome}.action`)}
              onPress={() => setChosen(outcome)}
            />
          ))}
        </Pair>
      )}
      {chosen && (
        <ConfirmSheet
          visible
          title={t(`extras.overpaid.${chosen}.title`, { amountCents })}
          text={t(`extras.overpaid.${chosen}.text`)}
          confirmLabel={t(`extras.overpaid.${chosen}.action`)}
          busy={settle.isPending}
          error={settle.error?.message}
          onConfirm={() => record(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
