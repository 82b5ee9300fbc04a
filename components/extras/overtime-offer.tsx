import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ExtraSheet } from "@/components/extras/extra-sheet";
import { askedOvertime } from "@/components/extras/overtime-question";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { CurrentAllocation } from "@/hooks/attendance";
import { useOnline } from "@/hooks/connection";
import { useAddExtra } from "@/hooks/extras";
import { useNow } from "@/hooks/now";
import { dateOrNull, termsOf } from "@/lib/allocation-times";
import { overtimeAskDays, overtimeAskRefusal, overtimeOf } from "@/shared/rules/extras";

/** For a professional who stayed beyond the shift: the sum that she can ask for, or how her request stands. */
export function OvertimeOffer({ allocation }: { allocation: CurrentAllocation }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const online = useOnline();
  const ask = useAddExtra();
  const [asking, setAsking] = useState(false);
  const { id, minutesWorked, checkOutAt, unsent } = allocation;

  const asked = askedOvertime(allocation);
  if (asked) {
    const text = t(asked.escalatedAt ? "attendance.ask.withReviewers" : "attendance.ask.waiting");
    return <Note tone="waiting" title={t("extras.asked", { amountCents: asked.amountCents })} text={text} />;
  }
  const terms = termsOf(allocation);
  const overtime = overtimeOf(terms, minutesWorked);
  const answers = allocation.extras.filter(({ kind }) => kind === "overtime").map(({ status }) => status);
  const refusal = overtimeAskRefusal({ ...terms, minutesWorked, checkOutAt: dateOrNull(checkOutAt) }, now);
  if (!overtime || refusal || answers.includes("awarded")) return null;
  const declined = answers.length > 0;
  return (
    <View className="gap-2">
      <Text center>{t(declined ? "extras.ask.declined" : "extras.ask.offer", { ...overtime })}</Text>
      <Button
        variant={declined ? "secondary" : "primary"}
        label={t("extras.ask.action", { ...overtime })}
        disabled={!online || unsent}
        disabledReason={t("extras.ask.later", { days: overtimeAskDays })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ExtraSheet
          allocation={allocation}
          act="ask"
          kinds={["overtime"]}
          busy={ask.isPending}
          onSend={(body) => ask.mutateAsync({ params: { id }, body })}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
