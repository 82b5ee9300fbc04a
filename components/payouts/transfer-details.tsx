import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutBadge } from "@/components/payouts/payout-badge";
import { PixHero, TransferSums } from "@/components/payouts/transfer-sums";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Rows } from "@/components/ui/rows";
import { Section } from "@/components/ui/section";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import type { Transfer } from "@/shared/contracts/transfers";
import { formatMoney } from "@/shared/locales/format";
import { formatCnpj } from "@/shared/rules/cnpj";
import { maskPixKey } from "@/shared/rules/pix-key";

export function TransferHero({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const { payee, company, organisation, netCents, shiftCount } = transfer;
  const party =
    useMe().user.role === "professional"
      ? t("transfers.from", { name: organisation.legalName })
      : t("payments.pay.to", { name: payee.name ?? t("common.deletedPerson") });
  const lines = [t("transfers.shifts", { count: shiftCount }), company && t("transfers.asCompany", company)];
  return <PixHero cents={netCents} party={party} lines={lines} />;
}

/** What the Pix pays: each shift, then the sum. */
export function TransferShifts({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mayOpen = useMe().user.role !== "reviewer";
  const lines = transfer.payouts.map(({ id, allocationId, amountCents, shift }) => ({
    id,
    label: format.date(shift.siteDate),
    description: shift.site.name,
    value: formatMoney(amountCents),
    open: () => router.push(`/allocations/${allocationId}`),
  }));
  return (
    <Section title={t("transfers.pays")}>
      {mayOpen && (
        <LinkRows>
          {lines.map(({ id, value, open, ...words }) => (
            <LinkRow key={id} {...words} aside={<Text variant="strong">{value}</Text>} onPress={open} />
          ))}
        </LinkRows>
      )}
      {!mayOpen && (
        <Card>
          <Rows rows={lines} />
        </Card>
      )}
      <Card>
        <TransferSums {...transfer} />
      </Card>
    </Section>
  );
}

export function TransferStanding({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe().user;
  const { state, status, rail, paidOn, providerRef, pixKeyType, pixKey, company, failureReason } = transfer;
  const key = pixKey && role === "professional" ? maskPixKey(pixKeyType, pixKey) : pixKey;
  return (
    <Card stripe={statusTone(status)} testID="transfer">
      <CardHeading title={t("payouts.filter.status")} aside={<PayoutBadge status={status} />} />
      {failureReason && <Text tone="bad">{t(`payouts.reason.${failureReason}`)}</Text>}
      {state !== "paid" && <Text tone="quiet">{t(`transfers.state.${state}`)}</Text>}
      <Rows
        rows={[
          paidOn !== null && { label: t("transfers.paidOn"), value: format.date(paidOn) },
          { label: t("payments.rail.way"), value: t(`payments.rail.name.${rail}`) },
          company && { label: "CNPJ", value: formatCnpj(company.cnpj) },
          key !== null && { label: t("payouts.key.title"), value: key },
        ]}
      />
      {providerRef && (
        <Text variant="detail" tone="quiet" selectable>
          {rail === "pix_code" && t("payouts.recordedByHand") + "\n"}
          {t("payouts.reference", { id: providerRef })}
        </Text>
      )}
    </Card>
  );
}

/** Challenges, the organisation's replies and the reviewers' decisions, in the order that they were made. */
export function TransferCases({ transfer: { cases, replies, payouts } }: { transfer: Transfer }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = payouts[0]?.shift.site.timeZone;
  if (cases.length === 0 || !timeZone) return null;
  const said = [
    ...cases.map(({ kind, openedAt, closedAt, reason }) => ({
      at: openedAt,
      title: t(`cases.kind.${kind}`),
      words: reason,
      isOpen: !closedAt,
    })),
    ...replies.map((reply) => ({ at: reply.at, title: t("transfers.reply"), words: reply.text, isOpen: false })),
    ...cases.flatMap(({ closedAt, decision }) =>
      closedAt
        ? {
            at: closedAt,
            title: t(decision ? "transfers.decision" : "transfers.caseClosed"),
            words: decision,
            isOpen: false,
          }
        : [],
    ),
  ].sort((a, b) => a.at.localeCompare(b.at));
  return (
    <Section title={t("transfers.cases")}>
      {said.map(({ at, title, words, isOpen }, index) => (
        <Card key={index} stripe={isOpen ? "waiting" : undefined}>
          <CardHeading title={title} subtitle={format.moment(at, timeZone)} />
          {words ? <Text selectable>{words}</Text> : null}
          {isOpen && <Text tone="waiting">{t("payouts.underReview")}</Text>}
        </Card>
      ))}
    </Section>
  );
}
