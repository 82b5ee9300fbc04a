import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/ui/divider";
import { Fact } from "@/components/ui/fact";
import { Hero } from "@/components/ui/hero";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { Earnings } from "@/shared/contracts/earnings";
import { formatMoney } from "@/shared/locales/format";
import { earningParts, type Basis, type Figures } from "@/shared/rules/earnings";

/** The parts of a total that hold any money. */
export function Split({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  const held = earningParts.filter((part) => figures[part] > 0);
  return <Rows rows={held.map((part) => ({ label: t(`earnings.part.${part}`), value: formatMoney(figures[part]) }))} />;
}

interface Props {
  basis: Basis;
  month: string;
  figures: Figures;
  approval: Earnings["approvals"][number] | undefined;
}

export function MonthHero({ basis, month, figures, approval }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isSplit = basis === "work" && figures.totalCents > 0;
  return (
    <Hero>
      <View accessible testID="month-total" className="gap-1">
        <Text variant="label" tone="quiet" center>
          {t(`earnings.hero.${basis}`, { month: format.month(month) })}
        </Text>
        <Text variant="amount" center numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(figures.totalCents)}
        </Text>
      </View>
      <Divider />
      {isSplit ? (
        <Split figures={figures} />
      ) : (
        <Text tone="quiet" center>
          {t(basis === "work" ? "earnings.hero.nothing" : "earnings.hero.paymentText")}
        </Text>
      )}
      {isSplit && approval && (
        <Fact
          icon={Hourglass}
          text={t("earnings.hero.automatic", { moment: format.moment(approval.at, approval.timeZone) })}
        />
      )}
    </Hero>
  );
}
