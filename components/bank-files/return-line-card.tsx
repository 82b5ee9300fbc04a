import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BankCodes } from "@/components/bank-files/bank-codes";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import type { StatusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import type { ReturnLine } from "@/shared/contracts/bank-files";
import { formatMoney } from "@/shared/locales/format";

const tones: Record<ReturnLine["result"], StatusTone> = {
  settles: "good",
  rejects: "bad",
  paid_twice: "bad",
  amount_differs: "bad",
  contradicts: "bad",
  unclear: "waiting",
  waits: "underway",
  known: "neutral",
  not_ours: "neutral",
};

const stepsAfterRefusal = ["pay", "send", "correct_key", "review"] as const;

export function ReturnLineCard({ line }: { line: ReturnLine }): ReactElement {
  const { t } = useTranslation();
  const { result, payout } = line;
  const step = stepsAfterRefusal.find((candidate) => candidate === payout?.step);
  const amounts = { paidCents: line.amountCents, owedCents: payout?.amountCents };
  const effect =
    result === "rejects" ? step && t(`bank.return.then.${step}`) : t(`bank.return.effect.${result}`, amounts);
  return (
    <Card stripe={tones[result]} testID="return-line">
      <CardHeading
        title={payout ? (payout.payeeName ?? t("common.deletedPerson")) : line.reference || t("bank.return.unnamed")}
        subtitle={formatMoney(line.amountCents)}
        aside={<Badge label={t(`bank.return.result.${result}`)} tone={tones[result]} />}
      />
      <BankCodes meanings={line.meanings} />
      {effect && <Text>{effect}</Text>}
      <Text variant="detail" tone="quiet">
        {t("bank.return.source", { line: line.line })}
      </Text>
    </Card>
  );
}
