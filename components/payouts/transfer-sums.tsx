import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Hero } from "@/components/ui/hero";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Transfer } from "@/shared/contracts/transfers";
import { formatMoney } from "@/shared/locales/format";
import { sumCents } from "@/shared/rules/withholdings";

type HeroProps = { cents: number; party: string; lines: (string | false | null | undefined)[] };

/** The amount of one Pix, as the bank's statement shows it, and who is at the other end. */
export function PixHero({ cents, party, lines }: HeroProps): ReactElement {
  return (
    <Hero>
      <View className="gap-1">
        <Text variant="amount" center>
          {formatMoney(cents)}
        </Text>
        <Text variant="lead" center>
          {party}
        </Text>
        <Text tone="quiet" center>
          {lines.filter(Boolean).join("\n")}
        </Text>
      </View>
    </Hero>
  );
}

export function TransferSums({
  grossCents,
  withholdings,
}: Pick<Transfer, "grossCents" | "withholdings">): ReactElement {
  const { t } = useTranslation();
  return (
    <Rows
      rows={[
        { label: t("transfers.gross"), value: formatMoney(grossCents) },
        ...withholdings.map(({ kind, amountCents }) => ({
          label: t(`transfers.withholding.${kind}`),
          value: "− " + formatMoney(amountCents),
        })),
        withholdings.length === 0 && {
          label: t("transfers.withholdings.title"),
          value: t("transfers.withholdings.none"),
        },
        {
          label: t("transfers.net"),
          value: formatMoney(Math.max(0, grossCents - sumCents(withholdings))),
          tone: "accent",
        },
      ]}
    />
  );
}
