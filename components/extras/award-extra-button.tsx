import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ExtraSheet } from "@/components/extras/extra-sheet";
import { Button } from "@/components/ui/button";
import { useAddExtra } from "@/hooks/extras";
import type { Allocation } from "@/shared/contracts/allocations";
import { extraAwardRefusal, extraKinds } from "@/shared/rules/extras";

/** For a manager, once the shift has been worked or called off. */
export function AwardExtraButton({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const award = useAddExtra();
  const [awarding, setAwarding] = useState(false);
  const { id, extras, amountCents, cancelledAt } = allocation;
  const standing = extras.filter(({ status }) => status !== "declined").map(({ kind }) => kind);
  const [first, ...others] = extraKinds.filter(
    (kind) => !extraAwardRefusal(kind, allocation) && (kind === "bonus" || !standing.includes(kind)),
  );
  if (!first || (amountCents === null && !cancelledAt)) return null;
  return (
    <>
      <Button variant="secondary" icon={Plus} label={t("extras.award.title")} onPress={() => setAwarding(true)} />
      {awarding && (
        <ExtraSheet
          allocation={allocation}
          act="award"
          kinds={[first, ...others]}
          busy={award.isPending}
          onSend={(body) => award.mutateAsync({ params: { id }, body })}
          onClose={() => setAwarding(false)}
        />
      )}
    </>
  );
}
