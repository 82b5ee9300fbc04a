import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { attemptTones } from "@/components/payouts/attempt-tones";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import type { Transfer } from "@/shared/contracts/transfers";
import { siteDate } from "@/shared/rules/schedule";

export function AttemptList({ transfer }: { transfer: Transfer }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = transfer.payouts[0]?.shift.site.timeZone;
  if (!timeZone) return null;
  return (
    <Section title={t("payouts.attempts.title")}>
      {transfer.attempts.map(
        ({ id, rail, status, startedAt, startedByName: name, pixKey, rejection, bankCode, paidCents, providerRef }) => {
          const moment = `${format.date(siteDate(startedAt, timeZone))}, ${format.time(startedAt, timeZone)}`;
          const facts = [
            name ? t("payouts.attempts.startedBy", { moment, name }) : t("payouts.attempts.started", { moment }),
            pixKey && t("payouts.attempts.key", { key: pixKey }),
            rejection && t(`payouts.reason.${rejection}`),
            bankCode && t("payouts.attempts.bankCode", { code: bankCode }),
            status === "unmatched" && t("payouts.attempts.moved", { paidCents }),
            t("payouts.reference", { id: providerRef ?? id }),
          ];
          return (
            <Card key={id}>
              <CardHeading
                title={t(`payments.rail.name.${rail}`)}
                aside={<Badge tone={attemptTones[status]} label={t(`payouts.attempts.status.${status}`)} />}
              />
              <Text variant="detail" tone="quiet" selectable>
                {facts.filter(Boolean).join("\n")}
              </Text>
            </Card>
          );
        },
      )}
    </Section>
  );
}
