import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayingAccount } from "@/components/bank-files/paying-account";
import { Button } from "@/components/ui/button";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { useCreateBankFile } from "@/hooks/bank-files";
import { useFormat } from "@/hooks/format";
import { usePayouts } from "@/hooks/payouts";
import { maxPayoutsInFile } from "@/shared/contracts/bank-files";
import type { Payout } from "@/shared/contracts/payouts";
import { formatMoney } from "@/shared/locales/format";

export default function NewBankFileScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const payouts = usePayouts({ status: "pending", order: "asc", limit: maxPayoutsInFile });
  const create = useCreateBankFile();
  const [ticked, setTicked] = useState<string[]>([]);

  // One that a colleague pays meanwhile leaves the list, and so the choice.
  const chosen = payouts.items.filter(({ id }) => ticked.includes(id));
  const payoutIds = chosen.map(({ id }) => id);
  const oldest = payouts.items.slice(0, maxPayoutsInFile).map(({ id }) => id);
  const full = chosen.length === oldest.length;
  const totalCents = chosen.reduce((sum, { amountCents }) => sum + amountCents, 0);

  function renderPayout({ id, payee, amountCents, shift, overdue, failureReason }: Payout): ReactElement {
    const checked = payoutIds.includes(id);
    const facts = [shift.site.name, format.day(shift.startsAt, shift.site.timeZone), overdue && t("payouts.overdue")];
    const lines = [facts.filter(Boolean).join(" · "), failureReason && t(`payouts.reason.${failureReason}`)];
    return (
      <ChoiceRow
        label={`${payee.name ?? t("common.deletedPerson")} · ${formatMoney(amountCents)}`}
        description={lines.filter(Boolean).join("\n")}
        checked={checked}
        disabled={full && !checked}
        onPress={() => setTicked(checked ? payoutIds.filter((other) => other !== id) : [...payoutIds, id])}
      />
    );
  }

  const make = (): void =>
    create.mutate({ body: { payoutIds } }, { onSuccess: ({ id }) => router.replace(`/org/bank-files/${id}`) });

  return (
    <ListScreen
      back
      title={t("bank.new.title")}
      subtitle={t("bank.new.subtitle")}
      query={payouts}
      header={
        <>
          <PayingAccount />
          {(payouts.hasNextPage || payouts.items.length > maxPayoutsInFile) && (
            <Note text={t("bank.new.limit", { maximum: maxPayoutsInFile })} />
          )}
          {oldest.length > 1 && (
            <Button
              small
              variant="link"
              className="self-start"
              label={full ? t("bank.new.none") : t("bank.new.all", { count: oldest.length })}
              onPress={() => setTicked(full ? [] : oldest)}
            />
          )}
        </>
      }
      renderItem={renderPayout}
      empty={{
        icon: Wallet,
        title: t("payments.empty.pending.title"),
        text: t("payments.empty.pending.text"),
        action: { label: t("payments.empty.action"), onPress: () => router.navigate("/org/hours") },
      }}
      footer={
        (oldest.length > 0 || create.error) && (
          <>
            {create.error && <Note tone="error" text={create.error.message} />}
            <Button
              label={t("bank.new.make", { count: chosen.length, totalCents })}
              busy={create.isPending}
              disabled={chosen.length === 0}
              disabledReason={t("bank.new.chooseOne")}
              onPress={make}
            />
          </>
        )
      }
    />
  );
}
