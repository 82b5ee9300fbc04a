import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BankCodes } from "@/components/bank-files/bank-codes";
import { attemptTones } from "@/components/payouts/attempt-tones";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import type { FileLine } from "@/shared/contracts/bank-files";
import { formatMoney } from "@/shared/locales/format";

export function FileLineCard({ line }: { line: FileLine }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/org/transfer/${line.transferId}`)}>
      <CardHeading
        title={line.payeeName ?? t("common.deletedPerson")}
        subtitle={`${formatMoney(line.amountCents)} · ${t("bank.payouts", { count: line.payoutCount })}`}
        aside={<Badge label={t(`bank.file.line.${line.status}`)} tone={attemptTones[line.status]} />}
      />
      {line.status !== "paid" && <BankCodes meanings={line.meanings} />}
    </Card>
  );
}
