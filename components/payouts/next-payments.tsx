import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import { useNextPayments } from "@/hooks/transfers";
import { formatMoney } from "@/shared/locales/format";

const parts = ["owedCents", "onTheWayCents", "unapprovedCents"] as const;

/** What she is still to be paid, by organisation and day. */
export function NextPayments(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { items } = useNextPayments();
  if (items.length === 0) return null;
  return (
    <Section title={t("transfers.next.title")} subtitle={t("transfers.next.subtitle")}>
      {items.map(({ organisation, payDate, overdueCents, ...cents }) => (
        <Card
          key={organisation.id + payDate}
          testID="next-payment"
          stripe={overdueCents > 0 ? "bad" : "waiting"}
          onPress={
            cents.owedCents + cents.onTheWayCents > 0
              ? () => router.push(`/payouts?show=unpaid&orgId=${organisation.id}`)
              : undefined
          }
        >
          <CardHeading
            title={payDate ? format.date(payDate) : t("payments.terms.name.approval")}
            subtitle={organisation.legalName}
            aside={
              <Text variant="lead" tone="accent">
                {formatMoney(parts.reduce((sum, part) => sum + cents[part], 0))}
              </Text>
            }
          />
          {parts.map(
            (part) =>
              cents[part] > 0 && (
                <Fact key={part} icon={Clock} text={t(`transfers.next.${part}`, { cents: cents[part] })} />
              ),
          )}
          {overdueCents > 0 && (
            <Fact icon={CircleAlert} tone="bad" text={t("payments.part.overdueCents", { cents: overdueCents })} />
          )}
        </Card>
      ))}
    </Section>
  );
}
