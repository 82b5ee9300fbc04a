import Hourglass from "lucide-react-native/icons/hourglass";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Divider } from "@/components/ui/divider";
import { Fact } from "@/components/ui/fact";
import { Hero } from "@/components/ui/hero";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { Earnings, Period } from "@/shared/contracts/earnings";
import { formatMoney } from "@/shared/locales/format";
import { heldParts, type Basis, type Figures } from "@/shared/rules/earnings";

/** The parts of a total that hold any money. */
export function Split({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  const { overdueCents } = figures;
  return (
    <Rows
      rows={[
        ...heldParts(figures).map(([part, cents]) => ({
          label: t(`earnings.part.${part}`),
          value: formatMoney(cents),
        })),
        overdueCents > 0 && {
          label: t("earnings.part.ofWhichOverdue"),
          value: <Badge tone="bad" label={formatMoney(overdueCents)} />,
        },
      ]}
    />
  );
}

interface Props {
  basis: Basis;
  month: string;
  figures: Period;
  approval: Earnings["approvals"][number] | undefined;
}

export function MonthHero({ basis, month, figures, approval }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { totalCents, extraCents, withheldCents = 0 } = figures;
  const isSplit = basis === "work" && heldParts(figures).length > 0;
  return (
    <Hero>
      <View accessible testID="month-total" className="gap-1">
        <Text variant="label" tone="quiet" center>
          {t(`earnings.hero.${basis}`, { month: format.month(month) })}
        </Text>
        <Text variant="amount" center numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totalCents)}
        </Text>
      </View>
      <Divider />
      {withheldCents > 0 && (
        <Rows
          rows={[
            { label: t("earnings.column.withheld"), value: formatMoney(withheldCents) },
            { label: t("earnings.hero.net"), value: formatMoney(totalCents - withheldCents) },
          ]}
        />
      )}
      {isSplit ? (
        <Split figures={figures} />
      ) : (
        <Text tone="quiet" center>
          {t(basis === "work" ? "earnings.hero.nothing" : "earnings.hero.paymentText")}
        </Text>
      )}
      {extraCents > 0 && <Fact icon={Plus} text={t("earnings.hero.extras", { cents: extraCents })} />}
      {isSplit && approval && (
        <Fact
          icon={Hourglass}
          text={t("earnings.hero.automatic", { moment: format.moment(approval.at, approval.timeZone) })}
        />
      )}
    </Hero>
  );
}
