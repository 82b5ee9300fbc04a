import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Breakdown } from "@/components/earnings/breakdown";
import { Documents } from "@/components/earnings/documents";
import { LatestPayouts } from "@/components/earnings/latest-payouts";
import { MonthChart } from "@/components/earnings/month-chart";
import { MonthHero } from "@/components/earnings/month-hero";
import { MonthList } from "@/components/earnings/month-list";
import { monthIn } from "@/components/earnings/period";
import { NextPayments } from "@/components/payouts/next-payments";
import { PixKeyCard } from "@/components/payouts/pix-key-card";
import { Afterwards } from "@/components/ui/afterwards";
import { EmptyState } from "@/components/ui/empty-state";
import { Segmented } from "@/components/ui/segmented";
import { Tiles } from "@/components/ui/tiles";
import { useToday } from "@/hooks/earnings";
import type { Earnings } from "@/shared/contracts/earnings";
import { formatMoney } from "@/shared/locales/format";
import { addUp, bases, toReceiveCents, type Basis } from "@/shared/rules/earnings";
import { yearOf } from "@/shared/rules/months";

function StillToCome({ earnings: { years, expected } }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tiles
      tiles={[
        { label: t("earnings.toReceive"), value: formatMoney(toReceiveCents(addUp(years))) },
        {
          label: expected.shifts > 0 ? t("earnings.expected", { count: expected.shifts }) : t("earnings.expectedNone"),
          value: formatMoney(expected.cents),
          onPress: () => router.navigate("/my-shifts?tab=confirmed"),
        },
      ]}
    />
  );
}

export function Overview({ earnings }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  const thisMonth = useToday().slice(0, 7);
  const [basis, setBasis] = useState<Basis>("work");
  const [chosen, setChosen] = useState<string>();
  const periods = basis === "work" ? earnings : earnings.byPayment;
  // A site's month can turn before the phone's.
  const known = [thisMonth, ...[...earnings.months, ...earnings.byPayment.months].map(({ month }) => month)].sort();
  const [firstMonth = thisMonth, lastMonth = thisMonth] = [known[0], known.at(-1)];
  const month = chosen ?? lastMonth;
  const approval = earnings.approvals.find((one) => one.month === month);
  const hero = <MonthHero basis={basis} month={month} figures={monthIn(periods, month)} approval={approval} />;

  if (earnings.months.length === 0) {
    const action = { label: t("earnings.empty.action"), onPress: () => router.navigate("/feed") };
    return (
      <>
        {hero}
        {earnings.expected.shifts > 0 && <StillToCome earnings={earnings} />}
        <EmptyState icon={Wallet} title={t("earnings.empty.title")} text={t("earnings.empty.text")} action={action} />
        <PixKeyCard />
      </>
    );
  }
  const options = bases.map((value) => ({ value, label: t(`earnings.basis.${value}`) }));
  return (
    <>
      {hero}
      <StillToCome earnings={earnings} />
      <NextPayments />
      <MonthChart periods={periods} month={month} firstMonth={firstMonth} lastMonth={lastMonth} onChoose={setChosen} />
      <Segmented label={t("earnings.basis.label")} options={options} value={basis} onChange={setBasis} />
      <Afterwards>
        <LatestPayouts />
        <PixKeyCard />
        <Breakdown organisations={earnings.organisations} periods={periods} month={month} />
        <MonthList periods={periods} year={yearOf(month)} basis={basis} />
        <Documents month={month} basis={basis} />
      </Afterwards>
    </>
  );
}
