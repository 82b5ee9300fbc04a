import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { DeskRow } from "@/components/ui/desk-row";
import { statusTone } from "@/components/ui/status-tone";
import type { PayeeSums } from "@/shared/contracts/payments";
import type { TransferSummary } from "@/shared/contracts/transfers";
import { formatMoney } from "@/shared/locales/format";

type RowProps = { chosen: boolean; onPress: () => void };

/** One person in Payments: what is due now, what falls due when, and what is overdue. */
export function PayeeRow({ payee, cents, ...row }: RowProps & { payee: PayeeSums; cents: number }): ReactElement {
  const { t } = useTranslation();
  const { overdueCents, failedCents, dueCents, hasOpenCode, failureReason, nextPayDate: payDate } = payee;
  const parts = (["dueCents", "laterCents", "onTheWayCents", "heldCents", "failedCents", "withheldCents"] as const)
    .filter((part) => payee[part] > 0)
    .map((part) =>
      part === "dueCents" && dueCents === cents
        ? t("payments.dueNow")
        : t(`payments.part.${part}`, { cents: payee[part], payDate }),
    );
  const resting = dueCents > 0 || hasOpenCode ? "waiting" : "neutral";
  const badges = [
    overdueCents > 0 && (
      <Badge key="late" tone="bad" label={t("payments.part.overdueCents", { cents: overdueCents })} />
    ),
    hasOpenCode && <Badge key="code" tone="underway" label={t("payments.codeOpen")} />,
  ].filter(Boolean);
  return (
    <DeskRow
      {...row}
      testID="payee"
      title={payee.name}
      aside={cents > 0 && formatMoney(cents)}
      description={[...parts, failureReason && t(`payouts.reason.${failureReason}`)].filter(Boolean).join("\n")}
      stripe={overdueCents + failedCents > 0 ? "bad" : resting}
    >
      {badges.length > 0 && badges}
    </DeskRow>
  );
}

export function TransferRow({ transfer, ...row }: RowProps & { transfer: TransferSummary }): ReactElement {
  const { t } = useTranslation();
  const { payee, paidOn, rail, status, shiftCount, grossCents, netCents, openCases } = transfer;
  const facts = [
    paidOn && t("payouts.paidOn", { paidOn }),
    t("transfers.shifts", { count: shiftCount }),
    t(`payments.rail.name.${rail}`),
    netCents < grossCents && t("transfers.netOf", { netCents }),
  ];
  return (
    <DeskRow
      {...row}
      testID="transfer-row"
      title={payee.name ?? t("common.deletedPerson")}
      aside={formatMoney(grossCents)}
      description={facts.filter(Boolean).join(" · ")}
      stripe={statusTone(status)}
    >
      {openCases.length > 0 &&
        openCases.map((kind) => <Badge key={kind} tone="waiting" label={t(`cases.kind.${kind}`)} />)}
    </DeskRow>
  );
}
