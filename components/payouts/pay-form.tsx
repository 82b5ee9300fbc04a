import { router } from "expo-router";
import QrIcon from "lucide-react-native/icons/qr-code";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PageFrame } from "@/components/payouts/pix-code-page";
import { PixHero, TransferSums } from "@/components/payouts/transfer-sums";
import { WithholdingsSheet } from "@/components/payouts/withholdings-sheet";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CheckboxRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useCopy } from "@/hooks/clipboard";
import { useFormat } from "@/hooks/format";
import { useRailChoice } from "@/hooks/payouts";
import { useCreateTransfer } from "@/hooks/transfers";
import type { Payee } from "@/shared/contracts/payments";
import type { Payout } from "@/shared/contracts/payouts";
import type { Transfer } from "@/shared/contracts/transfers";
import { formatMoney } from "@/shared/locales/format";
import { byKind, sumCents } from "@/shared/rules/withholdings";

type Props = { payee: Payee; payable: Payout[]; frame: PageFrame; onSent?: () => void; children: ReactNode };

/** Chooses what one Pix pays, and starts it. What is due is chosen at first or, if nothing is, all that can be paid early. */
export function PayForm({ payee, payable, frame, onSent, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const create = useCreateTransfer();
  const { copy } = useCopy(() => showToast(t("payments.pay.copied")));
  const usualRail = useRailChoice().data?.rail;
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [withholding, setWithholding] = useState(false);

  const isEarly = !payable.some(({ due }) => due);
  const chosen = payable.filter(({ id, due }) => ticks[id] ?? (due || isEarly));
  const grossCents = sumCents(chosen);
  const withholdings = byKind(chosen.flatMap((payout) => payout.withholdings));
  const netCents = Math.max(0, grossCents - sumCents(withholdings));
  const automatic = payable.some((payout) => payout.automatic);
  const reasons = [...new Set(payable.flatMap(({ failureReason }) => failureReason ?? []))];

  function start(rail: "automatic" | "pix_code"): Pick<ButtonProps, "onPress" | "busy" | "disabled"> {
    // A colleague may have entered withholdings that this screen does not show yet.
    const body = { payoutIds: chosen.map(({ id }) => id), asEntered: true, rail };
    const onSuccess = ({ pixCode }: Transfer): void => {
      if (pixCode) return copy(pixCode.payload);
      showToast(t("payments.pay.sent"));
      onSent?.();
    };
    return {
      onPress: () => create.mutate({ body }, { onSuccess, onError: (error) => showToast(error.message, "error") }),
      busy: create.isPending,
      disabled: netCents === 0,
    };
  }

  function when({ overdue, due, payDate }: Payout): string {
    if (overdue) return t("payouts.overdue");
    return due ? t("payments.dueNow") : t("payments.dueOn", { payDate });
  }

  const footer = (
    <>
      {automatic && <Button label={t("payments.pay.sendNow")} {...start("automatic")} />}
      <Button
        icon={QrIcon}
        variant={automatic ? "secondary" : "primary"}
        label={t("payments.pay.showCode")}
        disabledReason={t(chosen.length === 0 ? "payments.pay.chooseOne" : "payments.pay.nothingLeft")}
        {...start("pix_code")}
      />
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <PixHero
        cents={netCents}
        party={t("payments.pay.to", { name: payee.name ?? t("common.deletedPerson") })}
        lines={[
          t("transfers.shifts", { count: new Set(chosen.map(({ allocationId }) => allocationId)).size }),
          payee.company && t("transfers.asCompany", payee.company),
        ]}
      />
      {reasons.map((reason) => (
        <Note key={reason} tone="waiting" title={t("payments.pay.lastTry")} text={t(`payouts.reason.${reason}`)} />
      ))}
      {isEarly && <Note text={t(automatic ? "payments.pay.earlyAutomatic" : "payments.pay.early")} />}
      {usualRail === "automatic" && !automatic && <Note text={t("payments.pay.companyByHand")} />}
      <CheckboxRows
        label={t("payments.pay.shifts")}
        value={chosen.map(({ id }) => id)}
        onChange={(ids) => setTicks(Object.fromEntries(payable.map(({ id }) => [id, ids.includes(id)])))}
        options={payable.map((payout) => ({
          value: payout.id,
          label: `${formatMoney(payout.amountCents)} · ${format.date(payout.shift.siteDate)}`,
          description: `${payout.shift.site.name} · ${when(payout)}`,
        }))}
      />
      {chosen.length > 0 && (
        <Card>
          <TransferSums grossCents={grossCents} withholdings={withholdings} />
          <Button
            small
            variant="secondary"
            label={t("transfers.withholdings.enter")}
            onPress={() => setWithholding(true)}
          />
        </Card>
      )}
      {usualRail === "bank_file" && (
        <Button
          variant="secondary"
          label={t("payments.pay.byFile")}
          onPress={() => router.push("/org/bank-files/new")}
        />
      )}
      <Text variant="detail" tone="quiet">
        {t("payments.pay.showCodeText")}
      </Text>
      {children}
      {withholding && (
        <WithholdingsSheet payouts={chosen} entered={withholdings} onClose={() => setWithholding(false)} />
      )}
    </Screen>
  );
}
